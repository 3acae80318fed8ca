import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { colors, sizes, spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { PressableRow } from '../PressableRow';
import { Text } from '../Text';

interface SheetOptionProps {
  label: string;
  onPress(): void;
  description?: string;
  icon?: IconName;
  /** Shown in the position of the icon, such as a cover or a preview. */
  leading?: ReactNode;
  /** Makes the option a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
}

/** A row of a menu or of a picker. */
export function SheetOption({
  label,
  onPress,
  description,
  icon,
  leading,
  isSelected,
  isDestructive = false,
}: SheetOptionProps): ReactNode {
  const { accent } = useTheme();
  const selectionTint = isSelected ? accent : undefined;
  const tint = isDestructive ? colors.danger : selectionTint;
  return (
    <PressableRow
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon ? <IconTile icon={icon} color={tint} /> : leading}
      <View style={styles.labels}>
        <Text color={tint} weight={isSelected ? 'medium' : 'regular'} numberOfLines={2}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="secondary" color={colors.textMuted}>
            {description}
          </Text>
        )}
      </View>
      {isSelected && <Icon name="checkmark" color={accent} />}
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget + spacing.xs,
    gap: 14,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
});
