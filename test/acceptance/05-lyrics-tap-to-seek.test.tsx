import { screen } from '@testing-library/react-native';

import { pressControl } from '../helpers/renderApp';
import { renderLyrics } from '../helpers/renderPlayer';

jest.useFakeTimers();

test('tapping the line tagged 01:12.50 seeks to 72.5 s and highlights that line', async () => {
  const { services } = await renderLyrics('[00:00.00]First\n[01:12.50]Second\n[01:20.00]Third');

  await pressControl('Second');

  expect(services.audioEngine.positionMs).toBe(72_500);
  expect(screen.getByRole('button', { name: 'Second' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'First' })).not.toBeSelected();
});
