import { fireEvent, screen } from '@testing-library/react-native';

import { createAsset } from '../helpers/createAsset';
import { createTestApp, type TestApp } from '../helpers/createTestApp';
import { getRowTitles, moveRow, submitName } from '../helpers/libraryScreens';
import { pressControl, renderApp } from '../helpers/renderApp';

jest.useFakeTimers();

function getItemIds({ stores }: TestApp) {
  return stores.playlists.getState().playlists[0].items.map((item) => item.id);
}

test('the order of a playlist that holds one track twice persists after a restart', async () => {
  const app = await createTestApp({ assets: [] });
  await renderApp(app, 'Library');
  app.services.mediaLibrary.assets.push(createAsset({ title: 'Redline' }));
  fireEvent.press(screen.getByText('Rescan'));
  await screen.findByText('Redline');

  await pressControl('Playlists', 'tab');
  await pressControl('New playlist');
  await submitName('Gym');
  for (let count = 0; count < 2; count++) {
    await pressControl('Add songs');
    await pressControl(/^Redline/, 'checkbox');
    await pressControl('Add 1 song');
  }
  const [firstId, secondId] = getItemIds(app);
  moveRow(0, 'moveDown');

  screen.unmount();
  const restartedApp = await app.restartApp();
  await renderApp(restartedApp, 'Library');
  await pressControl('Playlists', 'tab');
  await pressControl('Gym, 2 songs');
  expect(getRowTitles()).toEqual(['Redline', 'Redline']);
  expect(getItemIds(restartedApp)).toEqual([secondId, firstId]);
});
