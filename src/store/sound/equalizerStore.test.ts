import { createSoundApp } from '../../../test/helpers/createSoundApp';
import { SPEAKER, WIRED_HEADSET } from '../../../test/helpers/outputDevices';
import { getEqualizerValues } from '../../domain/sound/profile';

async function createEqualizerApp() {
  const app = await createSoundApp();
  return { ...app, ...app.stores.equalizer.getState() };
}

const getValues = ({ profiles, equalizer }) =>
  getEqualizerValues(profiles.getState().activeProfile, equalizer.getState().presets);
const getLastPreset = ({ equalizer }) => equalizer.getState().presets.at(-1);

test('moving a band copies the other values of the preset to Custom', async () => {
  const { selectPreset, setBandGain, stores } = await createEqualizerApp();
  selectPreset('rock');
  setBandGain(2, 4);
  expect(getValues(stores)).toEqual({ gainsDb: [5, 3, 4, 3, 5], bass: 0, virtualizer: 0 });
});

test.each([
  [40, 15],
  [-40, -15],
  [2.3, 2.5],
])('a band gain of %d dB is stored as %d dB', async (gainDb, expected) => {
  const { setBandGain, stores } = await createEqualizerApp();
  setBandGain(0, gainDb);
  expect(getValues(stores).gainsDb[0]).toBe(expected);
});

test('Custom values return after another preset was selected', async () => {
  const { selectPreset, setBass, stores } = await createEqualizerApp();
  setBass(60);
  selectPreset('jazz');
  selectPreset(null);
  expect(getValues(stores).bass).toBe(60);
});

test('each route keeps its own Custom values', async () => {
  const { setBass, engine, stores } = await createEqualizerApp();
  setBass(60);
  engine.changeRoute(WIRED_HEADSET);
  setBass(10);
  engine.changeRoute(SPEAKER);
  expect(getValues(stores).bass).toBe(60);
});

test('a saved preset is selected, with its trimmed name, after a restart', async () => {
  const { setVirtualizer, savePreset, restartApp } = await createEqualizerApp();
  setVirtualizer(35);
  savePreset("  Dad's 100% mix ");
  const { stores } = await restartApp();
  expect(getValues(stores)).toMatchObject({ name: "Dad's 100% mix", virtualizer: 35 });
});

test.each([
  [' ', 'empty'],
  ['night', 'duplicate'],
  ['HIP HOP', 'duplicate'],
  ['custom', 'duplicate'],
])('saving a preset as %j fails with %s', async (name, expected) => {
  const { savePreset } = await createEqualizerApp();
  savePreset('Night');
  expect(savePreset(name)).toBe(expected);
});

test('a preset can be renamed to its own name in another letter case', async () => {
  const { savePreset, renamePreset, stores, restartApp } = await createEqualizerApp();
  savePreset('night');
  renamePreset(getLastPreset(stores), 'Night');
  expect(getLastPreset((await restartApp()).stores).name).toBe('Night');
});

test('deleting a preset leaves its values as Custom in each profile that used it', async () => {
  const { setBass, savePreset, deletePreset, updateProfile, stores, restartApp } =
    await createEqualizerApp();
  setBass(70);
  savePreset('Night');
  updateProfile('wired', { eqPresetId: getLastPreset(stores).id });
  deletePreset(getLastPreset(stores));
  const expected = { eqPresetId: null, customValues: { bass: 70 } };
  const { profiles } = (await restartApp()).stores.profiles.getState();
  expect(profiles).toMatchObject({ speaker: expected, wired: expected });
});
