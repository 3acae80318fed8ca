import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { spacing } from '../theme/tokens';

/** Fits one long word at a font scale of 1. */
const MIN_BUTTON_WIDTH = 104;

interface ButtonRowProps {
  left: ButtonProps;
  right: ButtonProps;
  isLarge?: boolean;
}

/** Two buttons of equal width. They stack when a large font leaves too little width. */
export function ButtonRow({ left, right, isLarge }: ButtonRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const buttonStyle = [styles.button, { flexBasis: MIN_BUTTON_WIDTH * fontScale }];
  return (
    <View style={styles.row}>
      <Button isLarge={isLarge} style={buttonStyle} {...left} />
      <Button isLarge={isLarge} style={buttonStyle} {...right} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
