import { createSoundApp } from '../../../test/helpers/createSoundApp';
import { BLUETOOTH_DEVICE, WIRED_HEADSET } from '../../../test/helpers/outputDevices';

const getLevels = ({ systemLevels }) => systemLevels.getState().levels;

test.each([
  [99, 7],
  [0, 1],
])('an alarm index of %i is clamped to the device range as %i', async (index, expected) => {
  const { stores } = await createSoundApp();
  stores.systemLevels.getState().setLevel('alarm', index);
  expect(getLevels(stores).alarm.index).toBe(expected);
});

test('the levels follow the hardware keys', async () => {
  const { stores, services } = await createSoundApp();
  services.systemAudio.changeLevel('media', 4);
  expect(getLevels(stores).media.index).toBe(4);
});

test('a change that Do Not Disturb refuses shows a toast', async () => {
  const { stores, services, toasts } = await createSoundApp();
  services.systemAudio.isDoNotDisturbOn = true;
  stores.systemLevels.getState().setLevel('ringtone', 7);
  expect(toasts[0].message).toContain('Do Not Disturb');
});

test.each([
  { hearingProtection: true, expected: 12 },
  { hearingProtection: false, expected: 15 },
])(
  'connecting earphones with protection $hearingProtection leaves media at $expected of 15',
  async ({ hearingProtection, expected }) => {
    const { stores, updateSettings, engine } = await createSoundApp();
    updateSettings({ hearingProtection });
    engine.changeRoute(WIRED_HEADSET);
    expect(getLevels(stores).media.index).toBe(expected);
  },
);

test('the media level is lowered only once per connection', async () => {
  const { stores, services, updateSettings, engine } = await createSoundApp();
  updateSettings({ hearingProtection: true });
  engine.changeRoute(WIRED_HEADSET);
  services.systemAudio.changeLevel('media', 15);
  engine.changeRoute({ ...WIRED_HEADSET });
  expect(getLevels(stores).media.index).toBe(15);
});

test('marking a Bluetooth speaker as earbuds lowers the media level to the limit', async () => {
  const { stores, updateSettings, engine } = await createSoundApp();
  const { setBluetoothSpeaker } = stores.profiles.getState();
  engine.changeRoute(BLUETOOTH_DEVICE);
  setBluetoothSpeaker(true);
  updateSettings({ hearingProtection: true });
  setBluetoothSpeaker(false);
  expect(getLevels(stores).media.index).toBe(12);
});
