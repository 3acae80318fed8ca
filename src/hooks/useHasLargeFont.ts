import { useWindowDimensions } from 'react-native';

/** Returns true if the system's font size is above its default. */
export function useHasLargeFont(): boolean {
  return useWindowDimensions().fontScale > 1;
}
