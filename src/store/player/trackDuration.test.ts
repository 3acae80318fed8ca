import { createAsset } from '../../../test/helpers/createAsset';
import { createPlaybackApp } from '../../../test/helpers/createPlaybackApp';
import { createTestApp } from '../../../test/helpers/createTestApp';
import { getPositionMs } from '../../domain/player/playback';

jest.useFakeTimers();

/** Plays 60 s of audio for which the media store reports `durationMs`. */
async function playMistaggedTrack(durationMs: number) {
  const asset = createAsset({ durationMs });
  const app = await createPlaybackApp(await createTestApp({ assets: [asset, createAsset()] }));
  app.engine.audioDurationsMs.set(asset.uri, 60_000);
  app.playTracks(app.trackIds);
  return app;
}

describe.each([0, 20_000, 300_000])('60 s of audio with a duration tag of %i ms', (durationMs) => {
  test("the player's duration replaces the tag", async () => {
    const { stores } = await playMistaggedTrack(durationMs);
    await jest.advanceTimersByTimeAsync(500);
    expect(stores.playback.getState().position.durationMs).toBe(60_000);
  });

  test('the position follows the audio', async () => {
    const { stores } = await playMistaggedTrack(durationMs);
    await jest.advanceTimersByTimeAsync(40_000);
    expect(getPositionMs(stores.playback.getState().position, Date.now())).toBe(40_000);
  });

  test('the position returns after a restart', async () => {
    const { pause, restartApp } = await playMistaggedTrack(durationMs);
    await jest.advanceTimersByTimeAsync(40_000);
    await pause();
    const { stores } = await restartApp();
    expect(getPositionMs(stores.playback.getState().position, Date.now())).toBe(40_000);
  });

  test('a seek is not limited by the tag', async () => {
    const { engine, seek } = await playMistaggedTrack(durationMs);
    await jest.advanceTimersByTimeAsync(30_000);
    seek(50_000);
    expect(engine.positionMs).toBe(50_000);
  });

  test('an end-of-track timer does not mute the audio', async () => {
    const { engine, startEndOfTrackTimer } = await playMistaggedTrack(durationMs);
    startEndOfTrackTimer();
    await jest.advanceTimersByTimeAsync(40_000);
    expect(engine.fadeLevel).toBe(1);
  });

  test('an end-of-track timer pauses at the end of the audio', async () => {
    const { engine, startEndOfTrackTimer } = await playMistaggedTrack(durationMs);
    startEndOfTrackTimer();
    await jest.advanceTimersByTimeAsync(59_500);
    expect(engine.status).toBe('playing');
    await jest.advanceTimersByTimeAsync(500);
    expect(engine.status).toBe('paused');
  });
});

test.each([0, 20_000])(
  'at 40 s, an end-of-track timer ignores a player duration of %i ms',
  async (durationMs) => {
    const { engine, startEndOfTrackTimer } = await playMistaggedTrack(durationMs);
    startEndOfTrackTimer();
    engine.events.position.emit({ positionMs: 40_000, durationMs });
    expect(engine.fadeLevel).toBe(1);
  },
);
