import { createContext, useContext } from 'react';
import { type ExtractState, useStore } from 'zustand';

import type { Stores } from '../store/createStores';

export const StoresContext = createContext<Stores | null>(null);

/** For subscriptions outside rendering. Components that render state use the hooks below. */
export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores() requires a StoresContext provider.');
  return stores;
}

type StoreHook<Name extends keyof Stores> = <Selection>(
  selector: (state: ExtractState<Stores[Name]>) => Selection,
) => Selection;

function createStoreHook<Name extends keyof Stores>(name: Name): StoreHook<Name> {
  return function useSelection(selector) {
    return useStore(useStores()[name], selector);
  };
}

export const useArtworkStore = createStoreHook('artwork');
export const useBoostStore = createStoreHook('boost');
export const useClipPreviewStore = createStoreHook('clipPreview');
export const useClipStore = createStoreHook('clips');
export const useEqualizerStore = createStoreHook('equalizer');
export const useLibraryStore = createStoreHook('library');
export const useLifecycleStore = createStoreHook('lifecycle');
export const useLyricsStore = createStoreHook('lyrics');
export const useOtherAppsStore = createStoreHook('otherApps');
export const usePartyStore = createStoreHook('party');
export const usePlaybackStore = createStoreHook('playback');
export const usePlaylistStore = createStoreHook('playlists');
export const useProfileStore = createStoreHook('profiles');
export const useQueueStore = createStoreHook('queue');
export const useScanStore = createStoreHook('scan');
export const useSettingsStore = createStoreHook('settings');
export const useSleepTimerStore = createStoreHook('sleepTimer');
export const useSystemLevelStore = createStoreHook('systemLevels');
export const useSystemRingtoneStore = createStoreHook('systemRingtone');
export const useToastStore = createStoreHook('toasts');
export const useWaveformStore = createStoreHook('waveform');
