import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TrackCard } from './TrackCard';
import { TrackMenuOptions } from './TrackMenuOptions';
import { formatTrackDuration } from '../../domain/duration';
import type { Track, TrackId } from '../../domain/track';
import { useLibraryStore } from '../../hooks/useStores';
import { formatArtist, joinDetails } from '../../i18n/format';
import { spacing } from '../../theme/tokens';
import { PlaylistPickerSheet } from '../playlist/PlaylistPickerSheet';
import { Sheet } from '../sheet/Sheet';

interface TrackMenuSheetProps {
  /** Null closes the menu. Keep the component mounted, because it also holds the follow-up sheets. */
  trackId: TrackId | null;
  onClose(): void;
  hidesAlbumOption?: boolean;
  /** Additional `SheetOption` rows, shown last. Their handlers must close the menu. */
  children?: ReactNode;
}

function describeTrack(track: Track): string {
  return joinDetails(
    formatArtist(track),
    formatTrackDuration(track.durationMs),
    track.format.toUpperCase(),
  );
}

export function TrackMenuSheet({
  trackId,
  onClose,
  hidesAlbumOption = false,
  children,
}: TrackMenuSheetProps): ReactNode {
  const track = useLibraryStore((state) =>
    trackId === null ? undefined : state.getTrack(trackId),
  );
  const [pickerTrackId, setPickerTrackId] = useState<TrackId | null>(null);

  return (
    <>
      <Sheet isOpen={track !== undefined} onClose={onClose}>
        {track && (
          <>
            <View style={styles.card}>
              <TrackCard track={track} details={describeTrack(track)} />
            </View>
            <TrackMenuOptions
              track={track}
              hidesAlbumOption={hidesAlbumOption}
              onAddToPlaylist={() => setPickerTrackId(track.id)}
              onSelect={onClose}
            />
          </>
        )}
        {children}
      </Sheet>
      <PlaylistPickerSheet trackId={pickerTrackId} onClose={() => setPickerTrackId(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.xl, marginBottom: spacing.sm },
});
