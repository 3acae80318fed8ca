import { screen } from '@testing-library/react-native';

import { createTestApp } from '../helpers/createTestApp';
import { openTrimmer } from '../helpers/openTrimmer';
import { dragSlider } from '../helpers/renderApp';

jest.useFakeTimers();

const VIEWPORT_SECONDS = 60;

describe('a 50-second range in the trimmer', () => {
  beforeEach(async () => {
    await openTrimmer(await createTestApp());
    await dragSlider('Clip end', 20 / VIEWPORT_SECONDS);
  });

  test('disables Save with "Clip must be 1–40 s"', () => {
    expect(screen.getByLabelText('Clip length: 50.0 s')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText('Clip must be 1–40 s')).toBeOnTheScreen();
  });

  test('enables Save again when it is shortened to 40 seconds', async () => {
    await dragSlider('Clip start', 10 / VIEWPORT_SECONDS);
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
    expect(screen.queryByText('Clip must be 1–40 s')).toBeNull();
  });
});
