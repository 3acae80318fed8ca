import { fireEvent, screen } from '@testing-library/react-native';

import { createAsset } from '../../../test/helpers/createAsset';
import { createTestApp } from '../../../test/helpers/createTestApp';
import { getRowTitles } from '../../../test/helpers/libraryScreens';
import { advanceTime, renderApp } from '../../../test/helpers/renderApp';

jest.useFakeTimers();
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

async function pressRescan() {
  fireEvent.press(screen.getByText('Rescan'));
  await advanceTime(0);
}

/** Starts with an empty library and scans three files in pages of two. */
async function startScan(script = {}) {
  const app = await createTestApp({ assets: [] });
  await renderApp(app, 'Library');
  const assets = [createAsset(), createAsset(), createAsset()];
  Object.assign(app.services.mediaLibrary, { assets, pageSize: 2, ...script });
  await pressRescan();
  return app.services.mediaLibrary;
}

test('a scan without files shows "No audio files found"', async () => {
  await startScan({ assets: [] });
  expect(screen.getByText('No audio files found')).toBeOnTheScreen();
});

test('a manual scan confirms its track count', async () => {
  await startScan();
  expect(await screen.findByText('Scan finished: 3 songs')).toBeOnTheScreen();
});

test('the loading state is shown until the first page arrives', async () => {
  await startScan({ stallingPageIndex: 0 });
  expect(screen.getByLabelText('Looking for your music')).toBeOnTheScreen();
});

test('the progress card is absent for the first half second', async () => {
  await startScan({ stallingPageIndex: 1 });
  await advanceTime(500);
  expect(screen.queryByText('Scanning your music')).toBeNull();
});

test('progress is shown above the rows scanned so far', async () => {
  await startScan({ stallingPageIndex: 1 });
  await advanceTime(1000);
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  expect(getRowTitles()).toHaveLength(2);
});

test.each([
  { field: 'stallingPageIndex', pageIndex: 1, notice: 'The scan is taking a while' },
  { field: 'failingPageIndex', pageIndex: 1, notice: 'The scan did not finish' },
  { field: 'failingPageIndex', pageIndex: 0, notice: 'The scan did not finish' },
])('Rescan recovers from $notice at page $pageIndex', async ({ field, pageIndex, notice }) => {
  const mediaLibrary = await startScan({ [field]: pageIndex });
  await advanceTime(10_000);
  expect(screen.getByText(notice)).toBeOnTheScreen();

  mediaLibrary[field] = null;
  await pressRescan();

  expect(screen.queryByText(notice)).toBeNull();
  expect(getRowTitles()).toHaveLength(3);
});
