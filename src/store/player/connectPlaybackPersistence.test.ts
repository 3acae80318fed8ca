import { createPlayingApp } from '../../../test/helpers/createPlaybackApp';

jest.useFakeTimers();

test('the track and the position return, paused, after a restart', async () => {
  const { services, restartApp } = await createPlayingApp(1);
  await jest.advanceTimersByTimeAsync(7000);
  services.appHost.setForeground(false);
  const { getSummary } = await restartApp();
  expect(getSummary()).toEqual({ title: 'Copper Sky', status: 'paused', positionMs: 7000 });
});

test('play after a restart continues at the stored position', async () => {
  const { pause, seek, restartApp } = await createPlayingApp();
  await pause();
  seek(90_000);
  const { play, engine } = await restartApp();
  play();
  expect(engine).toMatchObject({ status: 'playing', positionMs: 90_000 });
});

test('the shuffle order and the repeat mode return after a restart', async () => {
  const { stores, toggleShuffle, cycleRepeatMode, restartApp } = await createPlayingApp(1);
  toggleShuffle();
  cycleRepeatMode();
  const { queue } = stores.queue.getState();
  expect((await restartApp()).stores.queue.getState()).toMatchObject({ queue, repeat: 'all' });
});

test('a process killed during playback loses at most 15 s', async () => {
  const { restartApp } = await createPlayingApp();
  await jest.advanceTimersByTimeAsync(44_000);
  expect((await restartApp()).getSummary().positionMs).toBe(30_000);
});

test('a minute of playback across a track change writes four checkpoints and no queue', async () => {
  const { services, seek } = await createPlayingApp();
  seek(160_000);
  const { writeStatements } = services.databaseFile;
  writeStatements.length = 0;
  await jest.advanceTimersByTimeAsync(60_000);
  expect(writeStatements).toEqual(Array(4).fill(expect.stringContaining('into "playback_state"')));
});

describe('with full storage', () => {
  async function createFailingApp() {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await createPlayingApp();
    app.services.databaseFile.isWriteFailing = true;
    return app;
  }

  test('a minute of playback shows one toast', async () => {
    const { toasts } = await createFailingApp();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(toasts).toHaveLength(1);
  });

  test('an unsaved queue is stored by the first checkpoint that succeeds', async () => {
    const { services, playTracks, trackIds, restartApp } = await createFailingApp();
    playTracks([trackIds[2]]);
    services.databaseFile.isWriteFailing = false;
    await jest.advanceTimersByTimeAsync(15_000);
    const { getSummary } = await restartApp();
    expect(getSummary()).toMatchObject({ title: 'Northbound', positionMs: 15_000 });
  });
});
