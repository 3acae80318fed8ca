import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LibraryStore } from './libraryStore';
import { type LifecycleStore, subscribeToResume } from '../lifecycleStore';
import { scanLibrary, type ScanProgress } from './scanLibrary';
import type { StoreContext } from '../storeContext';
import { createTimeSlicer } from './timeSlicer';
import type { MediaPermission } from '../../services/mediaLibrary';

const SLOW_SCAN_TIMEOUT_MS = 10_000;

interface ScanState {
  /** Null until it has been read at launch. */
  permission: MediaPermission | null;
  /** A 'slow' scan is still running but has made no progress for ten seconds. */
  status: 'idle' | 'scanning' | 'slow' | 'failed';
  /** Null before a scan's first page and after its end. */
  progress: ScanProgress | null;
  /** Resolves when the system dialog closes. If access is granted, a scan has then started. */
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Starts a scan and aborts any running one. Resolves when it ends, and never rejects. */
  rescan(): Promise<void>;
}

export type ScanStore = StoreApi<ScanState>;

export function createScanStore(
  { services: { appHost, mediaLibrary } }: StoreContext,
  { lifecycle, library }: { lifecycle: LifecycleStore; library: LibraryStore },
): ScanStore {
  let scanController: AbortController | undefined;
  let slowScanTimer: ReturnType<typeof setTimeout> | undefined;
  /** The change token from the start of the latest scan, or null unless that scan completed. */
  let scannedToken: string | null = null;

  const store: ScanStore = createStore((set) => ({
    permission: null,
    status: 'idle',
    progress: null,
    async requestPermission() {
      const permission = await mediaLibrary.requestPermission().catch((error: unknown) => {
        console.warn('Requesting the audio permission failed:', error);
        return 'denied' as const;
      });
      if (permission === 'granted') void rescan();
      set({ permission });
    },
    openSystemSettings: () => appHost.openAppSettings(),
    rescan,
  }));

  function setStatus(status: ScanState['status'], progress: ScanProgress | null = null): void {
    clearTimeout(slowScanTimer);
    if (status === 'scanning') {
      slowScanTimer = setTimeout(() => store.setState({ status: 'slow' }), SLOW_SCAN_TIMEOUT_MS);
    }
    store.setState({ status, progress });
  }

  async function refreshPermission(): Promise<MediaPermission> {
    const permission = await mediaLibrary.getPermission();
    store.setState({ permission });
    return permission;
  }

  async function scanIfPermitted(signal: AbortSignal): Promise<void> {
    scannedToken = null;
    if ((await refreshPermission()) !== 'granted') return;
    const changeToken = await mediaLibrary.getChangeToken();
    const onProgress = (progress: ScanProgress): void => setStatus('scanning', progress);
    await scanLibrary({ mediaLibrary, library, timeSlicer: createTimeSlicer(signal), onProgress });
    if (!signal.aborted) scannedToken = changeToken;
  }

  async function rescan(): Promise<void> {
    scanController?.abort();
    scanController = new AbortController();
    const { signal } = scanController;
    setStatus('scanning');
    try {
      await scanIfPermitted(signal);
      if (!signal.aborted) setStatus('idle');
    } catch (error) {
      if (signal.aborted) return;
      console.warn('Scanning the media library failed:', error);
      setStatus('failed');
    }
  }

  async function rescanIfChanged(): Promise<void> {
    if ((await refreshPermission()) !== 'granted') {
      scannedToken = null;
      return;
    }
    const isChanged = (await mediaLibrary.getChangeToken()) !== scannedToken;
    if (isChanged && store.getState().status !== 'scanning') await rescan();
  }

  void rescan();
  // When the comparison fails, a scan either succeeds or reports the failure.
  subscribeToResume(lifecycle, () => void rescanIfChanged().catch(rescan));
  return store;
}
