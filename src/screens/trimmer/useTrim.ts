import { useState } from 'react';

import {
  type ClipEdge,
  type ClipRange,
  createDefaultRange,
  moveEdge,
  moveRange,
} from '../../domain/ringtone/clip';
import { centerRange, revealRange } from '../../domain/ringtone/waveform';

interface TrimState {
  range: ClipRange;
  viewportStartMs: number;
}

export interface Trim extends TrimState {
  durationMs: number;
  /** The viewport scrolls only as far as needed to show the range. */
  moveEdge(edge: ClipEdge, timeMs: number): void;
  /** The viewport scrolls only as far as needed to show the range. */
  moveRange(startMs: number): void;
  /** Moves the range and centers the viewport on it. */
  jumpToTime(startMs: number): void;
}

/** The selected range of a track, and the viewport that follows it. */
export function useTrim(durationMs: number): Trim {
  const [state, setState] = useState<TrimState>({
    range: createDefaultRange(durationMs),
    viewportStartMs: 0,
  });

  function setRange(range: ClipRange): void {
    setState({ range, viewportStartMs: revealRange(range, state.viewportStartMs, durationMs) });
  }

  return {
    ...state,
    durationMs,
    moveEdge: (edge, timeMs) => setRange(moveEdge(state.range, edge, timeMs, durationMs)),
    moveRange: (startMs) => setRange(moveRange(state.range, startMs, durationMs)),
    jumpToTime(startMs) {
      const range = moveRange(state.range, startMs, durationMs);
      setState({ range, viewportStartMs: centerRange(range, durationMs) });
    },
  };
}
