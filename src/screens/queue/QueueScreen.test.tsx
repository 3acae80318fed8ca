import { screen } from '@testing-library/react-native';

import { createTestApp } from '../../../test/helpers/createTestApp';
import {
  getQueuedTitles,
  getRowTitles,
  getTrackRows,
  moveRow,
  submitName,
} from '../../../test/helpers/libraryScreens';
import { pressControl, renderApp } from '../../../test/helpers/renderApp';

jest.useFakeTimers();

/** Opens a paused queue of the default tracks at `trackIndexes`. */
async function openQueue(trackIndexes = [0, 1, 2]) {
  const app = await createTestApp();
  app.stores.queue.getState().replaceQueue(trackIndexes.map((index) => app.trackIds[index]));
  await renderApp(app, 'Player');
  await pressControl('Queue');
  return app;
}

test('a row plays its entry', async () => {
  const { services } = await openQueue();
  await pressControl(/^Northbound/);
  expect(services.audioEngine).toMatchObject({
    status: 'playing',
    source: { title: 'Northbound' },
  });
});

test('only the current entry of a repeated track is marked', async () => {
  await openQueue([0, 0]);
  const [currentRow, otherRow] = getTrackRows();
  expect(currentRow).toBeSelected();
  expect(otherRow).not.toBeSelected();
});

test('the current entry stays current when it is moved', async () => {
  await openQueue();
  moveRow(0, 'moveDown');
  expect(getRowTitles()).toEqual(['Copper Sky', 'Afterglow', 'Northbound']);
  expect(screen.getByText('Song 2 of 3')).toBeOnTheScreen();
});

test('the remove button removes its entry', async () => {
  const app = await openQueue();
  await pressControl('Remove Copper Sky from queue');
  expect(getQueuedTitles(app)).toEqual(['Afterglow', 'Northbound']);
});

test('"Save as playlist" stores the play order', async () => {
  const { stores, trackIds } = await openQueue([2, 0]);
  await pressControl('Save as playlist');
  await submitName('Tonight');
  expect(stores.playlists.getState().playlists).toMatchObject([
    { name: 'Tonight', items: [{ trackId: trackIds[2] }, { trackId: trackIds[0] }] },
  ]);
});

test('the empty state leads to the library', async () => {
  await openQueue([0]);
  await pressControl('Remove Afterglow from queue');
  await pressControl('Open library');
  expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
});
