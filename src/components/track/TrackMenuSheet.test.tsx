import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp, type TestApp } from '../../../test/helpers/createTestApp';
import {
  getQueuedTitles,
  getTrackRows,
  selectMenuOption,
  submitName,
} from '../../../test/helpers/libraryScreens';
import { pressControl, renderApp } from '../../../test/helpers/renderApp';

jest.useFakeTimers();

/** Queues the first two tracks and creates an empty playlist named "Gym". */
async function openTab(tabName: string) {
  const app = await createTestApp();
  app.stores.queue.getState().replaceQueue(app.trackIds.slice(0, 2));
  app.stores.playlists.getState().createPlaylist('Gym');
  await renderApp(app, tabName);
  return app;
}

function getPlaylistTrackIds({ stores }: TestApp, name: string) {
  const [playlist] = stores.playlists.getState().searchPlaylists(name);
  return playlist.items.map((item) => item.trackId);
}

test.each([
  { option: 'Play next', expected: ['Afterglow', 'Northbound', 'Copper Sky'] },
  { option: 'Add to queue', expected: ['Afterglow', 'Copper Sky', 'Northbound'] },
])('$option inserts the track into the queue', async ({ option, expected }) => {
  const app = await openTab('Library');
  await selectMenuOption('Northbound', option);
  expect(getQueuedTitles(app)).toEqual(expected);
});

describe('"Add to playlist"', () => {
  let app: TestApp;
  beforeEach(async () => {
    app = await openTab('Library');
    await selectMenuOption('Northbound', 'Add to playlist');
  });

  test('adds the track to an existing playlist and confirms it', async () => {
    await pressControl(/Gym/);
    expect(getPlaylistTrackIds(app, 'Gym')).toEqual([app.trackIds[2]]);
    expect(app.toasts).toMatchObject([{ message: 'Added 1 song to “Gym”' }]);
  });

  test('creates a playlist with the track', async () => {
    await pressControl('New playlist');
    await submitName('Road trip');
    expect(getPlaylistTrackIds(app, 'Road trip')).toEqual([app.trackIds[2]]);
  });

  test('shows no confirmation after a failed write', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    app.services.databaseFile.isWriteFailing = true;
    await pressControl(/Gym/);
    warn.mockRestore();
    expect(app.toasts).toMatchObject([{ type: 'error' }]);
  });
});

test('"Go to album" on a root screen opens the album above the library', async () => {
  await openTab('Player');
  await pressControl('Queue');
  fireEvent(getTrackRows()[1], 'longPress');
  await pressControl('Go to album');
  expect(screen.getByRole('heading', { name: 'Embers' })).toBeOnTheScreen();
  await pressControl('Back');
  expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test('"Trim ringtone" opens the trimmer for the track', async () => {
  await openTab('Library');
  await selectMenuOption('Northbound', 'Trim ringtone');
  expect(screen.getByRole('heading', { name: 'Trim ringtone' })).toBeOnTheScreen();
  expect(screen.getByText('Northbound')).toBeOnTheScreen();
});

test('"Attach lyrics file" attaches the picked file to the track', async () => {
  const { services, stores, trackIds } = await openTab('Library');
  services.fileStore.writeBytes('file:///picked.lrc', new TextEncoder().encode('[00:01.00]Line'));
  services.fileStore.pickFile = async () => 'file:///picked.lrc';
  await selectMenuOption('Northbound', 'Attach lyrics file');
  expect(stores.library.getState().getTrack(trackIds[2]).lrcPath).not.toBeNull();
});
