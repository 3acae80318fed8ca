import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useIsStrobeFlashing } from './useIsStrobeFlashing';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/tokens';

/** Becomes opaque while the strobe runs, so that its content keeps its contrast during a flash. */
export function StrobeBackdrop({ style, ...viewProps }: ViewProps): ReactNode {
  const { sheetBackground } = useTheme();
  const backgroundColor = useIsStrobeFlashing() ? sheetBackground : 'transparent';
  return <View style={[{ borderRadius: radii.pill, backgroundColor }, style]} {...viewProps} />;
}
