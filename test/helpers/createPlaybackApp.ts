import { createTestApp, type TestApp } from './createTestApp';

/** A test app with its queue, playback and sleep timer actions as top-level properties. */
export async function createPlaybackApp(baseApp?: TestApp) {
  jest.clearAllTimers();
  const app = baseApp ?? (await createTestApp());
  const { queue, playback, sleepTimer } = app.stores;
  return {
    ...queue.getState(),
    ...playback.getState(),
    ...sleepTimer.getState(),
    ...app,
    engine: app.services.audioEngine,
    getSummary: () => ({
      title: queue.getState().getCurrentTrack()?.title,
      status: playback.getState().status,
      positionMs: playback.getState().position.positionMs,
    }),
    async playToEnd() {
      playback.getState().seek(Infinity);
      await jest.advanceTimersByTimeAsync(500);
    },
    restartApp: async () => createPlaybackApp(await app.restartApp()),
  };
}

/** Plays the queue Afterglow (3:00), Copper Sky (4:00), Northbound (5:00) from `startIndex`. */
export async function createPlayingApp(startIndex = 0) {
  const app = await createPlaybackApp();
  app.playTracks(app.trackIds, { startIndex });
  await jest.advanceTimersByTimeAsync(0);
  return app;
}
