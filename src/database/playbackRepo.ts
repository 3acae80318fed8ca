import type { Database } from './database';
import { prepareUpsert } from './prepareUpsert';
import { playbackQueue, playbackState } from './schema/playback';
import { SINGLE_ROW_ID } from './singleRow';
import type { RepeatMode } from '../domain/player/playback';
import { EMPTY_QUEUE, type Queue, selectEntry } from '../domain/player/queue';

interface PlaybackCheckpoint {
  currentEntryId: number | null;
  positionMs: number;
  repeat: RepeatMode;
}

const INITIAL_CHECKPOINT: PlaybackCheckpoint = {
  currentEntryId: null,
  positionMs: 0,
  repeat: 'off',
};

export interface PlaybackRepo {
  /** Returns the stored queue with the checkpoint's entry as its current entry. */
  loadQueue(): Queue;
  saveQueue(queue: Queue): void;
  loadCheckpoint(): PlaybackCheckpoint;
  saveCheckpoint(checkpoint: PlaybackCheckpoint): void;
}

export function createPlaybackRepo(database: Database): PlaybackRepo {
  const upsertQueue = prepareUpsert(database, playbackQueue, playbackQueue.id);
  const upsertState = prepareUpsert(database, playbackState, playbackState.id);

  function loadCheckpoint(): PlaybackCheckpoint {
    return database.select().from(playbackState).get() ?? INITIAL_CHECKPOINT;
  }

  function loadQueue(): Queue {
    const { entries, shuffledEntries, nextEntryId } =
      database.select().from(playbackQueue).get() ?? EMPTY_QUEUE;
    const queue = { entries, shuffledEntries, nextEntryId, currentIndex: 0 };
    return selectEntry(queue, loadCheckpoint().currentEntryId ?? undefined);
  }

  return {
    loadQueue,
    saveQueue: (queue) => upsertQueue({ ...queue, id: SINGLE_ROW_ID }),
    loadCheckpoint,
    saveCheckpoint: (checkpoint) => upsertState({ ...checkpoint, id: SINGLE_ROW_ID }),
  };
}
