import { createStore, type StoreApi } from 'zustand/vanilla';

import { checkLrcSize, LrcError, type LrcErrorCause, parseLrcFile } from '../../domain/lyrics';
import { getAttachedLrcPath, getSidecarLrcUri } from '../../domain/lyricsPaths';
import { groupLyricLines, type LyricRow } from '../../domain/lyricsRows';
import type { Track, TrackId } from '../../domain/track';
import { i18n } from '../../i18n/i18n';
import type { LibraryStore } from '../library/libraryStore';
import type { StoreContext } from '../storeContext';

type FailureCause = LrcErrorCause | 'unreadable';

type Lyrics =
  | { status: 'loading' | 'missing' }
  | { status: 'failed'; cause: FailureCause }
  | { status: 'ready'; rows: readonly LyricRow[] };

const LOADING_LYRICS: Lyrics = { status: 'loading' };

interface LyricsState {
  /** Only the result of the latest `loadLyrics` call is retained. */
  loaded: { trackId: TrackId; lyrics: Lyrics } | null;
  getLyrics(trackId: TrackId): Lyrics;
  /** Reads the attached file, or else the same-name .lrc beside the audio file. Never rejects. */
  loadLyrics(trackId: TrackId): Promise<void>;
  /** Copies a file that the user picks. A failure shows a toast and keeps the previous file. */
  attachLyrics(trackId: TrackId): Promise<void>;
  removeLyrics(trackId: TrackId): Promise<void>;
}

export type LyricsStore = StoreApi<LyricsState>;

function getFailureCause(error: unknown): FailureCause {
  return error instanceof LrcError ? error.cause : 'unreadable';
}

export function createLyricsStore(
  { services: { fileStore }, runWrite, showToast }: StoreContext,
  { library }: { library: LibraryStore },
): LyricsStore {
  const { getTrack, setLrcPath } = library.getState();
  let latestRequest: { trackId: TrackId } | null = null;

  const store: LyricsStore = createStore((set, get) => ({
    loaded: null,
    getLyrics(trackId) {
      const { loaded } = get();
      return loaded?.trackId === trackId ? loaded.lyrics : LOADING_LYRICS;
    },
    async loadLyrics(trackId) {
      const track = getTrack(trackId);
      if (!track) return;
      const request = { trackId };
      latestRequest = request;
      const lyrics = await readLyrics(track);
      if (request === latestRequest) set({ loaded: { trackId, lyrics } });
    },
    async attachLyrics(trackId) {
      const bytes = await pickValidFile();
      const track = getTrack(trackId);
      if (!bytes || !track) return;
      const lrcPath = getAttachedLrcPath(track);
      if (!runWrite(() => fileStore.writeBytes(fileStore.getDocumentUri(lrcPath), bytes))) return;
      const isSaved = setLrcPath(trackId, lrcPath);
      if (isSaved) showToast({ type: 'success', message: i18n.t('lyrics.attached') });
      await refreshLyrics(trackId);
    },
    async removeLyrics(trackId) {
      const lrcPath = getTrack(trackId)?.lrcPath;
      if (!lrcPath) return;
      const isRemoved =
        setLrcPath(trackId, null) &&
        runWrite(() => fileStore.deleteFile(fileStore.getDocumentUri(lrcPath)));
      if (isRemoved) showToast({ type: 'success', message: i18n.t('lyrics.removed') });
      await refreshLyrics(trackId);
    },
  }));

  async function refreshLyrics(trackId: TrackId): Promise<void> {
    if (latestRequest?.trackId === trackId) await store.getState().loadLyrics(trackId);
  }

  /** Checks the size first, so that a video picked by mistake is not loaded into memory. */
  async function readLrcBytes(uri: string): Promise<Uint8Array> {
    const sizeBytes = fileStore.getSize(uri);
    if (sizeBytes === null) throw new Error(`No readable file at ${uri}.`);
    checkLrcSize(sizeBytes);
    return fileStore.readBytes(uri);
  }

  async function readLyrics({ lrcPath, path }: Track): Promise<Lyrics> {
    try {
      const uri = lrcPath === null ? getSidecarLrcUri(path) : fileStore.getDocumentUri(lrcPath);
      return { status: 'ready', rows: groupLyricLines(parseLrcFile(await readLrcBytes(uri))) };
    } catch (error) {
      const cause = getFailureCause(error);
      // Scoped storage hides the sidecar file on many phones, which is not an error.
      if (lrcPath === null && cause === 'unreadable') return { status: 'missing' };
      return { status: 'failed', cause };
    }
  }

  /** Resolves to null when the user cancels, or after a toast when the file is not valid LRC. */
  async function pickValidFile(): Promise<Uint8Array | null> {
    try {
      const uri = await fileStore.pickFile();
      if (uri === null) return null;
      const bytes = await readLrcBytes(uri);
      parseLrcFile(bytes);
      return bytes;
    } catch (error) {
      const cause = i18n.t(`lyrics.causes.${getFailureCause(error)}`);
      showToast({ type: 'error', message: i18n.t('lyrics.attachFailed', { cause }) });
      return null;
    }
  }

  return store;
}
