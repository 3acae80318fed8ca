import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './renderApp';
import { getDialPoint, RING_RADIUS } from '../../src/domain/sound/dial';
import { DIAL_SIZE } from '../../src/screens/boost/dial/dialLayout';

/** Returns the value that a screen reader announces for a slider or the dial. */
export function getSliderText(name: string) {
  return screen.getByRole('slider', { name }).props['aria-valuetext'];
}

/** Steps a slider or the dial as a screen reader does. */
export async function adjustSlider(name: string, actionName: 'increment' | 'decrement') {
  fireEvent(screen.getByRole('slider', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime(0);
}

/** Touches the dial's ring at the first of `percents` and drags through the others. */
export async function dragDial(...percents: number[]) {
  const points = percents
    .map((percent) => getDialPoint(percent, RING_RADIUS))
    .map(({ x, y }) => ({ x: x + DIAL_SIZE / 2, y: y + DIAL_SIZE / 2 }));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('dial'), [
      { state: State.BEGAN, ...points[0] },
      ...points.map((point) => ({ state: State.ACTIVE, ...point })),
      { state: State.END, ...points.at(-1) },
    ]),
  );
  await advanceTime(0);
}
