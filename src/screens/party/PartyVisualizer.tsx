import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StrobeBackdrop } from './StrobeBackdrop';
import { Deck } from '../../components/deck/Deck';
import { useDeckMotion } from '../../components/deck/useDeckMotion';
import { Text } from '../../components/Text';
import { useCurrentTrack } from '../../hooks/useCurrentTrack';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { formatArtist } from '../../i18n/format';
import { colors, spacing } from '../../theme/tokens';

const MAX_RING_SIZE = 300;

/** The spectrum ring, as large as fits, above the current track's title. */
export function PartyVisualizer(): ReactNode {
  const { t } = useTranslation();
  const track = useCurrentTrack();
  const motion = useDeckMotion('ring');
  const [size, handleLayout] = useLayoutSize();
  const area = size ?? { width: 0, height: 0 };
  const [captionHeight, setCaptionHeight] = useState(0);
  const ringSize = Math.min(area.width, area.height - captionHeight - spacing.xs, MAX_RING_SIZE);
  return (
    <View onLayout={handleLayout} style={styles.area}>
      {ringSize > 0 && (
        <StrobeBackdrop>
          <Deck deckStyle="ring" size={ringSize} track={track} motion={motion} />
        </StrobeBackdrop>
      )}
      <StrobeBackdrop
        onLayout={({ nativeEvent }) => setCaptionHeight(nativeEvent.layout.height)}
        style={styles.caption}
      >
        <Text variant="title" isCentered numberOfLines={1}>
          {track?.title ?? t('party.nothingPlaying')}
        </Text>
        <Text
          variant="label"
          weight="regular"
          color={colors.textMuted}
          isCentered
          numberOfLines={track ? 1 : 2}
        >
          {track ? formatArtist(track) : t('party.nothingPlayingHint')}
        </Text>
      </StrobeBackdrop>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  caption: { maxWidth: '100%', paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
});
