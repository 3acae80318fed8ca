import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { colors } from '../theme/tokens';

export interface PressableRowProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every full-width row: it is highlighted while pressed. */
export function PressableRow({ style, ...pressableProps }: PressableRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.row, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  pressed: { backgroundColor: colors.tile },
});
