import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface NoteProps {
  icon: IconName;
  message: string;
  color?: string;
  /** Adds the padding of a card's row. */
  isInCard?: boolean;
}

/** One sentence with an icon. */
export function Note({
  icon,
  message,
  color = colors.warning,
  isInCard = false,
}: NoteProps): ReactNode {
  return (
    <View style={[styles.note, isInCard && styles.cardRow]}>
      <Icon name={icon} size={16} color={color} />
      <Text
        variant="secondary"
        weight="medium"
        color={color}
        accessibilityLiveRegion="polite"
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  cardRow: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  message: { flexShrink: 1 },
});
