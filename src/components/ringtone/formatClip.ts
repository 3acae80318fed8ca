import { formatDuration } from '../../domain/duration';
import { type ClipRange, getLengthMs } from '../../domain/ringtone/clip';
import { formatDecimal, joinDetails } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';

/** Formats as "1:04.5". */
export function formatPreciseTime(timeMs: number): string {
  const tenths = Math.floor(timeMs / 100) % 10;
  return i18n.t('ringtone.preciseTime', { time: formatDuration(timeMs), tenths });
}

/** Formats as "28.5 s". */
export function formatLength(range: ClipRange): string {
  return i18n.t('ringtone.seconds', { value: formatDecimal(getLengthMs(range) / 1000) });
}

/** Formats as "1:04 to 1:32". */
export function formatRange({ startMs, endMs }: ClipRange): string {
  return i18n.t('ringtone.range', { start: formatDuration(startMs), end: formatDuration(endMs) });
}

export function formatClipDetails(range: ClipRange): string {
  return joinDetails(formatLength(range), formatRange(range));
}
