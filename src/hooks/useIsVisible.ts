import { useIsFocused } from '@react-navigation/native';

import { useLifecycleStore } from './useStores';

/** Returns true while the enclosing screen is focused and the app is in the foreground. */
export function useIsVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useLifecycleStore((state) => state.isForeground);
  return isFocused && isForeground;
}
