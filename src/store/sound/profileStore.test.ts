import { createSoundApp } from '../../../test/helpers/createSoundApp';
import {
  BLUETOOTH_DEVICE,
  HEARING_AID,
  SPEAKER,
  WIRED_HEADSET,
} from '../../../test/helpers/outputDevices';

test('a route change loads its profile synchronously, in the background too', async () => {
  const { setBoost, engine, effects, services } = await createSoundApp();
  setBoost(70, 'wired');
  services.appHost.setForeground(false);
  engine.changeRoute(WIRED_HEADSET);
  expect(effects.gain).toBe(0.7);
});

test('the dial edits only the profile of the active route', async () => {
  const { setBoost, engine, effects } = await createSoundApp();
  setBoost(150);
  engine.changeRoute(WIRED_HEADSET);
  setBoost(40);
  engine.changeRoute(SPEAKER);
  expect(effects.gain).toBe(1.5);
});

test.each([
  { currentPercent: 150, expected: 1 },
  { currentPercent: 30, expected: 0.3 },
])(
  'a disabled profile loads gain $expected from $currentPercent%',
  async ({ currentPercent, expected }) => {
    const { setBoost, updateProfile, engine, effects } = await createSoundApp();
    updateProfile('wired', { enabled: false, boostPercent: 140 });
    setBoost(currentPercent);
    engine.changeRoute(WIRED_HEADSET);
    expect(effects.gain).toBe(expected);
  },
);

test('a disabled profile loads Flat', async () => {
  const { updateProfile, stores } = await createSoundApp();
  updateProfile('speaker', { enabled: false, eqPresetId: 'rock' });
  expect(stores.profiles.getState().activeProfile.eqPresetId).toBe('flat');
});

test('the dial does not overwrite a disabled profile', async () => {
  const { setBoost, updateProfile, stores } = await createSoundApp();
  updateProfile('speaker', { enabled: false, boostPercent: 80 });
  setBoost(30);
  expect(stores.profiles.getState().profiles.speaker.boostPercent).toBe(80);
});

test('an unmarked Bluetooth device counts as earbuds', async () => {
  const { engine, stores } = await createSoundApp();
  engine.changeRoute(BLUETOOTH_DEVICE);
  expect(stores.profiles.getState().activeProfile.route).toBe('earbuds');
});

test('a device marked as a speaker is recognized after a restart', async () => {
  const app = await createSoundApp();
  app.engine.changeRoute(BLUETOOTH_DEVICE);
  app.stores.profiles.getState().setBluetoothSpeaker(true);
  const { engine, stores } = await app.restartApp();
  engine.changeRoute(BLUETOOTH_DEVICE);
  expect(stores.profiles.getState().activeProfile.route).toBe('bluetooth');
});

test('a hearing aid gets no boost from the earbuds profile', async () => {
  const { setBoost, engine, effects } = await createSoundApp();
  setBoost(150, 'earbuds');
  engine.changeRoute(HEARING_AID);
  expect(effects.gain).toBe(1);
});

test('lowering the ceiling clamps the profiles of inactive routes', async () => {
  const { setBoost, updateSettings, stores } = await createSoundApp();
  setBoost(150, 'wired');
  updateSettings({ safetyCeiling: 110 });
  expect(stores.profiles.getState().profiles.wired.boostPercent).toBe(110);
});
