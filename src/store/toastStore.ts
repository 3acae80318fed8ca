import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  type: 'success' | 'error';
  message: string;
  action?: { label: string; onPress(): void };
}

interface ToastState {
  latestToast: Toast | null;
  showToast(toast: Toast): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore((set) => ({
    latestToast: null,
    showToast: (latestToast) => set({ latestToast }),
  }));
}
