import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type BoostLimit,
  getBoostLimit,
  getEffectivePercent,
  UNITY_PERCENT,
} from '../../domain/sound/gain';
import { type OutputDevice, type OutputRoute, resolveRoute } from '../../domain/sound/output';
import {
  indexProfiles,
  type OutputProfile,
  type OutputProfiles,
  resolveProfile,
} from '../../domain/sound/profile';
import type { SettingsStore } from '../settingsStore';
import type { StoreContext } from '../storeContext';

type ProfileChanges = Partial<Omit<OutputProfile, 'route'>>;

interface ProfileState {
  device: OutputDevice;
  bluetoothSpeakerNames: readonly string[];
  profiles: OutputProfiles;
  /** The values in effect. They are the route's stored profile unless that is disabled. */
  activeProfile: OutputProfile;
  /** Increments when `activeProfile` is loaded, as opposed to edited. */
  loadCount: number;
  getActiveLimit(): BoostLimit;
  /** Edits the values in effect, and stores them unless the route's profile is disabled. */
  updateActiveProfile(changes: ProfileChanges): void;
  /** Edits a stored profile, and loads it if its route is in use. */
  updateProfile(route: OutputRoute, changes: ProfileChanges): void;
  /** Applies `changes` to each profile, stored or active, for which `isMatch` returns true. */
  updateMatchingProfiles(
    isMatch: (profile: OutputProfile) => boolean,
    changes: ProfileChanges,
  ): void;
  /** Marks the connected Bluetooth device as a speaker or as earbuds. */
  setBluetoothSpeaker(isSpeaker: boolean): void;
}

export type ProfileStore = StoreApi<ProfileState>;

export function createProfileStore(
  { services: { audioEngine }, repo, runWrite }: StoreContext,
  { settings }: { settings: SettingsStore },
): ProfileStore {
  const initialDevice = audioEngine.getOutputDevice();
  const initialSpeakerNames = repo.sound.loadBluetoothSpeakerNames();
  const initialProfiles = indexProfiles(repo.sound.loadProfiles());
  const initialRoute = resolveRoute(initialDevice, initialSpeakerNames);

  const store: ProfileStore = createStore((set, get) => ({
    device: initialDevice,
    bluetoothSpeakerNames: initialSpeakerNames,
    profiles: initialProfiles,
    activeProfile: resolveProfile(initialProfiles[initialRoute], UNITY_PERCENT),
    loadCount: 0,
    getActiveLimit: () =>
      getBoostLimit(settings.getState(), get().activeProfile.route, get().device.type),
    updateActiveProfile(changes) {
      const activeProfile = { ...get().activeProfile, ...changes };
      set({ activeProfile });
      if (activeProfile.enabled) saveProfile(activeProfile);
    },
    updateProfile(route, changes) {
      saveProfile({ ...get().profiles[route], ...changes });
      if (route === get().activeProfile.route) loadProfile(get().device);
    },
    updateMatchingProfiles(isMatch, changes) {
      if (isMatch(get().activeProfile)) get().updateActiveProfile(changes);
      const matches = Object.values(get().profiles).filter(isMatch);
      matches.forEach((profile) => saveProfile({ ...profile, ...changes }));
    },
    setBluetoothSpeaker(isSpeaker) {
      const { device, bluetoothSpeakerNames } = get();
      if (device.type !== 'bluetooth') return;
      const otherNames = bluetoothSpeakerNames.filter((name) => name !== device.name);
      set({ bluetoothSpeakerNames: isSpeaker ? [...otherNames, device.name] : otherNames });
      loadProfile(device);
      runWrite(() => repo.sound.setBluetoothSpeaker(device.name, isSpeaker));
    },
  }));

  function saveProfile(profile: OutputProfile): void {
    store.setState(({ profiles }) => ({ profiles: { ...profiles, [profile.route]: profile } }));
    runWrite(() => repo.sound.saveProfile(profile));
  }

  function loadProfile(device: OutputDevice): void {
    const { profiles, bluetoothSpeakerNames, activeProfile, loadCount, getActiveLimit } =
      store.getState();
    const currentPercent = getEffectivePercent(activeProfile.boostPercent, getActiveLimit());
    const profile = profiles[resolveRoute(device, bluetoothSpeakerNames)];
    store.setState({
      device,
      activeProfile: resolveProfile(profile, currentPercent),
      loadCount: loadCount + 1,
    });
  }

  audioEngine.onRoute(loadProfile);
  // Storing the clamped value prevents a rise when the ceiling is raised again.
  settings.subscribe(({ safetyCeiling }) => {
    const exceedsCeiling = (profile: OutputProfile): boolean =>
      profile.boostPercent > safetyCeiling;
    store.getState().updateMatchingProfiles(exceedsCeiling, { boostPercent: safetyCeiling });
  });
  return store;
}
