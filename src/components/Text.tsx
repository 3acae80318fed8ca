import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { colors } from '../theme/tokens';
import { fonts, type TextVariant, typography } from '../theme/typography';

/** Each variant grows by at most this many dp: the smallest doubles, and headings stay larger. */
const MAX_FONT_GROWTH = 12;

interface TextProps extends NativeTextProps {
  /** React Native ignores it on text; use `accessibilityLiveRegion`. */
  'aria-live'?: never;
  variant?: TextVariant;
  /** Overrides the variant's weight. */
  weight?: keyof typeof fonts;
  color?: string;
  isCentered?: boolean;
  /** Gives all digits one width, for numbers that change. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = colors.text,
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={1 + MAX_FONT_GROWTH / typography[variant].fontSize}
      style={[
        typography[variant],
        { color },
        weight && { fontFamily: fonts[weight] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
