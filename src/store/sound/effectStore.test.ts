import { createSoundApp } from '../../../test/helpers/createSoundApp';
import { SPEAKER, WIRED_HEADSET } from '../../../test/helpers/outputDevices';
import { computePeakResponseDb } from '../../domain/sound/effectParameters';

jest.useFakeTimers();

test('a rise from the dial takes 60 ms', async () => {
  const { setBoost, effects } = await createSoundApp();
  setBoost(150);
  expect(effects).toMatchObject({ gain: 1.5, rampMs: 60 });
});

test('a rise from a loaded profile takes 2 s', async () => {
  const { setBoost, engine, effects } = await createSoundApp();
  setBoost(150, 'wired');
  engine.changeRoute(WIRED_HEADSET);
  expect(effects).toMatchObject({ gain: 1.5, rampMs: 2000 });
});

test('a rise from turning hearing protection off takes 2 s', async () => {
  const { setBoost, updateSettings, engine, effects } = await createSoundApp();
  engine.changeRoute(WIRED_HEADSET);
  setBoost(120);
  updateSettings({ hearingProtection: true });
  jest.advanceTimersByTime(5000);
  updateSettings({ hearingProtection: false });
  expect(effects).toMatchObject({ gain: 1.2, rampMs: 2000 });
});

test('a band change does not shorten an automatic ramp', async () => {
  const { stores, engine, effects } = await createSoundApp();
  engine.changeRoute(WIRED_HEADSET);
  jest.advanceTimersByTime(500);
  stores.equalizer.getState().setBandGain(0, 3);
  expect(effects.rampMs).toBe(1500);
});

test('lowering the ceiling applies at once', async () => {
  const { setBoost, updateSettings, effects } = await createSoundApp();
  setBoost(150);
  updateSettings({ safetyCeiling: 120 });
  expect(effects.gain).toBe(1.2);
});

test('lowering the hearing limit applies at once', async () => {
  const { updateSettings, engine, effects } = await createSoundApp();
  updateSettings({ hearingProtection: true });
  engine.changeRoute(WIRED_HEADSET);
  updateSettings({ hearingLimit: 60 });
  expect(effects.gain).toBe(0.6);
});

test('switching the equalizer off bypasses bands, bass and virtualizer but not boost', async () => {
  const { setBoost, updateSettings, stores, effects } = await createSoundApp();
  const { setBandGain, setBass, setVirtualizer } = stores.equalizer.getState();
  setBoost(150);
  setBandGain(2, 9);
  setBass(80);
  setVirtualizer(80);
  updateSettings({ eqEnabled: false });
  expect(computePeakResponseDb(effects)).toBe(0);
  expect(effects.gain).toBe(1.5);
});

test('unchanged values are sent again after the engine resets on a route change', async () => {
  const { setBoost, engine, effects } = await createSoundApp();
  setBoost(150);
  engine.changeRoute(SPEAKER);
  expect(effects.gain).toBe(1.5);
});

test('an unrelated setting sends nothing to the engine', async () => {
  const { updateSettings, engine } = await createSoundApp();
  const callCount = engine.calls.length;
  updateSettings({ theme: 'oceanBlue' });
  expect(engine.calls).toHaveLength(callCount);
});
