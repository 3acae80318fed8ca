import { useEffect } from 'react';

import { useArtworkStore } from './useStores';
import type { TrackId } from '../domain/track';

/** Returns the thumbnail's URI, or null while it loads and when the track has no artwork. */
export function useArtworkUri(trackId: TrackId | undefined): string | null {
  const loadArtwork = useArtworkStore((state) => state.loadArtwork);
  const uri = useArtworkStore((state) =>
    trackId === undefined ? null : state.getArtworkUri(trackId),
  );

  useEffect(() => {
    if (trackId !== undefined && uri === null) void loadArtwork(trackId);
  }, [loadArtwork, trackId, uri]);

  return uri;
}
