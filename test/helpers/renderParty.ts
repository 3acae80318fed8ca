import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { createTestApp } from './createTestApp';
import { advanceTime, pressControl, renderApp } from './renderApp';

const SAMPLE_INTERVAL_MS = 20;

/** Renders the app and opens party mode from the Player. */
export async function renderParty({ isPlaying = false } = {}) {
  const app = await createTestApp();
  if (isPlaying) app.stores.playback.getState().playTracks(app.trackIds);
  await renderApp(app, 'Player');
  await pressControl('Party mode');
  return app;
}

/** Turns the strobe switch on and accepts the photosensitivity warning. */
export async function startStrobe() {
  await pressControl(/^Strobe/, 'switch');
  await pressControl('Start strobe');
}

function isStrobeLit() {
  const flash = screen.queryByTestId('strobe-flash', { includeHiddenElements: true });
  return flash !== null && getAnimatedStyle(flash).opacity !== 0;
}

/** Advances time by one second and returns the number of flashes that ended in it. */
export async function measureFlashRateHz() {
  let flashCount = 0;
  for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += SAMPLE_INTERVAL_MS) {
    const wasLit = isStrobeLit();
    await advanceTime(SAMPLE_INTERVAL_MS);
    if (wasLit && !isStrobeLit()) flashCount++;
  }
  return flashCount;
}
