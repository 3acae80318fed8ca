import {
  type DerivedValue,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';

import { useIsStrobeFlashing } from './useIsStrobeFlashing';
import { advanceBassPulse, IDLE_BASS_PULSE } from '../../domain/party/bassPulse';
import { useFrameLoop } from '../../hooks/useFrameLoop';
import { useIsAnimating } from '../../hooks/useIsAnimating';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useSpectrum } from '../../hooks/useSpectrum';

const IDLE_DEGREES_PER_SECOND = 12;
const PLAYING_DEGREES_PER_SECOND = 40;

interface GlowMotion {
  rotationDegrees: DerivedValue<number>;
  /** In 0..1. */
  bassLevel: DerivedValue<number>;
}

export function useGlowMotion(): GlowMotion {
  const isVisible = useIsVisible();
  const isMotionReduced = useReducedMotion();
  const isAnimating = useIsAnimating();
  const isFlashing = useIsStrobeFlashing();
  // Pulses between the strobe's flashes would raise the flash rate above the confirmed one.
  const spectrum = useSpectrum(isAnimating && !isFlashing);
  const rotationDegrees = useSharedValue(0);
  const pulse = useSharedValue(IDLE_BASS_PULSE);
  const bassLevel = useDerivedValue(() => pulse.get().level);

  const degreesPerSecond = isAnimating ? PLAYING_DEGREES_PER_SECOND : IDLE_DEGREES_PER_SECOND;
  useFrameLoop({ isActive: isVisible && !isMotionReduced }, (elapsedMs) => {
    'worklet';
    rotationDegrees.set((rotationDegrees.get() + (degreesPerSecond * elapsedMs) / 1000) % 360);
    pulse.set(advanceBassPulse(pulse.get(), spectrum.get().bands, elapsedMs));
  });

  return { rotationDegrees, bassLevel };
}
