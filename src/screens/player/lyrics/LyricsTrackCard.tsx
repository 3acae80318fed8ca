import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/sheet/Sheet';
import { SheetOption } from '../../../components/sheet/SheetOption';
import { TrackCard } from '../../../components/track/TrackCard';
import type { Track, TrackId } from '../../../domain/track';
import { useLyricsStore } from '../../../hooks/useStores';
import { formatArtist } from '../../../i18n/format';
import { colors, spacing } from '../../../theme/tokens';

/** Names the track above its lyrics, with a menu that replaces or removes them. */
export function LyricsTrackCard({ track }: { track: Track }): ReactNode {
  const { t } = useTranslation();
  const status = useLyricsStore((state) => state.getLyrics(track.id).status);
  const attachLyrics = useLyricsStore((state) => state.attachLyrics);
  const removeLyrics = useLyricsStore((state) => state.removeLyrics);
  // An open menu stays on its track when playback advances.
  const [menuTrack, setMenuTrack] = useState<Track | null>(null);
  const hasLrcFile = status === 'ready' || status === 'failed';

  function runMenuAction(action: (trackId: TrackId) => Promise<void>): void {
    if (menuTrack) void action(menuTrack.id);
    setMenuTrack(null);
  }

  return (
    <View style={styles.frame}>
      <TrackCard
        track={track}
        details={formatArtist(track)}
        trailing={
          hasLrcFile && (
            <IconButton
              icon="create-outline"
              color={colors.textMuted}
              label={t('lyrics.options')}
              onPress={() => setMenuTrack(track)}
            />
          )
        }
      />
      <Sheet
        isOpen={menuTrack !== null}
        title={menuTrack?.title}
        onClose={() => setMenuTrack(null)}
      >
        <SheetOption
          icon="document-attach-outline"
          label={t('lyrics.replace')}
          description={t('lyrics.replaceDescription')}
          onPress={() => runMenuAction(attachLyrics)}
        />
        {menuTrack?.lrcPath !== null && (
          <SheetOption
            icon="trash-outline"
            label={t('lyrics.remove')}
            description={t('lyrics.removeDescription')}
            isDestructive
            onPress={() => runMenuAction(removeLyrics)}
          />
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.lg },
});
