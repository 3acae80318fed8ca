import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { PressableRow, type PressableRowProps } from './PressableRow';
import { Text } from './Text';
import { colors, spacing } from '../theme/tokens';

export interface ListRowContent {
  icon?: IconName;
  title: string;
  subtitle?: string;
}

interface ListRowProps extends ListRowContent, Pick<PressableRowProps, 'role' | 'aria-checked'> {
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
}

/** A row of a card: an icon tile, a title, a subtitle and a trailing element. */
export function ListRow({
  icon,
  title,
  subtitle,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={20} color={colors.textMuted} />,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <IconTile icon={icon} />}
      <View style={styles.labels}>
        <Text android_hyphenationFrequency="normal">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color={colors.textMuted}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableRow onPress={() => onPress()} style={styles.row} {...accessibilityProps}>
      {content}
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1, gap: 1 },
});
