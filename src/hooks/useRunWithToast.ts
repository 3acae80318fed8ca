import { useStores } from './useStores';
import type { Toast } from '../store/toastStore';

type RunWithToast = (applyChange: () => void, message: string, action?: Toast['action']) => void;

/** Returns a function that applies a change and confirms it, unless the change reported an error. */
export function useRunWithToast(): RunWithToast {
  const { toasts } = useStores();
  return (applyChange, message, action) => {
    const previousToast = toasts.getState().latestToast;
    applyChange();
    const { latestToast, showToast } = toasts.getState();
    if (latestToast === previousToast) showToast({ type: 'success', message, action });
  };
}
