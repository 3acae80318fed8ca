import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { type TimedValue, useTimedValue } from './useTimedValue';
import { Slider } from '../../components/slider/Slider';
import { Text } from '../../components/Text';
import { formatDuration, formatTrackDuration } from '../../domain/duration';
import { getPositionMs, type PositionSnapshot } from '../../domain/player/playback';
import { usePlaybackPosition } from '../../hooks/usePlaybackPosition';
import { usePlaybackStore } from '../../hooks/useStores';
import { colors, spacing } from '../../theme/tokens';

const DRAG_STEP_MS = 100;
const ACCESSIBILITY_STEP_MS = 10_000;

/** Truncates the position to a whole second, in milliseconds. */
function computeElapsedMs(position: PositionSnapshot, nowMs: number): TimedValue {
  const positionMs = getPositionMs(position, nowMs);
  const value = Math.floor(positionMs / 1000) * 1000;
  return { value, validForMs: position.isAdvancing ? value + 1000 - positionMs : Infinity };
}

/** The thumb moves on the UI thread. The labels and the announced value change once a second. */
export function SeekBar(): ReactNode {
  const { t } = useTranslation();
  const seek = usePlaybackStore((state) => state.seek);
  const durationMs = usePlaybackStore((state) => state.position.durationMs);
  const range = useMemo(() => ({ min: 0, max: durationMs, step: DRAG_STEP_MS }), [durationMs]);

  const elapsedMs = useTimedValue(computeElapsedMs);
  const [dragLabelMs, setDragLabelMs] = useState<number | null>(null);
  const labelMs = dragLabelMs ?? elapsedMs;

  const positionMs = usePlaybackPosition();
  const dragThumbMs = useSharedValue<number | null>(null);
  const thumbMs = useDerivedValue(() => dragThumbMs.get() ?? positionMs.get());

  function setDragPosition(targetMs: number | null): void {
    dragThumbMs.set(targetMs);
    setDragLabelMs(targetMs);
  }

  function commitSeek(targetMs: number): void {
    // The position changes before the drag ends, so the thumb never returns to the old one.
    seek(targetMs);
    setDragPosition(null);
  }

  const labels = { position: formatDuration(labelMs), duration: formatTrackDuration(durationMs) };
  return (
    <View>
      <Slider
        label={t('player.position')}
        value={labelMs}
        valueText={t('player.positionValue', labels)}
        animatedValue={thumbMs}
        range={range}
        accessibilityStep={ACCESSIBILITY_STEP_MS}
        isTapEnabled
        onChange={setDragPosition}
        onCommit={commitSeek}
      />
      <View aria-hidden style={styles.labels}>
        <Text
          variant="secondary"
          color={dragLabelMs === null ? colors.textMuted : colors.text}
          isTabular
        >
          {labels.position}
        </Text>
        <Text variant="secondary" color={colors.textMuted} isTabular>
          {labels.duration}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The labels overlap the lower part of the slider's touch target.
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.md,
    paddingHorizontal: spacing.sm,
    pointerEvents: 'none',
  },
});
