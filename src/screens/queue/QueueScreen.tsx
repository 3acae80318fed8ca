import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RemoveEntryButton } from './RemoveEntryButton';
import { SaveQueueButton } from './SaveQueueButton';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { EmptyState } from '../../components/EmptyState';
import { ReorderableTrackList } from '../../components/playlist/ReorderableTrackList';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { getPlayOrder, isShuffled } from '../../domain/player/queue';
import { usePlaybackStore, useQueueStore } from '../../hooks/useStores';
import type { RootScreenProps } from '../../navigation/routes';
import { colors, spacing } from '../../theme/tokens';

function QueueList(): ReactNode {
  const { t } = useTranslation();
  const queue = useQueueStore((state) => state.queue);
  const moveEntry = useQueueStore((state) => state.moveEntry);
  const removeEntry = useQueueStore((state) => state.removeEntry);
  const skipToIndex = usePlaybackStore((state) => state.skipToIndex);
  const play = usePlaybackStore((state) => state.play);
  const entries = getPlayOrder(queue);

  function playEntry(index: number): void {
    skipToIndex(index);
    play();
  }

  return (
    <>
      <View style={styles.summary}>
        <View style={styles.labels}>
          <Text weight="bold" isTabular>
            {t('playlists.queue.position', {
              position: queue.currentIndex + 1,
              total: entries.length,
            })}
          </Text>
          <Text variant="secondary" color={colors.textMuted}>
            {t(isShuffled(queue) ? 'playlists.queue.shuffled' : 'playlists.queue.inOrder')}
          </Text>
        </View>
        <SaveQueueButton entries={entries} />
      </View>
      <ReorderableTrackList
        items={entries}
        currentIndex={queue.currentIndex}
        removeLabel={t('playlists.queue.removeTrack')}
        renderTrailing={(entry) => <RemoveEntryButton entry={entry} />}
        onPlay={playEntry}
        onMove={moveEntry}
        onRemove={(entry) => removeEntry(entry.id)}
      />
      <DoubleTapGuard key={entries.length} />
    </>
  );
}

export function QueueScreen({ navigation }: RootScreenProps<'Queue'>): ReactNode {
  const { t } = useTranslation();
  const isEmpty = useQueueStore((state) => state.queue.entries.length === 0);
  return (
    <Screen>
      <StackHeader title={t('playlists.queue.title')} />
      {isEmpty ? (
        <EmptyState
          icon="list-outline"
          title={t('playlists.queue.emptyTitle')}
          message={t('playlists.queue.emptyMessage')}
          action={{
            label: t('playlists.queue.openLibrary'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Library' }),
          }}
        />
      ) : (
        <QueueList />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  labels: { flexGrow: 1, gap: 2 },
});
