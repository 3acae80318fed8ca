import type { Toast, ToastStore } from './toastStore';
import type { Repo } from '../database/repo';
import { i18n } from '../i18n/i18n';
import type { Services } from '../services/services';

interface WriteOptions {
  /** Suppresses the toast. */
  isSilent?: boolean;
}

/** The dependencies that every store receives. */
export interface StoreContext {
  services: Services;
  repo: Repo;
  showToast(toast: Toast): void;
  /** Runs `write`. If it throws, shows a toast and returns false; in-memory state is unaffected. */
  runWrite(write: () => void, options?: WriteOptions): boolean;
}

export function createStoreContext(
  services: Services,
  repo: Repo,
  toasts: ToastStore,
): StoreContext {
  const { showToast } = toasts.getState();

  function runWrite(write: () => void, { isSilent = false }: WriteOptions = {}): boolean {
    try {
      write();
      return true;
    } catch (error) {
      console.warn('Write failed:', error);
      if (!isSilent) showToast({ type: 'error', message: i18n.t('common.saveFailed') });
      return false;
    }
  }

  return { services, repo, showToast, runWrite };
}
