import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { spacing } from '../theme/tokens';

interface ButtonRowProps {
  left: ButtonProps;
  right: ButtonProps;
  isLarge?: boolean;
}

/** Two buttons of equal width. */
export function ButtonRow({ left, right, isLarge }: ButtonRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Button isLarge={isLarge} style={styles.button} {...left} />
      <Button isLarge={isLarge} style={styles.button} {...right} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1, paddingHorizontal: spacing.md },
});
