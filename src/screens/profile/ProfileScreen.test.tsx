import { act, screen } from '@testing-library/react-native';

import { createTestApp } from '../../../test/helpers/createTestApp';
import { dragSlider, pressControl, renderApp } from '../../../test/helpers/renderApp';
import { getSliderText } from '../../../test/helpers/soundControls';

jest.useFakeTimers();

let app;

beforeEach(async () => {
  app = await createTestApp();
  await renderApp(app);
});

const getProfiles = () => app.stores.profiles.getState().profiles;

describe('the profile in use, opened from Boost', () => {
  beforeEach(async () => {
    await pressControl(/^Current output/);
    await pressControl(/Edit profile/);
  });

  test('is marked "In use"', () => {
    expect(screen.getByRole('heading', { name: 'Speaker' })).toBeOnTheScreen();
    expect(screen.getByText('In use')).toBeOnTheScreen();
  });

  test('returns to the Settings list', async () => {
    await pressControl('Back');
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('applies its default boost at once', async () => {
    await dragSlider('Default boost', -0.2);
    expect(app.services.audioEngine.effects.gain).toBe(0.6);
  });

  test('replaces its settings with an explanation when disabled', async () => {
    await pressControl(/Use this profile/, 'switch');
    expect(screen.getByText(/starts with Flat at 100% or lower/)).toBeOnTheScreen();
    expect(screen.queryByRole('slider')).toBeNull();
  });
});

describe('another profile, opened from Settings', () => {
  beforeEach(async () => {
    await pressControl('Settings', 'tab');
    await pressControl(/Wired earphones/);
  });

  test('is not marked "In use"', () => {
    expect(screen.queryByText('In use')).toBeNull();
  });

  test('stores a boost above 100% only after confirmation', async () => {
    await dragSlider('Default boost', 0.1);
    expect(getProfiles().wired.boostPercent).toBe(100);
    await pressControl('Boost');
    expect(getProfiles()).toMatchObject({
      wired: { boostPercent: 120 },
      speaker: { boostPercent: 100 },
    });
  });

  test('stops at the ceiling with a note', async () => {
    await dragSlider('Default boost', 1);
    await pressControl('Boost');
    expect(getSliderText('Default boost')).toBe('150%');
    expect(screen.getByText('Limited by safety ceiling')).toBeOnTheScreen();
  });

  test('shows the hearing limit of its own route', () => {
    act(() => app.stores.settings.getState().updateSettings({ hearingProtection: true }));
    expect(getSliderText('Default boost')).toBe('85%');
    expect(screen.getByText('Limited by hearing protection')).toBeOnTheScreen();
  });

  test('stores a preset without changing the profile in use', async () => {
    await pressControl(/Equalizer/);
    await pressControl(/Jazz/, 'radio');
    expect(getProfiles()).toMatchObject({
      wired: { eqPresetId: 'jazz' },
      speaker: { eqPresetId: 'flat' },
    });
  });
});
