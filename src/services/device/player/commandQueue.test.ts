import { createTestEngine, flushCommands, SOURCE } from '../../../../test/device/createTestEngine';
import TrackPlayer, {
  AppKilledPlaybackBehavior,
  Capability,
  nativePlayer,
} from '../../../../test/device/fakeTrackPlayer';

let engine;
let onError;

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  engine = createTestEngine();
  onError = jest.fn();
  engine.onError(onError);
});

async function loadSource() {
  engine.load(SOURCE, 0);
  await flushCommands();
}

test('concurrent commands share one setup that handles interruptions', async () => {
  engine.play();
  await loadSource();
  expect(TrackPlayer.setupPlayer.mock.calls).toEqual([[{ autoHandleInterruptions: true }]]);
});

test('setup enables background playback with a seek bar', async () => {
  await loadSource();
  expect(TrackPlayer.updateOptions.mock.lastCall[0]).toMatchObject({
    android: { appKilledPlaybackBehavior: AppKilledPlaybackBehavior.ContinuePlayback },
    capabilities: expect.arrayContaining([Capability.SeekTo]),
  });
});

test('player_already_initialized counts as a successful setup', async () => {
  const error = Object.assign(new Error(), { code: 'player_already_initialized' });
  TrackPlayer.setupPlayer.mockRejectedValue(error);
  await loadSource();
  expect(nativePlayer.track).toMatchObject({ url: SOURCE.uri });
});

test('setup pauses a player that outlived a JavaScript reload', async () => {
  nativePlayer.playWhenReady = true;
  await loadSource();
  expect(nativePlayer.playWhenReady).toBe(false);
});

test('a failed setup is reported through onError', async () => {
  TrackPlayer.setupPlayer.mockRejectedValue(new Error());
  await loadSource();
  expect(onError).toHaveBeenCalledTimes(1);
});

test('the next command retries a failed setup', async () => {
  TrackPlayer.setupPlayer.mockRejectedValueOnce(new Error());
  await loadSource();
  await loadSource();
  expect(nativePlayer.track).toMatchObject({ url: SOURCE.uri });
});

test('a failed load is reported although the following play succeeds', async () => {
  TrackPlayer.load.mockRejectedValue(new Error());
  engine.load(SOURCE, 0);
  engine.play();
  await flushCommands();
  expect(onError).toHaveBeenCalledTimes(1);
});

test('pause resolves when the player rejects it', async () => {
  await loadSource();
  TrackPlayer.pause.mockRejectedValue(new Error());
  await expect(engine.pause()).resolves.toBeUndefined();
});
