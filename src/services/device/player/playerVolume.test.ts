import { createTestEngine, flushCommands } from '../../../../test/device/createTestEngine';
import TrackPlayer, {
  emitPlayerEvent,
  Event,
  nativePlayer,
} from '../../../../test/device/fakeTrackPlayer';

let engine;

beforeEach(() => {
  engine = createTestEngine();
});

async function setGain(gain, rampMs = 0) {
  engine.setGain({ gain, preampDb: 0, rampMs });
  await flushCommands();
}

test.each([
  [0.6, 0.3],
  [2, 0.5],
])('gain %d at half fade gives volume %d', async (gain, expected) => {
  engine.setFade(0.5, 0);
  await setGain(gain);
  expect(nativePlayer.volume).toBe(expected);
});

test('a decrease ignores rampMs', async () => {
  await setGain(0.3, 2000);
  expect(nativePlayer.volume).toBe(0.3);
});

describe('a rise from 0.2 to 1 over 2 s', () => {
  beforeEach(async () => {
    await setGain(0.2);
    await setGain(1, 2000);
  });

  test('is linear', async () => {
    await jest.advanceTimersByTimeAsync(1000);
    expect(nativePlayer.volume).toBeCloseTo(0.6);
  });

  test('leaves no timer at its target', async () => {
    await jest.advanceTimersByTimeAsync(2000);
    expect([nativePlayer.volume, jest.getTimerCount()]).toEqual([1, 0]);
  });

  test('advances from progress events while timers are suspended', async () => {
    jest.setSystemTime(Date.now() + 1000);
    emitPlayerEvent(Event.PlaybackProgressUpdated, { position: 1 });
    await flushCommands();
    expect(nativePlayer.volume).toBeCloseTo(0.6);
  });

  test('is not shortened by a repeated target', async () => {
    await setGain(1, 0);
    expect(nativePlayer.volume).toBe(0.2);
  });

  test('does not jump to a lowered target', async () => {
    await setGain(0.8, 2000);
    expect(nativePlayer.volume).toBe(0.2);
  });
});

test('a fade is linear', async () => {
  engine.setFade(0, 400);
  await jest.advanceTimersByTimeAsync(200);
  expect(nativePlayer.volume).toBeCloseTo(0.5);
});

test('a fade restored after pause is not audible', async () => {
  engine.setFade(0, 0);
  engine.pause();
  engine.setFade(1, 0);
  await flushCommands();
  expect(nativePlayer).toMatchObject({ volumeAtPause: 0, volume: 1 });
});

test('a gain set in the same tick as play applies first', async () => {
  engine.play();
  await setGain(0.3);
  expect(nativePlayer.volumeAtPlay).toBe(0.3);
});

test('play is abandoned when the volume cannot be set', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  TrackPlayer.setVolume.mockRejectedValue(new Error());
  await setGain(0.3);
  engine.play();
  await flushCommands();
  expect(TrackPlayer.play).not.toHaveBeenCalled();
});
