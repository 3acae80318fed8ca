import { setImmediate as waitForMacrotask } from 'node:timers/promises';

import { createAsset } from './createAsset';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { createRepo } from '../../src/database/repo';
import type { MediaAsset } from '../../src/domain/library/mediaAsset';
import type { TrackId } from '../../src/domain/track';
import { createStores, type Stores } from '../../src/store/createStores';
import type { Toast } from '../../src/store/toastStore';

const DEFAULT_ASSETS = [
  createAsset({ title: 'Afterglow', artist: 'Mira Vale', album: 'Slow Tide', durationMs: 180_000 }),
  createAsset({ title: 'Copper Sky', artist: 'Night Ferry', album: 'Embers', durationMs: 240_000 }),
  createAsset({ title: 'Northbound', artist: 'Polar Kite', album: 'Thaw', durationMs: 300_000 }),
];

export interface TestAppOptions {
  /** Defaults to the assets of `services.mediaLibrary` if that is given, or else to three tracks. */
  assets?: MediaAsset[];
  services?: Partial<FakeServices>;
}

export interface TestApp {
  services: FakeServices;
  stores: Stores;
  /** Every toast shown so far. */
  toasts: Toast[];
  /** The ids of the tracks after the launch scan, in asset order. */
  trackIds: TrackId[];
  /** Starts a new app on the same database file, file store and media library. */
  restartApp(): Promise<TestApp>;
}

/** Waits until no scan is running or the media library stalls, under real or fake timers. */
export async function waitForScan({ services, stores }: Pick<TestApp, 'services' | 'stores'>) {
  const isRunning = () => ['scanning', 'slow'].includes(stores.scan.getState().status);
  await waitForMacrotask();
  while (isRunning() && !services.mediaLibrary.hasStalledReads()) {
    // Jest's fake setTimeout has a clock property.
    if ('clock' in setTimeout) jest.advanceTimersByTime(0);
    await waitForMacrotask();
  }
}

/** Starts the real stores and SQL over fake services, and waits for the launch scan. */
export async function createTestApp(options: TestAppOptions = {}): Promise<TestApp> {
  const services = createFakeServices(options.services);
  const { databaseFile, fileStore, mediaLibrary } = services;
  const assets = options.assets ?? options.services?.mediaLibrary?.assets ?? DEFAULT_ASSETS;
  mediaLibrary.assets = assets.map((asset) => ({ ...asset }));

  const stores = createStores(services, createRepo(await services.openDatabase()));
  const toasts: Toast[] = [];
  const recordToast = () => {
    const { latestToast } = stores.toasts.getState();
    if (latestToast) toasts.push(latestToast);
  };
  recordToast();
  stores.toasts.subscribe(recordToast);
  await waitForScan({ services, stores });

  const tracks = stores.library.getState().getAllTracks();
  const trackIdsByPath = new Map(tracks.map((track) => [track.path, track.id]));
  return {
    services,
    stores,
    toasts,
    trackIds: assets.flatMap((asset) => trackIdsByPath.get(asset.path) ?? []),
    restartApp: () => createTestApp({ services: { databaseFile, fileStore, mediaLibrary } }),
  };
}
