import type { TestApp } from './createTestApp';

export const CLIP_OPTIONS = { startMs: 64_000, endMs: 92_500, fadeIn: true };

export function getFirstTrack({ stores, trackIds }: TestApp) {
  return stores.library.getState().getTrack(trackIds[0]);
}

/** Saves a clip of the app's first track. Requires fake timers. */
export async function saveClip(app: TestApp, options = CLIP_OPTIONS) {
  const result = app.stores.clips.getState().saveClip(getFirstTrack(app), options);
  await jest.advanceTimersByTimeAsync(1000);
  return result;
}
