import { useEffect } from 'react';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';

interface FrameLoopOptions {
  isActive: boolean;
  /** Skips display frames until this much time has elapsed. */
  minIntervalMs?: number;
}

/** While `isActive`, calls the worklet `onFrame` on the UI thread with the time since its last call. */
export function useFrameLoop(
  { isActive, minIntervalMs = 0 }: FrameLoopOptions,
  onFrame: (elapsedMs: number) => void,
): void {
  const skippedMs = useSharedValue(0);

  const { setActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const elapsedMs = skippedMs.get() + (timeSincePreviousFrame ?? 0);
    const isDue = elapsedMs >= minIntervalMs;
    skippedMs.set(isDue ? 0 : elapsedMs);
    if (isDue) onFrame(elapsedMs);
  }, false);

  useEffect(() => setActive(isActive), [isActive, setActive]);
}
