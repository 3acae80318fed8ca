import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '../../../test/helpers/createTestApp';
import { dragSlider, pressControl, renderApp } from '../../../test/helpers/renderApp';
import { adjustSlider, getSliderText } from '../../../test/helpers/soundControls';

jest.useFakeTimers();

let app;
let audioEngine;

beforeEach(async () => {
  app = await createTestApp();
  audioEngine = app.services.audioEngine;
  await renderApp(app, 'Equalizer');
});

const getHeading = (name) => screen.getByRole('heading', { name });

async function submitName(name) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressControl('Save');
}

async function savePreset(name) {
  await pressControl('Save as my preset');
  await submitName(name);
}

test('a screen-reader step moves a band by 0.5 dB', async () => {
  await adjustSlider('3.6 kHz', 'decrement');
  expect(getSliderText('3.6 kHz')).toBe('−0.5 dB');
});

test('the bass and virtualizer sliders set the engine', async () => {
  await dragSlider('Bass', 0.5);
  await dragSlider('3D virtualizer', 0.25);
  expect(audioEngine.effects).toMatchObject({ bass: { gainDb: 6 }, virtualizer: 0.25 });
});

test('Reset selects Flat', async () => {
  await pressControl('Rock');
  await pressControl('Reset');
  expect(getHeading('Flat')).toBeOnTheScreen();
});

test('Custom in the picker restores the values from before a preset was selected', async () => {
  await dragSlider('60 Hz', 0.2);
  await pressControl('Pop');
  await pressControl('Choose a preset');
  await pressControl(/^Custom/, 'radio');
  expect(getSliderText('60 Hz')).toBe('+6.0 dB');
});

test('the card names the profile of the current output', () => {
  act(() => audioEngine.changeRoute({ type: 'wired', name: 'Headphones' }));
  expect(screen.getByText('Wired earphones profile')).toBeOnTheScreen();
});

test('the card states that a disabled profile does not save changes', () => {
  act(() => app.stores.profiles.getState().updateProfile('speaker', { enabled: false }));
  expect(screen.getByText(/changes are not saved/)).toBeOnTheScreen();
});

test('the spectrum is not observed in the background', async () => {
  const layout = { width: 300, height: 240 };
  fireEvent(screen.getByTestId('band-plot'), 'layout', { nativeEvent: { layout } });
  await act(async () => app.stores.playback.getState().playTracks(app.trackIds));
  expect(audioEngine.events.spectrum.getListenerCount()).toBe(1);
  act(() => app.services.appHost.setForeground(false));
  expect(audioEngine.events.spectrum.getListenerCount()).toBe(0);
});

describe('switching off', () => {
  beforeEach(async () => {
    await pressControl('Rock');
    await pressControl('Equalizer', 'switch');
  });

  test('bypasses the bands', () => {
    expect(audioEngine.effects.bands.map(({ gainDb }) => gainDb)).toEqual([0, 0, 0, 0, 0]);
  });

  test('disables every slider', () => {
    expect(screen.getAllByRole('slider', { disabled: true })).toHaveLength(7);
  });

  test('is undone by "Turn on"', async () => {
    await pressControl('Turn on');
    expect(getHeading('Rock')).toBeOnTheScreen();
  });
});

test.each([
  { name: '  ', error: 'Enter a name' },
  { name: 'rock', error: 'This name is already in use' },
])('saving a preset as "$name" shows "$error"', async ({ name, error }) => {
  await savePreset(name);
  expect(screen.getByRole('alert')).toHaveTextContent(error);
});

describe('a saved preset', () => {
  beforeEach(async () => {
    await dragSlider('60 Hz', 0.2);
    await savePreset('Car');
    await pressControl('Choose a preset');
  });

  test('is selected in the picker, beside Custom and the ten built-in presets', () => {
    expect(screen.getByRole('radio', { name: /Car/ })).toBeChecked();
    expect(screen.getAllByRole('radio')).toHaveLength(12);
  });

  test('can be renamed', async () => {
    await pressControl('Rename Car');
    await submitName('Truck');
    expect(screen.getByRole('radio', { name: /Truck/ })).toBeChecked();
  });

  test('is kept when its deletion is cancelled', async () => {
    await pressControl('Delete Car');
    await pressControl('Cancel');
    expect(screen.getByRole('radio', { name: /Car/ })).toBeOnTheScreen();
  });

  test('leaves its values as Custom when deleted', async () => {
    await pressControl('Delete Car');
    await pressControl('Delete');
    await pressControl('Close');
    expect(getHeading('Custom')).toBeOnTheScreen();
    expect(getSliderText('60 Hz')).toBe('+6.0 dB');
  });
});
