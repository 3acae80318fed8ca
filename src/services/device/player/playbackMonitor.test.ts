import { createTestEngine, flushCommands, SOURCE } from '../../../../test/device/createTestEngine';
import TrackPlayer, {
  emitPlayerEvent,
  Event,
  nativePlayer,
  State,
  updateNativePlayer,
} from '../../../../test/device/fakeTrackPlayer';

let engine;
let events;

beforeEach(async () => {
  engine = createTestEngine();
  engine.load(SOURCE, 0);
  engine.play();
  await flushCommands();
  events = [];
  engine.onStatus((status) => events.push(status));
  engine.onPosition((progress) => events.push(progress));
  engine.onEnded(() => events.push('ended'));
  engine.onError(() => events.push('error'));
});

async function changeNativeState(changes) {
  updateNativePlayer(changes);
  await flushCommands();
}

test('reports progress in milliseconds', () => {
  emitPlayerEvent(Event.PlaybackProgressUpdated, { position: 1.5, duration: 60 });
  expect(events).toEqual([{ positionMs: 1500, durationMs: 60_000 }]);
});

test('drops progress from before a seek', () => {
  engine.seek(60_000);
  emitPlayerEvent(Event.PlaybackProgressUpdated, { position: 1.5 });
  expect(events).toEqual([]);
});

test('reports a native pause', async () => {
  await changeNativeState({ playWhenReady: false });
  expect(events).toEqual(['paused']);
});

test('reports an interruption as waiting', async () => {
  await changeNativeState({ state: State.Buffering });
  await changeNativeState({ state: State.Ready });
  expect(events).toEqual(['waiting', 'playing']);
});

test('drops the status of a superseded pause', async () => {
  engine.pause();
  engine.play();
  await flushCommands();
  expect(events).toEqual([]);
});

test('reports paused again when play is denied audio focus', async () => {
  await changeNativeState({ playWhenReady: false });
  TrackPlayer.play.mockResolvedValue(undefined);
  engine.play();
  await flushCommands();
  expect(events).toEqual(['paused', 'paused']);
});

test('reports playing for each newly loaded source', async () => {
  engine.load(SOURCE, 0);
  await flushCommands();
  expect(events).toEqual(['playing']);
});

describe.each([
  ['ended', State.Ended, Event.PlaybackQueueEnded],
  ['error', State.Error, Event.PlaybackError],
])('the %s event', (expectedEvent, state, nativeEvent) => {
  test('is reported once for repeated native events', async () => {
    await changeNativeState({ state });
    emitPlayerEvent(nativeEvent);
    await flushCommands();
    expect(events).toEqual([expectedEvent]);
  });

  test('is reported again after the next load', async () => {
    await changeNativeState({ state });
    engine.load(SOURCE, 0);
    await flushCommands();
    await changeNativeState({ state });
    expect(events).toEqual([expectedEvent, 'playing', expectedEvent]);
  });

  test('is dropped when it belongs to the previous source', async () => {
    updateNativePlayer({ state });
    engine.load(SOURCE, 0);
    await flushCommands();
    emitPlayerEvent(nativeEvent);
    await flushCommands();
    expect(events).toEqual(['playing']);
  });
});

test('holds the wake lock across a track change', async () => {
  engine.onEnded(() => engine.load(SOURCE, 0));
  await changeNativeState({ state: State.Ended });
  expect(nativePlayer.hasWakeLock).toBe(true);
  expect(TrackPlayer.abandonWakeLock).not.toHaveBeenCalled();
});

test.each([{ playWhenReady: false }, { state: State.Ended }, { state: State.Error }])(
  'releases the wake lock on %j',
  async (changes) => {
    await changeNativeState(changes);
    expect(nativePlayer.hasWakeLock).toBe(false);
  },
);
