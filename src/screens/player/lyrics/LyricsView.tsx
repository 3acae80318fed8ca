import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { LyricsList } from './LyricsList';
import { EmptyState } from '../../../components/EmptyState';
import type { Track } from '../../../domain/track';
import { useLyricsStore } from '../../../hooks/useStores';
import { useTheme } from '../../../hooks/useTheme';

export function LyricsView({ track, height }: { track: Track; height: number }): ReactNode {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const lyrics = useLyricsStore((state) => state.getLyrics(track.id));
  const loadLyrics = useLyricsStore((state) => state.loadLyrics);
  const attachLyrics = useLyricsStore((state) => state.attachLyrics);

  useEffect(() => {
    void loadLyrics(track.id);
  }, [loadLyrics, track.id]);

  const attachAction = { label: t('lyrics.attach'), onPress: () => attachLyrics(track.id) };
  switch (lyrics.status) {
    case 'ready':
      return <LyricsList rows={lyrics.rows} height={height} />;
    case 'loading':
      return (
        <ActivityIndicator
          // React Native ignores aria-label on this component.
          accessibilityLabel={t('lyrics.loading')}
          size="large"
          color={accent}
          style={styles.spinner}
        />
      );
    case 'missing':
      return (
        <EmptyState
          icon="chatbox-ellipses-outline"
          title={t('lyrics.missingTitle')}
          message={t('lyrics.missingMessage')}
          action={attachAction}
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon="alert-circle-outline"
          title={t('lyrics.failedTitle')}
          message={t(`lyrics.causes.${lyrics.cause}`)}
          action={attachAction}
        />
      );
  }
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
