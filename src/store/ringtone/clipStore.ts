import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type ClipOptions,
  findUnusedName,
  getFadeInMs,
  isValidClip,
  type RingtoneClip,
  sanitizeFileName,
} from '../../domain/ringtone/clip';
import type { Track } from '../../domain/track';
import { i18n } from '../../i18n/i18n';
import type { StoreContext } from '../storeContext';

export type SaveResult =
  | { status: 'saved'; clip: RingtoneClip }
  | { status: 'failed'; cause: 'storageFull' | 'undecodable' }
  /** The length is not valid, or another save is running. */
  | { status: 'rejected' };

interface ClipState {
  /** The newest clip is first. */
  clips: readonly RingtoneClip[];
  /** In 0..1 while a save is running. */
  saveProgress: number | null;
  /** A failed save leaves neither a file nor a row. */
  saveClip(track: Track, options: ClipOptions): Promise<SaveResult>;
  shareClip(clip: RingtoneClip): Promise<void>;
  deleteClip(clip: RingtoneClip): void;
}

export type ClipStore = StoreApi<ClipState>;

export function createClipStore({ services, repo, runWrite, showToast }: StoreContext): ClipStore {
  const { fileStore, ringtoneService } = services;

  const store: ClipStore = createStore((set, get) => ({
    clips: repo.clips.loadClips(),
    saveProgress: null,
    async saveClip(track, options) {
      if (!isValidClip(options) || get().saveProgress !== null) return { status: 'rejected' };
      const clip = createClip(track, options);
      const { outputUri, startMs, endMs } = clip;
      set({ saveProgress: 0 });
      const result = await ringtoneService.exportClip(
        { sourceUri: track.uri, outputUri, startMs, endMs, fadeInMs: getFadeInMs(clip) },
        (saveProgress) => set({ saveProgress }),
      );
      set({ saveProgress: null });
      return result === 'saved' ? insertClip(clip) : { status: 'failed', cause: result };
    },
    async shareClip(clip) {
      try {
        await ringtoneService.shareClip(clip.outputUri);
      } catch (error) {
        console.warn('Sharing the clip failed:', error);
        showToast({ type: 'error', message: i18n.t('ringtone.shareFailed') });
      }
    },
    deleteClip(clip) {
      set({ clips: get().clips.filter(({ id }) => id !== clip.id) });
      runWrite(() => {
        // On full storage, deleting the file first frees the space that the database write needs.
        fileStore.deleteFile(clip.outputUri);
        repo.clips.deleteClip(clip.id);
      });
    },
  }));

  function getOutputUri(name: string): string {
    return fileStore.getDocumentUri(`ringtones/${name}.wav`);
  }

  function isNameTaken(name: string): boolean {
    const hasRow = store.getState().clips.some((clip) => clip.name === name);
    return hasRow || fileStore.getSize(getOutputUri(name)) !== null;
  }

  function createClip(track: Track, options: ClipOptions): RingtoneClip {
    const baseName = sanitizeFileName(track.title) || i18n.t('ringtone.defaultName');
    const name = findUnusedName(baseName, isNameTaken);
    return {
      ...options,
      id: services.generateUuid(),
      sourceTrackId: track.id,
      name,
      outputUri: getOutputUri(name),
      createdAt: Date.now(),
    };
  }

  function insertClip(clip: RingtoneClip): SaveResult {
    try {
      repo.clips.insertClip(clip);
    } catch (error) {
      console.warn('Inserting the clip failed:', error);
      fileStore.deleteFile(clip.outputUri);
      return { status: 'failed', cause: 'storageFull' };
    }
    store.setState(({ clips }) => ({ clips: [clip, ...clips] }));
    return { status: 'saved', clip };
  }

  return store;
}
