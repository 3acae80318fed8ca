import { createSoundApp } from '../../../test/helpers/createSoundApp';

jest.useFakeTimers();

async function createBoostingApp() {
  const app = await createSoundApp();
  app.setBoost(150);
  await app.stores.otherApps.getState().setEnabled(true);
  return { ...app, ...app.stores.playback.getState() };
}

test('switching it on ramps the global effect to the current settings over 2 s', async () => {
  const { globalEffect } = await createBoostingApp();
  expect(globalEffect).toMatchObject({ parameters: { gain: 1.5 }, rampMs: 2000 });
});

test('the global effect follows the dial', async () => {
  const { globalEffect, setBoost } = await createBoostingApp();
  setBoost(120);
  expect(globalEffect.parameters.gain).toBe(1.2);
});

test('the global effect is neutral before the engine starts', async () => {
  const { globalEffect, engine, playTracks, trackIds } = await createBoostingApp();
  const playSpy = jest.spyOn(engine, 'play').mockImplementation(() => globalEffect.parameters);
  playTracks(trackIds);
  expect(playSpy).toHaveReturnedWith(null);
});

test('the global effect stays neutral through a call', async () => {
  const { globalEffect, engine, playTracks, trackIds } = await createBoostingApp();
  playTracks(trackIds);
  engine.setInterrupted(true);
  await jest.advanceTimersByTimeAsync(5000);
  expect(globalEffect.parameters).toBeNull();
});

test('the global effect is neutral while a clip preview holds the engine', async () => {
  const { globalEffect, suspendPlayback } = await createBoostingApp();
  suspendPlayback();
  expect(globalEffect.parameters).toBeNull();
});

test('the global effect ramps back after a pause', async () => {
  const { globalEffect, playTracks, pause, trackIds } = await createBoostingApp();
  playTracks(trackIds);
  await jest.advanceTimersByTimeAsync(5000);
  await pause();
  expect(globalEffect).toMatchObject({ parameters: { gain: 1.5 }, rampMs: 2000 });
});

test('a refusal is reported and switches the setting off', async () => {
  const { globalEffect, stores } = await createSoundApp();
  globalEffect.isSupported = false;
  await stores.otherApps.getState().setEnabled(true);
  expect(stores.otherApps.getState().status).toBe('refused');
  expect(stores.settings.getState().boostOtherApps).toBe(false);
});

test("the notification's Stop action switches the setting off", async () => {
  const { globalEffect, stores } = await createBoostingApp();
  globalEffect.stopEvent.emit('stopAction');
  expect(stores.settings.getState().boostOtherApps).toBe(false);
});

test('switching it off while it starts leaves it stopped', async () => {
  const { globalEffect, stores } = await createSoundApp();
  const { setEnabled } = stores.otherApps.getState();
  await Promise.all([setEnabled(true), setEnabled(false)]);
  expect(globalEffect).toMatchObject({ notification: null, parameters: null });
});

test('it starts again after a restart', async () => {
  const { stores } = await (await createBoostingApp()).restartApp();
  expect(stores.otherApps.getState().status).toBe('on');
});

test('the notification follows the language', async () => {
  const { globalEffect, updateSettings } = await createBoostingApp();
  updateSettings({ language: 'es' });
  expect(globalEffect.notification.stopLabel).toBe('Detener');
});
