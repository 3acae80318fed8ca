import fc from 'fast-check';

import { createTestEngine, flushCommands } from '../../../../test/device/createTestEngine';
import {
  emitWiredRoute,
  nativeModules,
  WIRED_ROUTE,
} from '../../../../test/device/fakeNativeModules';
import TrackPlayer from '../../../../test/device/fakeTrackPlayer';
import { convertDbToGain } from '../../../domain/math';

const { AmpdeckPlayerEffects } = nativeModules;
const BAND = { type: 'peaking', frequencyHz: 910, q: 1, gainDb: 4 };
const BASS = { type: 'lowShelf', frequencyHz: 100, q: 1, gainDb: 6 };
const BOOST = { gain: 2, preampDb: 0, bands: [BAND], bass: BASS, virtualizer: 0.5 };

let engine;

beforeEach(() => {
  engine = createTestEngine();
});

function setBoost() {
  engine.setGain({ gain: 2, preampDb: 0, rampMs: 100 });
  engine.setBands([BAND]);
  engine.setBass(BASS);
  engine.setVirtualizer(0.5);
}

test('setters in one tick make one native call', async () => {
  setBoost();
  await flushCommands();
  expect(AmpdeckPlayerEffects.setParameters.mock.calls).toEqual([[BOOST, 100, 0]]);
});

test('a route change replaces pending parameters with neutral ones', async () => {
  setBoost();
  emitWiredRoute();
  await flushCommands();
  expect(AmpdeckPlayerEffects.setParameters.mock.calls).toMatchObject([
    [{ gain: 1, bass: { gainDb: 0 }, virtualizer: 0 }, 0, WIRED_ROUTE.revision],
  ]);
});

test('parameters in flight during a route change keep the previous revision', async () => {
  TrackPlayer.setVolume.mockImplementationOnce(async () => emitWiredRoute());
  setBoost();
  await flushCommands();
  expect(AmpdeckPlayerEffects.setParameters).toHaveBeenNthCalledWith(1, BOOST, 100, 0);
});

test('parameters from an onRoute listener carry the new revision', async () => {
  engine.onRoute(setBoost);
  emitWiredRoute();
  await flushCommands();
  expect(AmpdeckPlayerEffects.setParameters.mock.calls).toEqual([
    [BOOST, 100, WIRED_ROUTE.revision],
  ]);
});

test('getOutputDevice follows route changes', () => {
  emitWiredRoute();
  expect(engine.getOutputDevice()).toEqual(WIRED_ROUTE.device);
});

test('the native spectrum event has a listener only while it is observed', () => {
  const unsubscribe = engine.onSpectrum(() => {});
  expect(AmpdeckPlayerEffects.listenerCount('onSpectrum')).toBe(1);
  unsubscribe();
  expect(AmpdeckPlayerEffects.listenerCount('onSpectrum')).toBe(0);
});

test('no step of a gain change is louder than both of its ends', async () => {
  const settingArbitrary = fc.record({
    gain: fc.nat(200).map((percent) => percent / 100),
    preampDb: fc.integer({ min: -30, max: 0 }),
    rampMs: fc.constantFrom(0, 200),
  });
  const getLevel = ({ gain, preampDb }) => gain * convertDbToGain(preampDb);
  const output = { volume: 1, chainGain: 1, peakLevel: 0 };
  function updateOutput(changes) {
    Object.assign(output, changes);
    output.peakLevel = Math.max(output.peakLevel, output.volume * output.chainGain);
  }
  TrackPlayer.setVolume.mockImplementation(async (volume) => updateOutput({ volume }));
  AmpdeckPlayerEffects.setParameters.mockImplementation(({ gain, preampDb }) =>
    updateOutput({ chainGain: getLevel({ gain: Math.max(gain, 1), preampDb }) }),
  );

  await fc.assert(
    fc.asyncProperty(settingArbitrary, settingArbitrary, async (start, end) => {
      for (const setting of [start, end]) {
        output.peakLevel = 0;
        engine.setGain(setting);
        await jest.advanceTimersByTimeAsync(200);
      }
      expect(output.peakLevel).toBeLessThanOrEqual(Math.max(getLevel(start), getLevel(end)) + 1e-9);
    }),
  );
});
