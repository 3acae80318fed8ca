import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../theme/tokens';

interface SettingsGroupProps {
  title: string;
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      <Text variant="label" role="heading" color={colors.textMuted} style={styles.title}>
        {title}
      </Text>
      <Card>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, marginBottom: spacing.xs },
  title: { marginLeft: spacing.md },
});
