import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme/tokens';

interface ColorDotProps {
  color: string;
  size: number;
  children?: ReactNode;
}

export function ColorDot({ color, size, children }: ColorDotProps): ReactNode {
  return (
    <View style={[styles.dot, { width: size, height: size, backgroundColor: color }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
