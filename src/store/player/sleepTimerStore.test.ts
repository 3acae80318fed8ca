import { createPlayingApp } from '../../../test/helpers/createPlaybackApp';

jest.useFakeTimers();

async function createAppWithTimer() {
  const app = await createPlayingApp();
  app.startMinutesTimer(1);
  return app;
}

test.each([
  { elapsedMs: 49_500, expected: 1 },
  { elapsedMs: 54_500, expected: 0.25 },
  { elapsedMs: 59_500, expected: 0 },
])(
  'after $elapsedMs ms of one minute the fade ramps toward $expected',
  async ({ elapsedMs, expected }) => {
    const { engine } = await createAppWithTimer();
    await jest.advanceTimersByTimeAsync(elapsedMs);
    expect(engine.fadeLevel).toBe(expected);
  },
);

test('the state becomes fired and then idle', async () => {
  const { stores } = await createAppWithTimer();
  const states = [];
  stores.sleepTimer.subscribe(({ timer }) => states.push(timer.state));
  await jest.advanceTimersByTimeAsync(61_000);
  expect(states).toEqual(['fired', 'idle']);
});

test('the level is restored only after the pause', async () => {
  const { engine } = await createAppWithTimer();
  await jest.advanceTimersByTimeAsync(61_000);
  expect(engine.calls.slice(-2)).toEqual([
    { method: 'pause', args: [] },
    { method: 'setFade', args: [1, 2000] },
  ]);
});

test('a position event fires the timer while JavaScript timers are suspended', async () => {
  const { engine } = await createAppWithTimer();
  jest.setSystemTime(Date.now() + 60_000);
  engine.events.position.emit({ positionMs: 60_000, durationMs: 180_000 });
  expect(engine.status).toBe('paused');
});

test('cancelling mid-fade restores the level over 2 s', async () => {
  const { engine, cancelTimer } = await createAppWithTimer();
  await jest.advanceTimersByTimeAsync(56_000);
  cancelTimer();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(engine.calls.at(-1)).toEqual({ method: 'setFade', args: [1, 2000] });
});

test('a timer expires while playback is paused', async () => {
  const { stores, pause } = await createAppWithTimer();
  await pause();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(stores.sleepTimer.getState().timer.state).toBe('idle');
});

test('a deadline that passed unnoticed during a pause does not stop the next playback', async () => {
  const { engine, pause, play } = await createAppWithTimer();
  await pause();
  jest.setSystemTime(Date.now() + 3_600_000);
  play();
  await jest.advanceTimersByTimeAsync(70_000);
  expect(engine).toMatchObject({ status: 'playing', fadeLevel: 1 });
});

test.each([
  { repeat: 'off', title: 'Copper Sky' },
  { repeat: 'one', title: 'Afterglow' },
])('with repeat $repeat, end of track pauses at the start of $title', async ({ repeat, title }) => {
  const { stores, startEndOfTrackTimer, playToEnd, getSummary } = await createPlayingApp();
  stores.queue.setState({ repeat });
  startEndOfTrackTimer();
  await playToEnd();
  expect(getSummary()).toEqual({ title, status: 'paused', positionMs: 0 });
});

test('seeking back from the end-of-track fade restores the level', async () => {
  const { engine, startEndOfTrackTimer, seek } = await createPlayingApp();
  startEndOfTrackTimer();
  seek(175_000);
  expect(engine.fadeLevel).toBeLessThan(0.25);
  seek(60_000);
  expect(engine.fadeLevel).toBe(1);
});

test('stopping playback cancels an end-of-track timer', async () => {
  const { stores, startEndOfTrackTimer, stop } = await createPlayingApp();
  startEndOfTrackTimer();
  stop();
  expect(stores.sleepTimer.getState().timer.state).toBe('idle');
});
