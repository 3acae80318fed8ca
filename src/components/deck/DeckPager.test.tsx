import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useReducedMotion } from 'react-native-reanimated';

import * as deckMotion from './deckMotion';
import * as geometry from './drawing/geometry';
import * as deckMotionHook from './useDeckMotion';
import { createTestApp } from '../../../test/helpers/createTestApp';
import { advanceTime, pressControl, renderApp } from '../../../test/helpers/renderApp';
import { DECK_STYLES } from '../../domain/settings';
import { SILENT_FRAME } from '../../domain/sound/spectrum';

jest.useFakeTimers();
// Reanimated reads the system setting once, when it is imported.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const frameSpy = jest.spyOn(deckMotion, 'advanceDeckMotion');
const pagerRenderSpy = jest.spyOn(deckMotionHook, 'useDeckMotion');
// Every layer of every deck calls this function when it renders.
const layerRenderSpy = jest.spyOn(geometry, 'getBoundsStyle');
const NO_WORK = { frameCount: 0, renderCount: 0, spectrumListenerCount: 0 };

async function renderDeck(deckStyle, { isMotionReduced = false } = {}) {
  useReducedMotion.mockReturnValue(isMotionReduced);
  const app = await createTestApp();
  app.stores.settings.getState().updateSettings({ deckStyle });
  app.stores.playback.getState().playTracks(app.trackIds);
  await renderApp(app, 'Player');
  const layout = { width: 390, height: 400 };
  fireEvent(screen.getByTestId('measured-view'), 'layout', { nativeEvent: { layout } });
  await advanceTime(100);
  return app;
}

async function measureWork({ services: { audioEngine } }) {
  jest.clearAllMocks();
  audioEngine.events.spectrum.emit({ bands: SILENT_FRAME.bands.map(() => 0.8), level: 1 });
  await advanceTime(3000);
  return {
    frameCount: frameSpy.mock.calls.length,
    renderCount: pagerRenderSpy.mock.calls.length + layerRenderSpy.mock.calls.length,
    spectrumListenerCount: audioEngine.events.spectrum.getListenerCount(),
  };
}

async function swipeDeck(translationX) {
  const events = [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { translationX },
    { state: State.END, translationX },
  ];
  act(() => fireGestureHandler(getByGestureTestId('deck-swipe'), events));
  await advanceTime(1500);
}

describe('selection', () => {
  test.each([
    [-200, 'vinyl'],
    [200, 'cassette'],
    [-20, 'ring'],
  ])('a swipe of %d dp from the ring stores %s', async (translationX, expected) => {
    const app = await renderDeck('ring');
    await swipeDeck(translationX);
    const { stores } = await app.restartApp();
    expect(stores.settings.getState().deckStyle).toBe(expected);
  });

  test('only the selected deck stays mounted after a swipe', async () => {
    await renderDeck('ring');
    await swipeDeck(-200);
    const decks = screen.getAllByTestId(/^deck-/, { includeHiddenElements: true });
    expect(decks.map(({ props }) => props.testID)).toEqual(['deck-vinyl']);
  });

  test('a screen reader steps to the next deck', async () => {
    await renderDeck('vinyl');
    const pager = screen.getByRole('slider', { name: 'Deck style' });
    fireEvent(pager, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(pager).toHaveAccessibilityValue({ text: 'Wood turntable' });
  });
});

describe('during playback', () => {
  test.each(DECK_STYLES)('the %s deck animates without a render', async (deckStyle) => {
    const { frameCount, renderCount } = await measureWork(await renderDeck(deckStyle));
    expect(frameCount).toBeGreaterThan(0);
    expect(renderCount).toBe(0);
  });

  test.each([
    ['ring', 1],
    ['wood', 1],
    ['vinyl', 0],
  ])('the %s deck has %d spectrum listeners', async (deckStyle, expected) => {
    const { spectrumListenerCount } = await measureWork(await renderDeck(deckStyle));
    expect(spectrumListenerCount).toBe(expected);
  });
});

describe('a deck does no work', () => {
  test('while paused, after the run-down', async () => {
    const app = await renderDeck('wood');
    await pressControl('Pause');
    await advanceTime(deckMotion.RUN_DOWN_MS);
    await advanceTime(100);
    expect(await measureWork(app)).toEqual(NO_WORK);
  });

  test('on another tab, with the deck previews shown', async () => {
    const app = await renderDeck('wood');
    await pressControl('Settings', 'tab');
    await pressControl(/^Default deck/);
    await advanceTime(100);
    expect(await measureWork(app)).toEqual(NO_WORK);
  });

  test('in the background', async () => {
    const app = await renderDeck('wood');
    act(() => app.services.appHost.setForeground(false));
    await advanceTime(100);
    expect(await measureWork(app)).toEqual(NO_WORK);
  });

  test('with reduced motion', async () => {
    const app = await renderDeck('wood', { isMotionReduced: true });
    expect(await measureWork(app)).toEqual(NO_WORK);
  });
});
