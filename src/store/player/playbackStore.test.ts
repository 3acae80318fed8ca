import { createPlaybackApp, createPlayingApp } from '../../../test/helpers/createPlaybackApp';
import { SPEAKER, WIRED_HEADSET } from '../../../test/helpers/outputDevices';

jest.useFakeTimers();

test('playTracks plays the track at the start index', async () => {
  const { engine } = await createPlayingApp(1);
  expect(engine).toMatchObject({
    status: 'playing',
    source: { title: 'Copper Sky', artist: 'Night Ferry' },
  });
});

test('an unavailable track is loaded by its path, not by its outdated media store id', async () => {
  const { engine, services, stores, playTracks, trackIds } = await createPlaybackApp();
  stores.library.getState().markUnavailable([trackIds[0]]);
  playTracks(trackIds);
  expect(engine.source.uri).toBe(`file://${services.mediaLibrary.assets[0].path}`);
});

test('the notification receives the artwork of the loaded track', async () => {
  const { engine, services, playTracks, trackIds } = await createPlaybackApp();
  services.mediaLibrary.artworkByPath.set(services.mediaLibrary.assets[0].path, Uint8Array.of(1));
  playTracks(trackIds);
  await jest.advanceTimersByTimeAsync(0);
  expect(engine.calls).toContainEqual({
    method: 'setArtwork',
    args: [expect.stringContaining('artwork/')],
  });
});

test.each([
  { elapsedMs: 3000, title: 'Afterglow' },
  { elapsedMs: 3500, title: 'Copper Sky' },
])('previous after $elapsedMs ms plays $title from its start', async ({ elapsedMs, title }) => {
  const { skipToPrevious, getSummary } = await createPlayingApp(1);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  skipToPrevious();
  expect(getSummary()).toEqual({ title, status: 'playing', positionMs: 0 });
});

test('next on the last track wraps to the first', async () => {
  const { skipToNext, engine } = await createPlayingApp(2);
  skipToNext();
  expect(engine.source.title).toBe('Afterglow');
});

test('next skips a track on an unmounted volume', async () => {
  const { skipToNext, engine, stores, trackIds } = await createPlayingApp();
  stores.library.getState().markUnavailable([trackIds[1]]);
  skipToNext();
  expect(engine.source.title).toBe('Northbound');
});

test('unplugging earphones pauses', async () => {
  const { engine, getSummary } = await createPlayingApp();
  engine.changeRoute(WIRED_HEADSET);
  engine.changeRoute(SPEAKER);
  await jest.advanceTimersByTimeAsync(0);
  expect(getSummary().status).toBe('paused');
});

test('queue edits that keep the current entry do not reload it', async () => {
  const { engine, toggleShuffle, moveEntry, playNext, trackIds } = await createPlayingApp(1);
  const callCount = engine.calls.length;
  toggleShuffle();
  playNext([trackIds[0]]);
  moveEntry(0, 2);
  toggleShuffle();
  expect(engine.calls).toHaveLength(callCount);
});

test('removing the current entry plays the next one', async () => {
  const { engine, removeEntry, stores } = await createPlayingApp();
  removeEntry(stores.queue.getState().queue.entries[0].id);
  expect(engine).toMatchObject({ status: 'playing', source: { title: 'Copper Sky' } });
});

test.each([
  { repeat: 'off', title: 'Copper Sky', status: 'paused' },
  { repeat: 'all', title: 'Afterglow', status: 'playing' },
])(
  'with repeat $repeat, removing the playing last entry leaves $title $status',
  async ({ repeat, title, status }) => {
    const { engine, removeEntry, stores } = await createPlayingApp(2);
    stores.queue.setState({ repeat });
    removeEntry(stores.queue.getState().queue.entries[2].id);
    expect(engine).toMatchObject({ status, source: { title } });
  },
);

test('emptying the queue stops playback', async () => {
  const { engine, removeEntry, stores, getSummary } = await createPlayingApp();
  stores.queue.getState().queue.entries.forEach((entry) => removeEntry(entry.id));
  await jest.advanceTimersByTimeAsync(0);
  expect(getSummary().status).toBe('stopped');
  expect(engine.source).toBeNull();
});

test('a deleted file leaves the queue', async () => {
  const { stores, trackIds } = await createPlayingApp();
  stores.library.getState().deleteTracks([trackIds[1]]);
  expect(stores.queue.getState().queue.entries).toHaveLength(2);
});

describe('while another source uses the engine', () => {
  async function createSuspendedApp() {
    const app = await createPlayingApp();
    app.seek(42_000);
    app.suspendPlayback();
    app.engine.load({ uri: 'file:///clip.wav', title: 'Clip', artist: '', durationMs: 2000 }, 0);
    app.engine.play();
    await jest.advanceTimersByTimeAsync(3000);
    return app;
  }

  test('its position and end events are ignored', async () => {
    const { getSummary } = await createSuspendedApp();
    expect(getSummary()).toEqual({ title: 'Afterglow', status: 'paused', positionMs: 42_000 });
  });

  test('play reloads the retained track and position', async () => {
    const { play, engine } = await createSuspendedApp();
    play();
    expect(engine).toMatchObject({
      status: 'playing',
      positionMs: 42_000,
      source: { title: 'Afterglow' },
    });
  });
});
