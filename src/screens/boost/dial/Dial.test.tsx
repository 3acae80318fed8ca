import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { createTestApp } from '../../../../test/helpers/createTestApp';
import { advanceTime, pressControl, renderApp } from '../../../../test/helpers/renderApp';
import { adjustSlider, dragDial, getSliderText } from '../../../../test/helpers/soundControls';

jest.useFakeTimers();

let app;

beforeEach(async () => {
  app = await createTestApp();
  await renderApp(app);
});

const getEngineGain = () => app.services.audioEngine.effects.gain;

test('a drag sets the gain and shows it in decibels', async () => {
  await dragDial(100, 80, 60, 50);
  expect(getEngineGain()).toBe(0.5);
  expect(screen.getByText('−6.0 dB')).toBeOnTheScreen();
});

test('0% reads "Muted"', async () => {
  await dragDial(100, 80, 60, 40, 20, 0);
  expect(screen.getByText('Muted')).toBeOnTheScreen();
});

test('a screen-reader step moves the level by 5%', async () => {
  await adjustSlider('Boost level', 'decrement');
  expect(getSliderText('Boost level')).toBe('95%');
});

test('a route change during a drag keeps the level of the new route', async () => {
  const unsubscribe = app.stores.boost.subscribe(() => {
    unsubscribe();
    app.services.audioEngine.changeRoute({ type: 'wired', name: 'Headphones' });
  });
  await dragDial(100, 90, 80);
  expect(getEngineGain()).toBe(1);
});

describe('an unconfirmed drag past 100%', () => {
  beforeEach(() => dragDial(100, 90, 110, 130, 110, 90, 70));

  test('holds the level at 100% behind the confirm sheet', () => {
    expect(screen.getByText('Go above 100%?')).toBeOnTheScreen();
    expect(getEngineGain()).toBe(1);
  });

  test('applies the level that opened the sheet when confirmed', async () => {
    await pressControl('Boost');
    expect(getEngineGain()).toBe(1.1);
  });

  test('does not block the next drag', async () => {
    await pressControl('Stay at 100%');
    await dragDial(100, 80);
    expect(getEngineGain()).toBe(0.8);
  });
});

describe('the output meter', () => {
  beforeEach(() => act(async () => app.stores.playback.getState().playTracks(app.trackIds)));

  test('lights segments for the level of a spectrum frame', async () => {
    app.services.audioEngine.events.spectrum.emit({ bands: [], level: 0.75 });
    await advanceTime(100);
    const opacities = screen
      .getAllByTestId('meter-segment')
      .map((segment) => getAnimatedStyle(segment).opacity);
    expect(opacities.join('')).toBe('11111111000000');
  });

  test.each([
    { cause: 'playback pauses', name: 'Pause', role: 'button' },
    { cause: 'another tab opens', name: 'Settings', role: 'tab' },
  ])('stops observing the spectrum when $cause', async ({ name, role }) => {
    const { getListenerCount } = app.services.audioEngine.events.spectrum;
    expect(getListenerCount()).toBe(1);
    await pressControl(name, role);
    expect(getListenerCount()).toBe(0);
  });
});
