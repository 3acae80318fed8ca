import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadeInView } from './FadeInView';
import { LyricsTrackCard } from './lyrics/LyricsTrackCard';
import { LyricsView } from './lyrics/LyricsView';
import { MeasuredView } from './MeasuredView';
import { PlayerControls } from './PlayerControls';
import { PlayerHeader } from './PlayerHeader';
import { TrackTitle } from './TrackTitle';
import { DECK_PAGER_FOOTER_HEIGHT, DeckPager } from '../../components/deck/DeckPager';
import { clamp } from '../../domain/math';
import type { Track } from '../../domain/track';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import type { Size } from '../../hooks/useLayoutSize';
import { sizes, spacing } from '../../theme/tokens';

const MIN_CONTROL_PANE_WIDTH = 300;

function getDeckSize({ width, height }: Size): number {
  const availableSize = Math.min(width - 2 * spacing.gutter, height - DECK_PAGER_FOOTER_HEIGHT);
  return clamp(Math.floor(availableSize), sizes.touchTarget, sizes.maxContentWidth);
}

/** The deck or the lyrics with the controls: one column in portrait and two in landscape. */
export function NowPlaying({ track }: { track: Track }): ReactNode {
  const isLandscape = useIsLandscape();
  const isFocused = useIsFocused();
  const [showsLyrics, setShowsLyrics] = useState(false);
  useBackInterceptor(showsLyrics && isFocused, () => setShowsLyrics(false));

  const content = (
    <MeasuredView>
      {(layout) =>
        showsLyrics ? (
          <FadeInView key={track.id} style={styles.lyrics}>
            <LyricsView track={track} height={layout.height} />
          </FadeInView>
        ) : (
          <FadeInView style={styles.deck}>
            <DeckPager size={getDeckSize(layout)} />
          </FadeInView>
        )
      }
    </MeasuredView>
  );

  // Only `content` changes its parent, so a rotation unmounts no component that holds a sheet.
  return (
    <View style={styles.panes}>
      {isLandscape && content}
      <View style={[styles.controlPane, isLandscape && styles.landscapeControlPane]}>
        <PlayerHeader track={track} />
        {showsLyrics && <LyricsTrackCard track={track} />}
        {!isLandscape && content}
        {!showsLyrics && <TrackTitle track={track} />}
        <PlayerControls
          track={track}
          showsLyrics={showsLyrics}
          onToggleLyrics={() => setShowsLyrics(!showsLyrics)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lyrics: { flex: 1 },
  deck: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  panes: { flex: 1, flexDirection: 'row' },
  controlPane: { flex: 1 },
  landscapeControlPane: { minWidth: MIN_CONTROL_PANE_WIDTH, justifyContent: 'space-evenly' },
});
