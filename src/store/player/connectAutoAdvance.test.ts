import { createPlaybackApp, createPlayingApp } from '../../../test/helpers/createPlaybackApp';

jest.useFakeTimers();

function markUnplayable({ engine, services }, indexes: number[]) {
  indexes.forEach((index) => engine.unplayableUris.add(services.mediaLibrary.assets[index].uri));
}

test.each([
  { repeat: 'off', startIndex: 0, title: 'Copper Sky', status: 'playing' },
  { repeat: 'off', startIndex: 2, title: 'Northbound', status: 'paused' },
  { repeat: 'all', startIndex: 2, title: 'Afterglow', status: 'playing' },
  { repeat: 'one', startIndex: 1, title: 'Copper Sky', status: 'playing' },
])(
  'with repeat $repeat, the end of index $startIndex leaves $title $status',
  async ({ repeat, startIndex, title, status }) => {
    const { stores, playToEnd, engine } = await createPlayingApp(startIndex);
    stores.queue.setState({ repeat });
    await playToEnd();
    expect(engine).toMatchObject({ source: { title }, status, positionMs: 0 });
  },
);

test('an unplayable file is skipped with a toast', async () => {
  const app = await createPlayingApp();
  markUnplayable(app, [1]);
  await app.playToEnd();
  expect(app.getSummary()).toMatchObject({ title: 'Northbound', status: 'playing' });
  expect(app.toasts).toEqual([
    { type: 'error', message: expect.stringContaining('Skipped “Copper Sky”') },
  ]);
});

test('previous skips an unplayable file backward', async () => {
  const app = await createPlayingApp(2);
  markUnplayable(app, [1]);
  app.skipToPrevious();
  await jest.advanceTimersByTimeAsync(0);
  expect(app.getSummary().title).toBe('Afterglow');
});

test('previous onto an unplayable first entry continues forward', async () => {
  const app = await createPlayingApp(1);
  markUnplayable(app, [0]);
  app.skipToPrevious();
  await jest.advanceTimersByTimeAsync(0);
  expect(app.getSummary()).toMatchObject({ title: 'Copper Sky', status: 'playing' });
});

test('a track reached with previous that fails after its start is skipped forward', async () => {
  const app = await createPlayingApp(2);
  app.skipToPrevious();
  await jest.advanceTimersByTimeAsync(5000);
  app.engine.events.error.emit();
  expect(app.getSummary().title).toBe('Northbound');
});

test('the track and the position are retained when every file fails', async () => {
  const app = await createPlayingApp();
  app.seek(99_000);
  markUnplayable(app, [0, 1, 2]);
  app.engine.events.error.emit();
  await jest.advanceTimersByTimeAsync(0);
  expect(app.getSummary()).toEqual({ title: 'Afterglow', status: 'stopped', positionMs: 99_000 });
});

test('a file that failed while paused is skipped on play', async () => {
  const app = await createPlayingApp();
  markUnplayable(app, [1]);
  await app.pause();
  app.skipToNext();
  await jest.advanceTimersByTimeAsync(0);
  app.play();
  await jest.advanceTimersByTimeAsync(0);
  expect(app.getSummary()).toMatchObject({ title: 'Northbound', status: 'playing' });
});

test.each(['off', 'all', 'one'])(
  'with repeat %s, a queue of unplayable files stops with one message',
  async (repeat) => {
    const app = await createPlaybackApp();
    app.stores.queue.setState({ repeat });
    markUnplayable(app, [0, 1, 2]);
    app.playTracks(app.trackIds);
    await jest.advanceTimersByTimeAsync(1000);
    expect(app.getSummary().status).toBe('stopped');
    expect(app.toasts).toEqual([
      { type: 'error', message: expect.stringContaining('Could not play 3 songs') },
    ]);
  },
);

test('skipping ends after 50 consecutive failures', async () => {
  const app = await createPlaybackApp();
  markUnplayable(app, [0]);
  app.playTracks(Array(500).fill(app.trackIds[0]));
  await jest.advanceTimersByTimeAsync(1000);
  expect(app.toasts[0].message).toContain('Could not play 50 songs');
});
