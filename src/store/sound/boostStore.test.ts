import { createSoundApp } from '../../../test/helpers/createSoundApp';
import { WIRED_HEADSET } from '../../../test/helpers/outputDevices';

test('the gain stays at its previous value until a rise above 100% is confirmed', async () => {
  const { requestBoost, confirmBoost, effects } = await createSoundApp();
  requestBoost(60);
  requestBoost(140);
  expect(effects.gain).toBe(0.6);
  confirmBoost();
  expect(effects.gain).toBe(1.4);
});

test('a second rise in the same run needs no confirmation', async () => {
  const { setBoost, requestBoost, effects } = await createSoundApp();
  setBoost(110);
  requestBoost(150);
  expect(effects.gain).toBe(1.5);
});

test('a cancelled request does not count as a confirmation', async () => {
  const { requestBoost, cancelBoost, confirmBoost, effects } = await createSoundApp();
  requestBoost(150);
  cancelBoost();
  confirmBoost();
  requestBoost(150);
  expect(effects.gain).toBe(1);
});

test('a restart requires a new confirmation', async () => {
  const app = await createSoundApp();
  app.setBoost(110);
  const { requestBoost, effects } = await app.restartApp();
  requestBoost(150);
  expect(effects.gain).toBe(1.1);
});

test('a route change discards the pending request', async () => {
  const { requestBoost, confirmBoost, engine, effects } = await createSoundApp();
  requestBoost(150);
  engine.changeRoute(WIRED_HEADSET);
  confirmBoost();
  expect(effects.gain).toBe(1);
});

test('raising the ceiling does not raise a clamped level', async () => {
  const { setBoost, updateSettings, effects } = await createSoundApp();
  setBoost(200);
  updateSettings({ safetyCeiling: 200 });
  expect(effects.gain).toBe(1.5);
});

test('a request for an inactive route leaves the gain unchanged', async () => {
  const { setBoost, effects } = await createSoundApp();
  setBoost(150, 'wired');
  expect(effects.gain).toBe(1);
});
