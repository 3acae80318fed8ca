import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { ScalingPressable } from './ScalingPressable';
import { Text } from './Text';
import { useTheme } from '../hooks/useTheme';
import { colors, radii, sizes, spacing } from '../theme/tokens';

interface ChipProps {
  label: string;
  onPress(): void;
  accessibilityLabel?: string;
  isSelected?: boolean;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  numberOfLines?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  isSelected,
  leadingIcon,
  trailingIcon,
  numberOfLines = 1,
  disabled = false,
  style,
}: ChipProps): ReactNode {
  const { accent } = useTheme();
  const textColor = isSelected ? colors.textOnAccent : colors.text;
  return (
    <ScalingPressable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && { backgroundColor: accent }, style]}
    >
      {leadingIcon && <Icon name={leadingIcon} size={18} color={isSelected ? textColor : accent} />}
      <Text
        variant="label"
        weight={isSelected ? 'bold' : 'medium'}
        color={textColor}
        numberOfLines={numberOfLines}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={textColor} />}
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
});
