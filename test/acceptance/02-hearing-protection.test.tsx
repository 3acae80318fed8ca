import { screen } from '@testing-library/react-native';

import { createTestApp } from '../helpers/createTestApp';
import { pressControl, renderApp } from '../helpers/renderApp';
import { dragDial, getSliderText } from '../helpers/soundControls';

jest.useFakeTimers();

test('a boost of 120 plays at a gain of 0.85 on wired headphones with protection on', async () => {
  const app = await createTestApp();
  const { audioEngine } = app.services;
  audioEngine.changeRoute({ type: 'wired', name: 'Headphones' });
  await renderApp(app, 'Boost');
  await dragDial(100, 120);
  await pressControl('Boost');
  expect(getSliderText('Boost level')).toBe('120%');
  await pressControl('Settings', 'tab');
  await pressControl(/Hearing protection/, 'switch');

  await pressControl('Library', 'tab');
  await pressControl('Play all');

  expect(audioEngine).toMatchObject({ status: 'playing', effects: { gain: 0.85 } });
  await pressControl('Boost', 'tab');
  expect(getSliderText('Boost level')).toBe('85%');
  expect(screen.getByText('Limited by hearing protection')).toBeOnTheScreen();
});
