export const AUDIO_FORMATS = ['mp3', 'wav', 'flac', 'm4a', 'aac', 'ogg'] as const;
export type AudioFormat = (typeof AUDIO_FORMATS)[number];

export const TRACK_SORTS = ['title', 'artist', 'addedAt', 'duration'] as const;
export type TrackSort = (typeof TRACK_SORTS)[number];

/** Identifies a track for its lifetime and is never reused, unlike Android's media store id. */
export type TrackId = number;

export interface Track {
  id: TrackId;
  mediaStoreId: string;
  /** The content:// URI to play. */
  uri: string;
  /** The absolute, unescaped file path. */
  path: string;
  title: string;
  artist: string | null;
  album: string | null;
  durationMs: number;
  format: AudioFormat;
  /** Relative to the document directory. */
  artThumbPath: string | null;
  /** Relative to the document directory. */
  lrcPath: string | null;
  isFavorite: boolean;
  /** False while the track's storage volume is unmounted. */
  isAvailable: boolean;
  /** Milliseconds since the Unix epoch. */
  addedAt: number;
}
