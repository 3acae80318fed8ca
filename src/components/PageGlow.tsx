import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Theme } from '../theme/themes';

/** Fills its parent with the theme's background gradient. */
export function PageGlow({ theme: { glow, background } }: { theme: Theme }): ReactNode {
  if (!glow) return null;
  return (
    <LinearGradient
      colors={[...glow.colors, background]}
      locations={glow.stops}
      start={{ x: 0, y: 0 }}
      end={{ x: glow.isDiagonal ? 1 : 0, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
