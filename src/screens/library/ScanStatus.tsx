import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRescan } from './useRescan';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useLibraryStore, useScanStore } from '../../hooks/useStores';
import { colors, spacing } from '../../theme/tokens';

/** A scan that ends sooner shows no card, so the rows do not jump. */
const PROGRESS_DELAY_MS = 600;

const NOTICE_ICONS = {
  slow: { name: 'hourglass-outline', color: colors.warning },
  failed: { name: 'alert-circle-outline', color: colors.danger },
} as const;

function ScanProgressCard(): ReactNode {
  const { t } = useTranslation();
  const progress = useScanStore((state) => state.progress);
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsVisible(true), PROGRESS_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  if (!isVisible) return null;
  const fraction = progress ? progress.scannedCount / Math.max(progress.totalCount, 1) : 0;
  return (
    <Card style={[styles.card, styles.progressCard]}>
      <View style={styles.line}>
        <Text variant="label" style={styles.labels}>
          {t('library.scan.scanning')}
        </Text>
        {progress && (
          <Text variant="secondary" color={colors.textMuted} isTabular>
            {t('library.scan.progress', { ...progress })}
          </Text>
        )}
      </View>
      <ProgressBar label={t('library.scan.scanning')} fraction={fraction} />
    </Card>
  );
}

function ScanNotice({ status }: { status: 'slow' | 'failed' }): ReactNode {
  const { t } = useTranslation();
  const rescan = useRescan();
  return (
    <Card style={[styles.card, styles.line, styles.notice]}>
      <Icon {...NOTICE_ICONS[status]} />
      <View accessible role="alert" aria-live="polite" style={styles.labels}>
        <Text variant="label">{t(`library.scan.${status}.title`)}</Text>
        <Text variant="secondary" color={colors.textMuted}>
          {t(`library.scan.${status}.message`)}
        </Text>
      </View>
      <Button label={t('library.scan.rescan')} variant="secondary" onPress={rescan} />
    </Card>
  );
}

export function ScanStatus(): ReactNode {
  const status = useScanStore((state) => state.status);
  const hasTracks = useLibraryStore((state) => state.searchTracks('').length > 0);
  if (status === 'scanning') return <ScanProgressCard />;
  // Without tracks, EmptyLibrary reports the failure.
  if (status === 'idle' || (status === 'failed' && !hasTracks)) return null;
  return <ScanNotice status={status} />;
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.gutter,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
  progressCard: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // A long translation of Rescan moves to its own line.
  notice: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  labels: { flexGrow: 1, flexBasis: 150, gap: 2 },
});
