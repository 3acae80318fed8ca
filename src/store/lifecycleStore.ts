import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoreContext } from './storeContext';
import type { AppHost } from '../services/appHost';

interface LifecycleState {
  isForeground: boolean;
  interceptBack: AppHost['interceptBack'];
}

export type LifecycleStore = StoreApi<LifecycleState>;

export function createLifecycleStore({ services: { appHost } }: StoreContext): LifecycleStore {
  const store: LifecycleStore = createStore(() => ({
    isForeground: appHost.isForeground(),
    interceptBack: (handler) => appHost.interceptBack(handler),
  }));
  appHost.onForegroundChange((isForeground) => store.setState({ isForeground }));
  return store;
}

/** Calls `listener` each time the app returns to the foreground. */
export function subscribeToResume(lifecycle: LifecycleStore, listener: () => void): void {
  lifecycle.subscribe((state, previous) => {
    if (state.isForeground && !previous.isForeground) listener();
  });
}
