import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useCallback } from 'react';

import { LyricsListItem } from './LyricsListItem';
import { useAutoScroll } from './useAutoScroll';
import { findCurrentRowIndex, type LyricRow } from '../../../domain/lyricsRows';
import { getPositionMs, type PositionSnapshot } from '../../../domain/player/playback';
import { useIsVisible } from '../../../hooks/useIsVisible';
import { usePlaybackStore } from '../../../hooks/useStores';
import { useTimedValue } from '../useTimedValue';

// Fractions of the list's height. The padding lets the first and the last row reach the center.
const PADDING_FRACTION = 0.4;
const FADING_EDGE_FRACTION = 0.1;

function useCurrentRowIndex(rows: readonly LyricRow[]): number {
  const computeRowIndex = useCallback(
    (position: PositionSnapshot, nowMs: number) => {
      const positionMs = getPositionMs(position, nowMs);
      const value = findCurrentRowIndex(rows, positionMs);
      const nextTimeMs = rows[value + 1]?.timeMs ?? Infinity;
      const reachesNextRow = position.isAdvancing && nextTimeMs <= position.durationMs;
      return { value, validForMs: reachesNextRow ? nextTimeMs - positionMs : Infinity };
    },
    [rows],
  );
  return useTimedValue(computeRowIndex);
}

interface LyricsListProps {
  rows: readonly LyricRow[];
  height: number;
}

export function LyricsList({ rows, height }: LyricsListProps): ReactNode {
  const seek = usePlaybackStore((state) => state.seek);
  const currentIndex = useCurrentRowIndex(rows);
  // A hidden list cannot scroll, so it gets its target when it becomes visible.
  const scrollTarget = useIsVisible() ? rows[Math.max(currentIndex, 0)] : undefined;
  const { listProps, resumeAutoScroll } = useAutoScroll(scrollTarget);

  const seekToRow = useCallback(
    ({ timeMs }: LyricRow) => {
      seek(timeMs);
      resumeAutoScroll();
    },
    [resumeAutoScroll, seek],
  );

  return (
    <FlashList
      testID="lyrics-list"
      data={rows}
      renderItem={({ item, index }) => (
        <LyricsListItem row={item} isCurrent={index === currentIndex} onPress={seekToRow} />
      )}
      contentContainerStyle={{ paddingVertical: height * PADDING_FRACTION }}
      fadingEdgeLength={Math.round(height * FADING_EDGE_FRACTION)}
      showsVerticalScrollIndicator={false}
      {...listProps}
    />
  );
}
