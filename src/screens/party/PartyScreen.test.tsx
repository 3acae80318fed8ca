import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advanceTime, dragSlider, pressControl } from '../../../test/helpers/renderApp';
import { measureFlashRateHz, renderParty, startStrobe } from '../../../test/helpers/renderParty';
import { SPECTRUM_BAND_COUNT } from '../../domain/sound/spectrum';

jest.useFakeTimers();

function getStyle(testId) {
  return getAnimatedStyle(screen.getByTestId(testId));
}

function getPaletteLabels() {
  return screen
    .getAllByRole('button', { name: /^Change color: / })
    .map(({ props }) => props.accessibilityLabel.replace('Change color: ', ''));
}

describe('the strobe', () => {
  test('does not flash while the warning is shown', async () => {
    await renderParty();
    await pressControl(/^Strobe/, 'switch');
    expect(screen.getByText('Photosensitivity warning')).toBeOnTheScreen();
    expect(await measureFlashRateHz()).toBe(0);
  });

  test('starts at 10 Hz only after the second confirmation', async () => {
    await renderParty();
    await dragSlider('Rate', 1);
    await startStrobe();
    expect(await measureFlashRateHz()).toBe(0);
    await pressControl('Use 10 Hz');
    expect(await measureFlashRateHz()).toBe(10);
  });

  test('keeps its rate while a rise past 3 Hz awaits confirmation', async () => {
    await renderParty();
    await startStrobe();
    await dragSlider('Rate', 1);
    expect(await measureFlashRateHz()).toBe(2);
  });

  test('returns the slider to the running rate when a rise is declined', async () => {
    await renderParty();
    await startStrobe();
    await dragSlider('Rate', 1);
    await pressControl('Stay at 2 Hz');
    expect(screen.getByRole('slider', { name: 'Rate' })).toHaveAccessibilityValue({ text: '2 Hz' });
  });

  test('flashes at the selected intensity', async () => {
    await renderParty();
    await dragSlider('Intensity', -1);
    await startStrobe();
    expect(getStyle('strobe-flash').opacity).toBe(0.1);
  });

  test('stops on a tap while the controls are hidden, which also shows them', async () => {
    await renderParty();
    await startStrobe();
    await pressControl('Hide controls');
    expect(screen.queryByRole('switch')).toBeNull();
    await pressControl('Tap anywhere to stop the strobe');
    expect(screen.getByRole('switch', { name: /^Strobe/ })).not.toBeChecked();
  });
});

describe('the edge glow', () => {
  async function measureBassResponse({ services }) {
    const initialOpacity = getStyle('glow-dimmer').opacity;
    services.audioEngine.events.spectrum.emit({
      bands: Array(SPECTRUM_BAND_COUNT).fill(1),
      level: 1,
    });
    await advanceTime(200);
    return initialOpacity - getStyle('glow-dimmer').opacity;
  }

  test('drifts while nothing plays', async () => {
    await renderParty();
    const initialTransform = getStyle('glow-wheel').transform;
    await advanceTime(200);
    expect(getStyle('glow-wheel').transform).not.toEqual(initialTransform);
  });

  test('brightens with the bass', async () => {
    const app = await renderParty({ isPlaying: true });
    expect(await measureBassResponse(app)).toBeGreaterThan(0.3);
  });

  test('adds no pulses to a running strobe', async () => {
    const app = await renderParty({ isPlaying: true });
    await startStrobe();
    expect(await measureBassResponse(app)).toBe(0);
  });
});

describe('the palette editor', () => {
  test('adds a color', async () => {
    await renderParty();
    await pressControl('Add color');
    await pressControl('Lime', 'radio');
    expect(getPaletteLabels()).toEqual(['Cyan', 'Purple', 'Pink', 'Gold', 'Lime']);
  });

  test('changes a color at its index', async () => {
    await renderParty();
    await pressControl('Change color: Purple');
    await pressControl('White', 'radio');
    expect(getPaletteLabels()).toEqual(['Cyan', 'White', 'Pink', 'Gold']);
  });

  test('removes colors until two remain', async () => {
    await renderParty();
    for (const name of ['Cyan', 'Pink']) {
      await pressControl(`Change color: ${name}`);
      await pressControl('Remove color');
    }
    await pressControl('Change color: Gold');
    expect(screen.getByRole('button', { name: 'Remove color' })).toBeDisabled();
  });

  test('closes when a shake opens the warning', async () => {
    const { services } = await renderParty();
    await pressControl(/^Shake to toggle/, 'switch');
    await pressControl('Add color');
    act(() => services.accelerometer.emitShake());
    expect(screen.getByText('Photosensitivity warning')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

test('Next shows the next track', async () => {
  await renderParty({ isPlaying: true });
  await pressControl('Next');
  expect(screen.getByText('Copper Sky')).toBeOnTheScreen();
});

test('"Choose a song" closes party mode and opens the library', async () => {
  const { services } = await renderParty();
  await pressControl('Choose a song');
  expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
  expect(services.display.isKeptAwake).toBe(false);
});
