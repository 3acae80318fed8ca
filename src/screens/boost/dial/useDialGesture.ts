import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DIAL_SIZE } from './dialLayout';
import { useBoostDrag } from '../../../components/sound/useBoostDrag';
import {
  type DialDrag,
  getDragPercent,
  isOnRing,
  moveDialDrag,
  type Point,
  RING_RADIUS,
  startDialDrag,
} from '../../../domain/sound/dial';
import { sizes } from '../../../theme/tokens';

/** Shorter than Android's scroll slop, so that a drag on the ring starts before the page scrolls. */
const ACTIVATION_DISTANCE = 4;

function convertToDialPoint({ x, y }: Point, scale: number): Point {
  'worklet';
  return { x: x / scale - DIAL_SIZE / 2, y: y / scale - DIAL_SIZE / 2 };
}

/** The ring's touch area shrinks with `scale`, but not below the width of a touch target. */
function isTouchOnRing(touch: Point, scale: number): boolean {
  'worklet';
  const point = convertToDialPoint(touch, scale);
  const distanceDp = Math.abs(Math.hypot(point.x, point.y) - RING_RADIUS) * scale;
  return isOnRing(point) || distanceDp <= sizes.touchTarget / 2;
}

/** Returns the drag along the ring. A touch anywhere else fails it, which lets the page scroll. */
export function useDialGesture(percent: number, scale: number): PanGesture {
  const { moveDrag, endDrag } = useBoostDrag();
  const drag = useSharedValue<DialDrag>({ pointerPercent: null, percent });

  return Gesture.Pan()
    .withTestId('dial')
    .minDistance(ACTIVATION_DISTANCE)
    .maxPointers(1)
    .onTouchesDown(({ allTouches: [touch] }, stateManager) => {
      if (touch && !isTouchOnRing(touch, scale)) stateManager.fail();
    })
    .onBegin((event) => {
      drag.set(startDialDrag(percent, convertToDialPoint(event, scale)));
    })
    .onUpdate((event) => {
      const previousPercent = getDragPercent(drag.get());
      drag.set(moveDialDrag(drag.get(), convertToDialPoint(event, scale)));
      const nextPercent = getDragPercent(drag.get());
      if (nextPercent !== previousPercent) scheduleOnRN(moveDrag, nextPercent);
    })
    .onEnd(() => {
      scheduleOnRN(endDrag);
    });
}
