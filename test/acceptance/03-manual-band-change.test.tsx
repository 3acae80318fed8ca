import { screen } from '@testing-library/react-native';

import { createTestApp } from '../helpers/createTestApp';
import { dragSlider, pressControl, renderApp } from '../helpers/renderApp';
import { getSliderText } from '../helpers/soundControls';

jest.useFakeTimers();

test('moving band 3 of Rock to +4 dB selects Custom and shows +4.0', async () => {
  await renderApp(await createTestApp(), 'Equalizer');
  await pressControl('Rock');
  expect(getSliderText('910 Hz')).toBe('−1.0 dB');

  await dragSlider('910 Hz', 5 / 30);

  expect(screen.getByRole('heading', { name: 'Custom' })).toBeOnTheScreen();
  expect(getSliderText('910 Hz')).toBe('+4.0 dB');
  expect(screen.getByText('+4.0', { includeHiddenElements: true })).toBeOnTheScreen();
});
