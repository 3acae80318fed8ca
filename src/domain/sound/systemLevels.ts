export const SYSTEM_STREAMS = ['media', 'ringtone', 'alarm', 'notification'] as const;
export type SystemStream = (typeof SYSTEM_STREAMS)[number];

/** A stream's volume in the device's own integer steps. */
export interface StreamLevel {
  index: number;
  minIndex: number;
  maxIndex: number;
}

export type SystemLevels = Record<SystemStream, StreamLevel>;

export function getLevelPercent({ index, maxIndex }: StreamLevel): number {
  return Math.round((index / maxIndex) * 100);
}

/** Returns the highest volume index that does not exceed `limitPercent`. */
export function getLimitIndex({ maxIndex }: StreamLevel, limitPercent: number): number {
  return Math.floor((maxIndex * limitPercent) / 100);
}
