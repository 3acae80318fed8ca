export const UNKNOWN_DURATION_TEXT = '–:––';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats as m:ss, or as h:mm:ss from one hour. Fractions of a second are truncated. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** The media store and the player report an unknown duration as 0. */
export function formatTrackDuration(durationMs: number): string {
  return durationMs === 0 ? UNKNOWN_DURATION_TEXT : formatDuration(durationMs);
}
