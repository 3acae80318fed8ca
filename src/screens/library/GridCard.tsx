import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ScalingPressable } from '../../components/ScalingPressable';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../theme/tokens';

interface GridCardProps {
  cover: ReactNode;
  title: string;
  subtitle: string;
  style: StyleProp<ViewStyle>;
  onPress(): void;
}

export function GridCard({ cover, title, subtitle, style, onPress }: GridCardProps): ReactNode {
  return (
    <ScalingPressable aria-label={`${title}, ${subtitle}`} onPress={onPress} style={style}>
      {cover}
      <View style={styles.labels}>
        <Text variant="row" weight="bold" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="secondary" color={colors.textMuted} numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  labels: { gap: 2, padding: spacing.xs, paddingTop: spacing.sm },
});
