import { act, screen } from '@testing-library/react-native';

import { advanceTime, pressControl } from './helpers/renderApp';
import { renderLyrics, renderPlayer } from './helpers/renderPlayer';
import { countRenders } from './helpers/renderRecorder';

// Loads the recorder before the renderer.
jest.mock('react-test-renderer', () => {
  jest.requireActual('./helpers/renderRecorder');
  return jest.requireActual('react-test-renderer');
});
jest.useFakeTimers();

/** React batches all updates inside one act() call, so a step is shorter than a position interval. */
const TIME_STEP_MS = 250;
const SETTLING_TIME_MS = 5000;
const LYRICS_SOURCE = '[00:00]One\n[00:15.3]Two\n[00:30.3]Three\n[00:45.3]Four\n[02:00]Five';

// One animation frame in each step keeps a simulated minute short.
beforeAll(() => {
  globalThis.requestAnimationFrame = (onFrame) =>
    setTimeout(() => onFrame(performance.now()), TIME_STEP_MS);
  globalThis.cancelAnimationFrame = clearTimeout;
});

/** Waits for transitions and toasts to finish, then counts the renders in one minute. */
async function countRendersPerMinute() {
  await advanceTime(SETTLING_TIME_MS);
  return countRenders(async () => {
    for (let timeMs = 0; timeMs < 60_000; timeMs += TIME_STEP_MS) await advanceTime(TIME_STEP_MS);
  });
}

/** Renders every time-dependent part of the Player: the seek bar, lyrics and a countdown. */
async function renderLyricsWithSleepTimer() {
  const app = await renderLyrics(LYRICS_SOURCE);
  act(() => app.stores.sleepTimer.getState().startMinutesTimer(15));
  return app;
}

describe('a minute of playback', () => {
  test('renders the seek bar once a second and never the deck', async () => {
    await renderPlayer();
    expect(screen.getByTestId('deck-ring', { hidden: true })).toBeOnTheScreen();
    expect((await countRendersPerMinute()).topmost).toEqual({ SeekBar: 60 });
  });

  test('renders two lyric rows for each of three line changes', async () => {
    await renderLyrics(LYRICS_SOURCE);
    const { all } = await countRendersPerMinute();
    expect(all).toMatchObject({ SeekBar: 60, LyricsList: 3, LyricsListItem: 6 });
  });

  test('renders a sleep timer countdown once a second', async () => {
    await renderLyricsWithSleepTimer();
    expect((await countRendersPerMinute()).topmost.CountdownChip).toBe(60);
  });

  test.each(['Boost', 'Equalizer', 'Library', 'Settings'])(
    'renders nothing on the %s tab',
    async (tabName) => {
      await renderLyricsWithSleepTimer();
      await pressControl(tabName, 'tab');
      expect((await countRendersPerMinute()).all).toEqual({});
    },
  );

  test('renders nothing on the queue screen', async () => {
    await renderLyricsWithSleepTimer();
    await pressControl('Queue');
    expect((await countRendersPerMinute()).all).toEqual({});
  });

  test('renders nothing in the background', async () => {
    const { services } = await renderLyricsWithSleepTimer();
    act(() => services.appHost.setForeground(false));
    expect((await countRendersPerMinute()).all).toEqual({});
  });
});

test('a paused Player renders nothing', async () => {
  await renderPlayer();
  await pressControl('Pause');
  expect((await countRendersPerMinute()).all).toEqual({});
});
