import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createStore } from 'zustand/vanilla';

import { App } from '../../src/App';
import type { Stores } from '../../src/store/createStores';
import type { StartupStore } from '../../src/store/startupStore';

const SLIDER_LENGTH = 100_000;

/** Renders the whole app, past the first run, over a test app's stores. Requires fake timers. */
export async function renderApp({ stores }: { stores: Stores }, tabName?: string) {
  stores.settings.getState().updateSettings({ warningAccepted: true, onboardingCompleted: true });
  const startup: StartupStore = createStore(() => ({
    result: { status: 'ready', stores },
    retryStartup: jest.fn(),
  }));
  render(<App startup={startup} />);
  await screen.findAllByRole('tab');
  if (tabName) await pressControl(tabName, 'tab');
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

/** Drags a slider toward its maximum by `fraction` of its length. */
export async function dragSlider(label: string, fraction: number) {
  const layout = { width: SLIDER_LENGTH, height: SLIDER_LENGTH };
  fireEvent(screen.getByRole('slider', { name: label }), 'layout', { nativeEvent: { layout } });
  await advanceTime(0);
  const distance = fraction * SLIDER_LENGTH;
  const translation = { translationX: distance, translationY: -distance };
  act(() =>
    fireGestureHandler(getByGestureTestId(label), [
      { state: State.BEGAN, translationX: 0, translationY: 0 },
      { state: State.ACTIVE, translationX: 0, translationY: 0 },
      { state: State.ACTIVE, ...translation },
      { state: State.END, ...translation },
    ]),
  );
}
