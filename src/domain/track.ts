export const AUDIO_FORMATS = ['mp3', 'wav', 'flac', 'm4a', 'aac', 'ogg'] as const;
type AudioFormat = (typeof AUDIO_FORMATS)[number];

export const TRACK_SORTS = ['title', 'artist', 'addedAt', 'duration'] as const;
export type TrackSort = (typeof TRACK_SORTS)[number];

/** Identifies a track for its lifetime and is never reused, unlike Android's media store id. */
export type TrackId = number;

/** The fields that a scan reads from the media store. */
export interface AudioFile {
  mediaStoreId: string;
  /** The content:// URI to play. */
  uri: string;
  /** The absolute, unescaped file path. */
  path: string;
  title: string;
  artist: string | null;
  album: string | null;
  albumArtist: string | null;
  discNumber: number;
  trackNumber: number | null;
  durationMs: number;
  format: AudioFormat;
  /** Milliseconds since the Unix epoch. */
  addedAt: number;
  /** Milliseconds since the Unix epoch. */
  modifiedAt: number;
}

/** Normalized tags. They are stored because Unicode normalization is slow on Hermes. */
interface TrackKeys {
  searchText: string;
  titleSortKey: string;
  artistSortKey: string | null;
  albumSortKey: string | null;
}

export interface Track extends AudioFile, TrackKeys {
  id: TrackId;
  /** Relative to the document directory. */
  lrcPath: string | null;
  isFavorite: boolean;
  /** False while the media store does not list the file, as when its volume is unmounted. */
  isAvailable: boolean;
}

/**
 * Returns the thumbnail's path relative to the document directory. The path changes with the file,
 * and with `mediaStoreId` because a thumbnail made from an outdated id shows another file's artwork.
 */
export function getThumbnailPath({ id, mediaStoreId, modifiedAt }: Track): string {
  return `artwork/${id}-${mediaStoreId}-${modifiedAt}.jpg`;
}
