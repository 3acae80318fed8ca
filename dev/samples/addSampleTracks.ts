import { type CoverStyle, drawCover } from './drawCover';
import type { MediaAsset } from '../../src/domain/library/mediaAsset';
import { type FakeMediaLibrary, INTERNAL_VOLUME_PATH } from '../fakes/FakeMediaLibrary';

interface SampleAlbum {
  album: string;
  artist: string;
  cover: CoverStyle | null;
  /** Each title's duration in seconds. */
  tracks: Record<string, number>;
}

const SAMPLE_ALBUMS: SampleAlbum[] = [
  {
    album: 'Slow Tide',
    artist: 'Mira Vale',
    cover: { pattern: 'waves', colors: ['#4c1080', '#b45cff', '#f5b8ff'] },
    tracks: { Afterglow: 222, Undertow: 247 },
  },
  {
    album: 'Embers',
    artist: 'The Night Ferry',
    cover: { pattern: 'rings', colors: ['#6b1707', '#ff7a1a', '#ffe08a'] },
    tracks: { 'Copper Sky': 245, Wildfire: 198 },
  },
  {
    album: 'Greenhouse',
    artist: 'Lumen Park',
    cover: { pattern: 'waves', colors: ['#05402c', '#12b981', '#bbf7b0'] },
    tracks: { 'Déjà Vu': 178, 'Summer Rain': 231 },
  },
  {
    album: 'Coastal',
    artist: 'Harbor Lines',
    cover: { pattern: 'mountains', colors: ['#25126b', '#ff4f87', '#ffd166'] },
    tracks: { 'Last Light': 214, 'Salt and Sail': 189, Tidewater: 263 },
  },
  {
    album: 'Thaw',
    artist: 'Polar Kite',
    cover: { pattern: 'mountains', colors: ['#0b2140', '#38bdf8', '#f0f9ff'] },
    tracks: { Northbound: 311 },
  },
  {
    album: 'Signal',
    artist: 'Static Bloom',
    cover: { pattern: 'rings', colors: ['#2a0d0d', '#e02424', '#ffd9d9'] },
    tracks: { Redline: 200 },
  },
  { album: 'Demos', artist: 'Static Bloom', cover: null, tracks: { 'Sketch No. 4': 95 } },
];

export function addSampleTracks(mediaLibrary: FakeMediaLibrary): void {
  for (const { album, artist, cover, tracks } of SAMPLE_ALBUMS) {
    Object.entries(tracks).forEach(([title, durationSeconds], index) => {
      const assetNumber = mediaLibrary.assets.length + 1;
      const timestamp = Date.UTC(2026, 0, assetNumber);
      const asset: MediaAsset = {
        mediaStoreId: String(assetNumber),
        uri: `content://media/external/audio/media/${assetNumber}`,
        path: `${INTERNAL_VOLUME_PATH}/Music/${album}/${title}.mp3`,
        title,
        artist,
        album,
        albumArtist: artist,
        discNumber: 1,
        trackNumber: index + 1,
        durationMs: durationSeconds * 1000,
        addedAt: timestamp,
        modifiedAt: timestamp,
        isSystemSound: false,
      };
      mediaLibrary.assets.push(asset);
      if (cover)
        mediaLibrary.artworkByPath.set(asset.path, new TextEncoder().encode(drawCover(cover)));
    });
  }
}
