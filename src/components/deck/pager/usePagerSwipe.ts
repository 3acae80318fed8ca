import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getPageOffset, getSwipeStep } from './pagePosition';
import { useIsVisible } from '../../../hooks/useIsVisible';

const ACTIVATION_OFFSETS: [number, number] = [-10, 10];
const SNAP_SPRING = { mass: 1, stiffness: 260, damping: 30, overshootClamping: true };

interface PagerSwipe {
  position: SharedValue<number>;
  gesture: PanGesture;
}

/** `position` follows the finger during a swipe, and `selectedIndex` otherwise. */
export function usePagerSwipe(
  selectedIndex: number,
  pageWidth: number,
  onSwipe: (position: number) => void,
): PagerSwipe {
  const isVisible = useIsVisible();
  const position = useSharedValue(selectedIndex);
  const snapPosition = useSharedValue(selectedIndex);

  useEffect(() => {
    const offset = getPageOffset(selectedIndex, snapPosition.get());
    if (offset === 0) return;
    const target = snapPosition.get() + offset;
    snapPosition.set(target);
    position.set(isVisible ? withSpring(target, SNAP_SPRING) : target);
  }, [isVisible, position, selectedIndex, snapPosition]);

  const gesture = Gesture.Pan()
    .withTestId('deck-swipe')
    .activeOffsetX(ACTIVATION_OFFSETS)
    .onChange(({ changeX }) => position.set(position.get() - changeX / pageWidth))
    .onEnd(({ translationX, velocityX }) => {
      const step = getSwipeStep(-translationX / pageWidth, -velocityX / pageWidth);
      const target = snapPosition.get() + step;
      snapPosition.set(target);
      position.set(withSpring(target, SNAP_SPRING));
      if (step !== 0) scheduleOnRN(onSwipe, target);
    });

  return { position, gesture };
}
