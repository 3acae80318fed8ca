import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Artwork } from '../../components/track/Artwork';
import { TrackRow } from '../../components/track/TrackRow';
import type { TrackId } from '../../domain/track';
import { useLibraryStore } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { formatArtist, joinDetails } from '../../i18n/format';
import { colors, spacing } from '../../theme/tokens';

interface SelectableTrackRowProps {
  trackId: TrackId;
  isSelected: boolean;
  isInPlaylist: boolean;
  onToggle(): void;
}

export function SelectableTrackRow({
  trackId,
  isSelected,
  isInPlaylist,
  onToggle,
}: SelectableTrackRowProps): ReactNode {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const track = useLibraryStore((state) => state.getTrack(trackId));
  if (!track) return null;
  return (
    <TrackRow
      track={track}
      role="checkbox"
      aria-checked={isSelected}
      subtitle={
        isInPlaylist ? joinDetails(t('playlists.alreadyAdded'), formatArtist(track)) : undefined
      }
      thumbnail={
        <View style={styles.thumbnail}>
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={isSelected ? accent : colors.textMuted}
          />
          <Artwork trackId={trackId} size={48} />
        </View>
      }
      onPress={onToggle}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
