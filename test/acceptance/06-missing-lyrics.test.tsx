import { screen } from '@testing-library/react-native';

import { pressControl } from '../helpers/renderApp';
import { renderPlayer } from '../helpers/renderPlayer';

jest.useFakeTimers();

test('a track without lyrics shows "No lyrics" and an "Attach .lrc" button', async () => {
  await renderPlayer();

  await pressControl('Lyrics');

  expect(screen.getByText('No lyrics')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Attach .lrc' })).toBeEnabled();
});
