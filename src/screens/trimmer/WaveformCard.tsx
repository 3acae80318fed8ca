import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OverviewStrip } from './OverviewStrip';
import type { Trim } from './useTrim';
import { ZoomedWaveform } from './ZoomedWaveform';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { isValidClip } from '../../domain/ringtone/clip';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { colors, radii, spacing } from '../../theme/tokens';

export function WaveformCard({ trim }: { trim: Trim }): ReactNode {
  const { t } = useTranslation();
  // In landscape the card is at the top of the scroll view, which clips anything above it.
  const errorTop = useIsLandscape() ? spacing.xs : -spacing.md;
  return (
    <View style={styles.frame}>
      <Card style={styles.card}>
        <ZoomedWaveform trim={trim} />
        <OverviewStrip trim={trim} />
      </Card>
      <View aria-live="polite" style={[styles.errorSlot, { top: errorTop }]}>
        {!isValidClip(trim.range) && (
          <View style={styles.error}>
            <Icon name="alert-circle" size={16} color={colors.textOnAccent} />
            <Text variant="label" role="alert" color={colors.textOnAccent}>
              {t('ringtone.invalidLength')}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, maxHeight: 340 },
  card: { flexGrow: 1, gap: spacing.xs, paddingTop: spacing.lg },
  // The error overlays the card, so that the handles do not move during the drag that causes it.
  errorSlot: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
  error: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
    boxShadow: `0 2px 6px 2px ${colors.scrim}`,
  },
});
