import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createAsset } from '../../../test/helpers/createAsset';
import { createTestApp, waitForScan } from '../../../test/helpers/createTestApp';

const getScanState = (app) => app.stores.scan.getState();
const countListedTracks = (app) => app.stores.library.getState().searchTracks('').length;

/** Launches with three assets on three pages, and `script` assigned to the media library. */
function launchApp(script = {}) {
  const { fileStore, mediaLibrary } = createFakeServices();
  const assets = [createAsset(), createAsset(), createAsset()];
  Object.assign(mediaLibrary, { assets, pageSize: 1, ...script });
  return createTestApp({ services: { fileStore, mediaLibrary } });
}

async function leaveAndResume(app) {
  app.services.appHost.setForeground(false);
  app.services.appHost.setForeground(true);
  await waitForScan(app);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

describe('permission', () => {
  test('is not requested at launch', async () => {
    const app = await launchApp({ permission: 'undetermined' });
    expect(getScanState(app)).toMatchObject({ permission: 'undetermined', status: 'idle' });
  });

  test('a granted request resolves while its scan is still running', async () => {
    const app = await launchApp({ permission: 'undetermined', stallingPageIndex: 0 });
    await getScanState(app).requestPermission();
    expect(getScanState(app)).toMatchObject({ permission: 'granted', status: 'scanning' });
  });

  test('a denied request starts no scan', async () => {
    const app = await launchApp({ permission: 'undetermined', permissionAnswer: 'denied' });
    await getScanState(app).requestPermission();
    expect(getScanState(app)).toMatchObject({ permission: 'denied', status: 'idle' });
  });

  test('returning from system settings with access granted starts a scan', async () => {
    const app = await launchApp({ permission: 'denied' });
    app.services.mediaLibrary.permission = 'granted';
    await leaveAndResume(app);
    expect(countListedTracks(app)).toBe(3);
  });
});

describe('progress', () => {
  test('the first page is listed while later pages are pending', async () => {
    const app = await launchApp({ stallingPageIndex: 1 });
    expect(countListedTracks(app)).toBe(1);
    expect(getScanState(app).progress).toEqual({ scannedCount: 1, totalCount: 3 });
  });

  test('stored tracks are listed before the launch scan has read a page', async () => {
    const app = await launchApp();
    app.services.mediaLibrary.stallingPageIndex = 0;
    expect(countListedTracks(await app.restartApp())).toBe(3);
  });

  test('a library of several batches and pages is imported completely', async () => {
    const app = await createTestApp({ assets: [] });
    app.services.mediaLibrary.assets = Array.from({ length: 2500 }, () => createAsset());
    await getScanState(app).rescan();
    expect(countListedTracks(app)).toBe(2500);
  });

  test('a scan is slow after ten seconds without progress', async () => {
    const app = await launchApp({ stallingPageIndex: 1 });
    jest.advanceTimersByTime(10_000);
    expect(getScanState(app).status).toBe('slow');
  });

  test('a completed scan does not become slow', async () => {
    const app = await launchApp();
    jest.advanceTimersByTime(10_000);
    expect(getScanState(app)).toMatchObject({ status: 'idle', progress: null });
  });

  test('rescan does not wait for a stalled scan', async () => {
    const app = await launchApp({ stallingPageIndex: 1 });
    app.services.mediaLibrary.stallingPageIndex = null;
    await getScanState(app).rescan();
    expect(countListedTracks(app)).toBe(3);
  });
});

describe('failure', () => {
  test('a failed scan keeps the pages that it has read', async () => {
    const app = await launchApp({ failingPageIndex: 2 });
    expect(getScanState(app).status).toBe('failed');
    expect(countListedTracks(app)).toBe(2);
  });

  test('a failed write fails the scan with one toast and lists no unstored track', async () => {
    const app = await launchApp();
    app.services.mediaLibrary.assets.push(createAsset(), createAsset());
    app.services.databaseFile.isWriteFailing = true;
    await getScanState(app).rescan();
    expect(getScanState(app).status).toBe('failed');
    expect(app.toasts).toMatchObject([{ type: 'error' }]);
    expect(countListedTracks(app)).toBe(3);
  });
});

describe('writes', () => {
  const countChangedRows = ({ services }) =>
    services.databaseFile.client.exec('select total_changes()')[0].values[0][0];

  test('an unchanged library is not written at the next launch', async () => {
    const titles = ['"Quoted" \\ 🎸', 'Nul\u0000', '007', '{"a":1}', null];
    const app = await launchApp({ assets: titles.map((title) => createAsset({ title })) });
    const initialCount = countChangedRows(app);
    expect(countChangedRows(await app.restartApp())).toBe(initialCount);
  });

  test('one changed file writes one row', async () => {
    const app = await launchApp();
    const initialCount = countChangedRows(app);
    app.services.mediaLibrary.assets[1].title = 'Retagged';
    await getScanState(app).rescan();
    expect(countChangedRows(app)).toBe(initialCount + 1);
  });
});

describe('resuming the app', () => {
  test('adds a new file', async () => {
    const app = await launchApp();
    app.services.mediaLibrary.assets.push(createAsset());
    await leaveAndResume(app);
    expect(countListedTracks(app)).toBe(4);
  });

  test('starts no scan when no file has changed', async () => {
    const app = await launchApp();
    await leaveAndResume(app);
    expect(app.services.mediaLibrary.scanCount).toBe(1);
  });

  test('retries a failed scan', async () => {
    const app = await launchApp({ failingPageIndex: 0 });
    app.services.mediaLibrary.failingPageIndex = null;
    await leaveAndResume(app);
    expect(countListedTracks(app)).toBe(3);
  });
});
