import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useStores } from './useStores';
import { SILENT_FRAME, type SpectrumFrame } from '../domain/sound/spectrum';

/** Returns the live spectrum without causing renders. It is silent unless `isEnabled`. */
export function useSpectrum(isEnabled: boolean): SharedValue<SpectrumFrame> {
  const { effects } = useStores();
  const spectrum = useSharedValue(SILENT_FRAME);

  useEffect(() => {
    if (!isEnabled) return;
    const unsubscribe = effects.getState().observeSpectrum((frame) => spectrum.set(frame));
    return () => {
      unsubscribe();
      spectrum.set(SILENT_FRAME);
    };
  }, [effects, isEnabled, spectrum]);

  return spectrum;
}
