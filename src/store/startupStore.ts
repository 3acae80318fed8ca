import { createStore, type StoreApi } from 'zustand/vanilla';

import { createStores, type Stores } from './createStores';
import { createRepo } from '../database/repo';
import { resolveLanguage } from '../domain/language';
import { i18n } from '../i18n/i18n';
import type { Services } from '../services/services';

interface StartupState {
  result: { status: 'loading' } | { status: 'failed' } | { status: 'ready'; stores: Stores };
  retryStartup(): void;
}

export type StartupStore = StoreApi<StartupState>;

/** Opens the database and creates the stores at once, whether or not a screen is mounted. */
export function createStartupStore(services: Services): StartupStore {
  const store: StartupStore = createStore((set, get) => ({
    result: { status: 'loading' },
    retryStartup() {
      if (get().result.status !== 'failed') return;
      set({ result: { status: 'loading' } });
      void openStores();
    },
  }));

  async function openStores(): Promise<void> {
    try {
      const stores = createStores(services, createRepo(await services.openDatabase()));
      store.setState({ result: { status: 'ready', stores } });
    } catch (error) {
      console.warn('Opening the database failed:', error);
      await i18n.changeLanguage(resolveLanguage('system', services.appHost.getLanguageTags()));
      store.setState({ result: { status: 'failed' } });
    }
  }

  void openStores();
  return store;
}
