import { useEffect } from 'react';
import { type SharedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';

import { getPositionMs } from '../../domain/player/playback';
import { useStores } from '../../hooks/useStores';

/**
 * Returns the preview's position in milliseconds, extrapolated on the UI thread. It runs on every
 * frame, so its component must be mounted only during a preview.
 */
export function usePreviewPosition(): SharedValue<number> {
  const { clipPreview } = useStores();
  const snapshot = useSharedValue(clipPreview.getState().position);
  const positionMs = useSharedValue(clipPreview.getState().position.positionMs);

  useFrameCallback(() => positionMs.set(getPositionMs(snapshot.get(), Date.now())));

  useEffect(() => {
    snapshot.set(clipPreview.getState().position);
    return clipPreview.subscribe(({ position }) => snapshot.set(position));
  }, [clipPreview, snapshot]);

  return positionMs;
}
