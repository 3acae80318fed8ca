import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useClipPreviewStore } from '../../hooks/useStores';

export function useStopPreviewOnBlur(): void {
  const stopPreview = useClipPreviewStore((state) => state.stopPreview);
  useFocusEffect(useCallback(() => stopPreview, [stopPreview]));
}
