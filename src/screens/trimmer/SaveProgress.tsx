import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatPercent } from '../../i18n/format';
import { colors, sizes, spacing } from '../../theme/tokens';

export function SaveProgress({ fraction }: { fraction: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.labels}>
        <Text variant="label">{t('ringtone.saving')}</Text>
        <Text variant="label" color={colors.textMuted} isTabular>
          {formatPercent(Math.round(fraction * 100))}
        </Text>
      </View>
      <ProgressBar label={t('ringtone.saving')} fraction={fraction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.largeButton,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
