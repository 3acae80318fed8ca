import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoreContext } from './storeContext';

export type LifecycleStore = StoreApi<{ isForeground: boolean }>;

export function createLifecycleStore({ services: { appHost } }: StoreContext): LifecycleStore {
  const store = createStore(() => ({ isForeground: appHost.isForeground() }));
  appHost.onForegroundChange((isForeground) => store.setState({ isForeground }));
  return store;
}

/** Calls `listener` each time the app returns to the foreground. */
export function subscribeToResume(lifecycle: LifecycleStore, listener: () => void): void {
  lifecycle.subscribe((state, previous) => {
    if (state.isForeground && !previous.isForeground) listener();
  });
}
