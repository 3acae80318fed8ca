import { useLibraryStore, useQueueStore } from './useStores';
import { getCurrentEntry } from '../domain/player/queue';
import type { Track } from '../domain/track';

export function useCurrentTrack(): Track | undefined {
  const entry = useQueueStore((state) => getCurrentEntry(state.queue));
  return useLibraryStore((state) => entry && state.getTrack(entry.trackId));
}
