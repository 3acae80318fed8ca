import TrackPlayer, { Event } from 'react-native-track-player';

import type { EnqueueCommand } from './commandQueue';
import { clamp } from '../../../domain/math';

const STEP_INTERVAL_MS = 40;

interface Ramp {
  startLevel: number;
  targetLevel: number;
  startedAt: number;
  durationMs: number;
}

/** Player volume, which is gain (0..1) × fade (0..1). Call every method from a queued command. */
export interface PlayerVolume {
  /** Applies the decrease, if any, that a later `rampGain(gain)` implies. */
  limitGain(gain: number): Promise<void>;
  /** An unchanged `gain` keeps its ramp. */
  rampGain(gain: number, rampMs: number): Promise<void>;
  rampFade(level: number, rampMs: number): Promise<void>;
  /** Writes the volume that is due now. */
  writeVolume(): Promise<void>;
}

function createRamp(startLevel: number, targetLevel = startLevel, durationMs = 0): Ramp {
  return { startLevel, targetLevel, durationMs, startedAt: Date.now() };
}

function getLevel({ startLevel, targetLevel, startedAt, durationMs }: Ramp): number {
  const elapsedMs = Math.max(Date.now() - startedAt, 0);
  if (elapsedMs >= durationMs) return targetLevel;
  return startLevel + ((targetLevel - startLevel) * elapsedMs) / durationMs;
}

export function createPlayerVolume(enqueueCommand: EnqueueCommand): PlayerVolume {
  let gainRamp = createRamp(1);
  let fadeRamp = createRamp(1);
  let writtenVolume: number | null = null;
  let stepTimeout: ReturnType<typeof setTimeout> | undefined;

  async function writeVolume(): Promise<void> {
    const gain = getLevel(gainRamp);
    const fade = getLevel(fadeRamp);
    clearTimeout(stepTimeout);
    if (gain !== gainRamp.targetLevel || fade !== fadeRamp.targetLevel) {
      stepTimeout = setTimeout(enqueueWrite, STEP_INTERVAL_MS);
    }
    const volume = clamp(gain * fade, 0, 1);
    if (volume === writtenVolume) return;
    await TrackPlayer.setVolume(volume);
    writtenVolume = volume;
  }

  function enqueueWrite(): void {
    void enqueueCommand(writeVolume);
  }

  // Android can suspend JavaScript timers in the background, but native events still arrive.
  TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, enqueueWrite);

  return {
    writeVolume,
    limitGain(gain) {
      if (gain < gainRamp.targetLevel) gainRamp = createRamp(Math.min(getLevel(gainRamp), gain));
      return writeVolume();
    },
    rampGain(gain, rampMs) {
      if (gain !== gainRamp.targetLevel) gainRamp = createRamp(getLevel(gainRamp), gain, rampMs);
      return writeVolume();
    },
    rampFade(level, rampMs) {
      fadeRamp = createRamp(getLevel(fadeRamp), level, rampMs);
      return writeVolume();
    },
  };
}
