import { INTERNAL_VOLUME_PATH } from '../../dev/fakes/FakeMediaLibrary';
import type { MediaAsset } from '../../src/domain/library/mediaAsset';

let lastMediaStoreId = 1000;

/** Returns a three-minute MP3 with its own media store id, URI and path. */
export function createAsset(overrides: Partial<MediaAsset> = {}): MediaAsset {
  const { mediaStoreId = String(++lastMediaStoreId) } = overrides;
  return {
    mediaStoreId,
    uri: `content://media/external/audio/media/${mediaStoreId}`,
    path: `${INTERNAL_VOLUME_PATH}/Music/${mediaStoreId}.mp3`,
    title: `Track ${mediaStoreId}`,
    artist: 'Mira Vale',
    album: 'Slow Tide',
    albumArtist: null,
    discNumber: null,
    trackNumber: null,
    durationMs: 180_000,
    addedAt: Date.UTC(2024, 0, 1),
    modifiedAt: Date.UTC(2024, 0, 1),
    isSystemSound: false,
    ...overrides,
  };
}
