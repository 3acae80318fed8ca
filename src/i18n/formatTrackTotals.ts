import { joinDetails } from './format';
import { i18n } from './i18n';

function formatTotalTime(durationMs: number): string {
  const totalMinutes = Math.max(Math.round(durationMs / 60_000), 1);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('library.totalTime.minutes', { minutes });
  return i18n.t('library.totalTime.hours', { hours, minutes });
}

/** Formats as "24 songs · 1 hr 32 min". */
export function formatTrackTotals(trackCount: number, durationMs: number): string {
  return joinDetails(
    i18n.t('common.songCount', { count: trackCount }),
    formatTotalTime(durationMs),
  );
}
