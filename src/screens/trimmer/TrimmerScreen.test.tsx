import { fireEvent, screen } from '@testing-library/react-native';

import { createAsset } from '../../../test/helpers/createAsset';
import { createTestApp } from '../../../test/helpers/createTestApp';
import { openTrimmer } from '../../../test/helpers/openTrimmer';
import { advanceTime, dragSlider, pressControl } from '../../../test/helpers/renderApp';

jest.useFakeTimers();

const CLIP_URI = 'file:///documents/ringtones/Afterglow.wav';

let app;

function getSlider(name) {
  return screen.getByRole('slider', { name });
}

async function pressSave() {
  await pressControl('Save');
  await advanceTime(500);
}

describe('with a three-minute track', () => {
  beforeEach(async () => {
    app = await createTestApp();
    await openTrimmer(app);
  });

  test('a stepper moves its edge by 0.1 s', async () => {
    await pressControl('End earlier');
    expect(getSlider('Clip end')).toHaveAccessibilityValue({ text: '0:29.9' });
  });

  test('a held stepper repeats until it is released', async () => {
    const button = screen.getByRole('button', { name: 'Start later' });
    fireEvent(button, 'longPress');
    for (let step = 0; step < 3; step++) await advanceTime(50);
    fireEvent(button, 'pressOut');
    await advanceTime(500);
    expect(getSlider('Clip start')).toHaveAccessibilityValue({ text: '0:00.3' });
  });

  test('a screen reader moves a handle by one second', () => {
    const nativeEvent = { actionName: 'increment' };
    fireEvent(getSlider('Clip start'), 'accessibilityAction', { nativeEvent });
    expect(getSlider('Clip start')).toHaveAccessibilityValue({ text: '0:01.0' });
  });

  test('dragging the overview moves both edges', async () => {
    await dragSlider('Clip position', 0.5);
    expect(getSlider('Clip position')).toHaveAccessibilityValue({ text: '1:30 to 2:00' });
  });

  test('a preview shows the playhead', async () => {
    await pressControl('Preview');
    expect(screen.getByTestId('playhead')).toBeOnTheScreen();
  });

  test.each(['Stop', 'End later', 'Back'])('"%s" ends the preview', async (buttonName) => {
    await pressControl('Preview');
    await pressControl(buttonName);
    expect(app.services.audioEngine.status).toBe('paused');
  });

  test('leaving cancels decoding', async () => {
    await pressControl('Back');
    const { peakRequests } = app.services.ringtoneService;
    expect(peakRequests.map(({ signal }) => signal.aborted)).toEqual([true, true]);
  });

  test('the fade-in switch applies to the saved clip', async () => {
    await pressControl(/Fade in/, 'switch');
    await pressSave();
    expect(app.stores.clips.getState().clips).toMatchObject([{ fadeIn: true }]);
  });

  test('Save shows its progress', async () => {
    await pressControl('Save');
    await advanceTime(200);
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  });

  test('a saved clip can be shared', async () => {
    await pressSave();
    await pressControl('Share');
    expect(app.services.ringtoneService.sharedUris).toEqual([CLIP_URI]);
  });

  test('a saved clip becomes the ringtone after the permission screen', async () => {
    await pressSave();
    await pressControl('Set as ringtone');
    await pressControl('Open settings');
    await advanceTime(500);
    expect(app.services.ringtoneService.ringtoneUri).toBe(CLIP_URI);
  });

  test('a save that failed on full storage can be retried', async () => {
    app.services.fileStore.isStorageFull = true;
    await pressSave();
    expect(screen.getByText('Storage is full')).toBeOnTheScreen();
    app.services.fileStore.isStorageFull = false;
    await pressControl('Retry');
    await advanceTime(500);
    expect(screen.getByText('Clip saved')).toBeOnTheScreen();
  });

  test('a save that fails after leaving shows a toast', async () => {
    app.services.fileStore.isStorageFull = true;
    await pressControl('Save');
    await pressControl('Back');
    await advanceTime(500);
    expect(app.toasts.at(-1).message).toMatch(/^The clip was not saved/);
  });
});

test.each([
  { durationMs: 999, undecodableFromMs: Infinity, expected: 'This song is too short' },
  { durationMs: 0, undecodableFromMs: Infinity, expected: 'Could not read this song' },
  { durationMs: 9000, undecodableFromMs: 0, expected: 'Could not read this song' },
])('an unusable source of $durationMs ms shows "$expected"', async (source) => {
  app = await createTestApp({ assets: [createAsset({ durationMs: source.durationMs })] });
  app.services.ringtoneService.undecodableFromMs = source.undecodableFromMs;
  await openTrimmer(app);
  expect(screen.getByText(source.expected)).toBeOnTheScreen();
});
