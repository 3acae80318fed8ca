import { act, screen } from '@testing-library/react-native';

import { SD_CARD_VOLUME_PATH } from '../../../dev/fakes/FakeMediaLibrary';
import { createAsset } from '../../../test/helpers/createAsset';
import { createTestApp } from '../../../test/helpers/createTestApp';
import {
  enterQuery,
  getQueuedTitles,
  getRowTitles,
  getTrackRows,
  moveRow,
  rescanLibrary,
  selectMenuOption,
  submitName,
} from '../../../test/helpers/libraryScreens';
import { pressControl, renderApp } from '../../../test/helpers/renderApp';

jest.useFakeTimers();

const ASSETS = [
  createAsset({ title: 'Alpha' }),
  createAsset({ title: 'Bravo' }),
  createAsset({ title: 'Charlie', path: `${SD_CARD_VOLUME_PATH}/Charlie.mp3` }),
];

/** Opens a playlist named "Gym" that holds the assets at `assetIndexes`. */
async function openPlaylist(assetIndexes = [0, 1, 2]) {
  const app = await createTestApp({ assets: ASSETS });
  const trackIds = assetIndexes.map((index) => app.trackIds[index]);
  app.stores.playlists.getState().createPlaylist('Gym', trackIds);
  await renderApp(app, 'Library');
  await pressControl('Playlists', 'tab');
  await pressControl(/^Gym/);
  return app;
}

test.each(['Play all', 'Shuffle'])('"%s" plays and opens the Player', async (buttonName) => {
  const { services } = await openPlaylist();
  await pressControl(buttonName);
  expect(services.audioEngine.status).toBe('playing');
  expect(screen.getByRole('tab', { name: 'Player' })).toBeSelected();
});

test('renaming changes the heading', async () => {
  await openPlaylist();
  await pressControl('Rename playlist');
  await submitName('Leg day');
  expect(screen.getByRole('heading', { name: 'Leg day' })).toBeOnTheScreen();
});

test.each([
  { answer: 'Cancel', expectedHeading: 'Gym' },
  { answer: 'Delete', expectedHeading: 'No playlists yet' },
])('$answer in the delete sheet leads to $expectedHeading', async ({ answer, expectedHeading }) => {
  await openPlaylist();
  await pressControl('Delete playlist');
  await pressControl(answer);
  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('a message replaces a playlist that no longer exists', async () => {
  const { stores } = await openPlaylist();
  const { deletePlaylist, playlists } = stores.playlists.getState();
  act(() => deletePlaylist(playlists[0].id));
  expect(screen.getByText('Playlist not available')).toBeOnTheScreen();
});

test('the "Move up" action swaps a row with the previous one', async () => {
  await openPlaylist();
  moveRow(2, 'moveUp');
  expect(getRowTitles()).toEqual(['Alpha', 'Charlie', 'Bravo']);
});

test('no move action leads out of the list', async () => {
  await openPlaylist([0, 1]);
  const actions = getTrackRows().map((row) => row.props.accessibilityActions);
  expect(actions).toMatchObject([[{ label: 'Move down' }], [{ label: 'Move up' }]]);
});

test('Undo restores a removed item at its index', async () => {
  await openPlaylist();
  await selectMenuOption('Bravo', 'Remove from playlist');
  expect(getRowTitles()).toEqual(['Alpha', 'Charlie']);
  await pressControl('Undo');
  expect(getRowTitles()).toEqual(['Alpha', 'Bravo', 'Charlie']);
});

test('a 5,000-item playlist renders only its first rows', async () => {
  await openPlaylist(Array(5000).fill(0));
  expect(screen.getByText('5,000 songs · 250 hr 0 min')).toBeOnTheScreen();
  expect(getTrackRows().length).toBeLessThan(30);
});

test('a track on an unmounted volume is labelled and left out of "Play all"', async () => {
  const app = await openPlaylist([2, 0]);
  app.services.mediaLibrary.isSdCardMounted = false;
  await rescanLibrary(app);
  expect(screen.getByLabelText(/^Charlie, Storage not connected/)).toBeOnTheScreen();
  await pressControl('Play all');
  expect(getQueuedTitles(app)).toEqual(['Alpha']);
});

describe('track picker', () => {
  beforeEach(async () => {
    await openPlaylist([]);
    await pressControl('Add songs');
  });

  test('cannot be confirmed without a selection', () => {
    expect(screen.getByRole('button', { name: 'Select songs to add' })).toBeDisabled();
  });

  test('adds the tracks selected across searches in selection order', async () => {
    await pressControl(/^Charlie/, 'checkbox');
    await enterQuery('alpha');
    await pressControl('Select all');
    await pressControl('Add 2 songs');
    expect(getRowTitles()).toEqual(['Charlie', 'Alpha']);
  });
});
