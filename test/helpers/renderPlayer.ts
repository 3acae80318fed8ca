import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestApp, type TestApp } from './createTestApp';
import { advanceTime, pressControl, renderApp } from './renderApp';

const CONTENT_LAYOUT = { width: 390, height: 400 };

/** Renders the Player with the first track playing. Requires fake timers. */
export async function renderPlayer(): Promise<TestApp> {
  const app = await createTestApp();
  await renderApp(app, 'Player');
  await act(async () => app.stores.playback.getState().playTracks(app.trackIds));
  fireEvent(screen.getByTestId('measured-view'), 'layout', {
    nativeEvent: { layout: CONTENT_LAYOUT },
  });
  await advanceTime(0);
  return app;
}

/** Renders the lyrics view with `source` attached to the playing track. */
export async function renderLyrics(source: string): Promise<TestApp> {
  const app = await renderPlayer();
  app.services.fileStore.setPickedText(source);
  await act(() => app.stores.lyrics.getState().attachLyrics(app.trackIds[0]));
  await pressControl('Lyrics');
  return app;
}
