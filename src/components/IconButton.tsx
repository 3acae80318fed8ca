import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { ScalingPressable } from './ScalingPressable';
import { useTheme } from '../hooks/useTheme';
import { colors, radii, sizes } from '../theme/tokens';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'bare' | 'round';
  iconSize?: number;
  color?: string;
  /** Makes it a toggle. A selected round button is filled with the accent; a bare one is tinted. */
  isSelected?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'bare',
  iconSize,
  color,
  isSelected,
  disabled = false,
}: IconButtonProps): ReactNode {
  const { accent } = useTheme();
  const isRound = variant === 'round';
  const selectedColor = isRound ? colors.textOnAccent : accent;
  return (
    <ScalingPressable
      aria-label={label}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isRound && styles.round,
        isRound && isSelected && { backgroundColor: accent },
      ]}
    >
      <Icon name={icon} size={iconSize} color={isSelected ? selectedColor : color} />
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
});
