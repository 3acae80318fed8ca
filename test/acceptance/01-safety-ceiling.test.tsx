import { screen } from '@testing-library/react-native';

import { createTestApp } from '../helpers/createTestApp';
import { pressControl, renderApp } from '../helpers/renderApp';
import { getSliderText } from '../helpers/soundControls';

jest.useFakeTimers();

test('the 200 preset stops at the default ceiling of 150 and shows the limit note', async () => {
  const app = await createTestApp();
  await renderApp(app, 'Boost');

  await pressControl('200%');
  await pressControl('Boost');

  expect(getSliderText('Boost level')).toBe('150%');
  expect(screen.getByText('Limited by safety ceiling')).toBeOnTheScreen();
  expect(app.services.audioEngine.effects.gain).toBe(1.5);
});
