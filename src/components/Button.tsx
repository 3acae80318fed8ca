import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { ScalingPressable } from './ScalingPressable';
import { Text } from './Text';
import { useTheme } from '../hooks/useTheme';
import type { Theme } from '../theme/themes';
import { applyAlpha, colors, radii, sizes, spacing } from '../theme/tokens';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isLarge?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getSurfaceStyle(variant: ButtonVariant, { accent }: Theme): ViewStyle {
  if (variant === 'text') return { borderWidth: 0 };
  if (variant === 'secondary') {
    return { backgroundColor: applyAlpha(accent, 0.12), borderColor: applyAlpha(accent, 0.35) };
  }
  const color = variant === 'danger' ? colors.danger : accent;
  return { backgroundColor: color, borderColor: color };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLarge = false,
  disabled = false,
  style,
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const isFilled = variant === 'primary' || variant === 'danger';
  const contentColor = isFilled ? colors.textOnAccent : theme.accentLight;
  return (
    <ScalingPressable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, isLarge && styles.large, getSurfaceStyle(variant, theme), style]}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <Text variant="button" color={contentColor} isCentered style={styles.label}>
        {label}
      </Text>
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  large: { minHeight: sizes.largeButton },
  label: { flexShrink: 1 },
});
