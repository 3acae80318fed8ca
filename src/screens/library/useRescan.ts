import { useTranslation } from 'react-i18next';

import { useStores } from '../../hooks/useStores';

/** Returns a function that rescans and confirms it, because a quick scan shows no progress. */
export function useRescan(): () => Promise<void> {
  const { t } = useTranslation();
  const { library, scan, toasts } = useStores();
  return async () => {
    await scan.getState().rescan();
    const { status, permission } = scan.getState();
    if (status !== 'idle' || permission !== 'granted') return;
    const count = library.getState().searchTracks('').length;
    toasts
      .getState()
      .showToast({ type: 'success', message: t('library.scan.completed', { count }) });
  };
}
