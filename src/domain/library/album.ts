import { groupItems } from './collections';
import { getDirectory, removeDiscSuffix } from './path';
import { createSearchText } from './search';
import { compareByDiscAndTrack, createArtistSortKey } from './sort';
import { normalizeText } from './text';
import type { Track, TrackId } from '../track';

const FEATURED_ARTISTS = / \(?(feat|featuring|ft)\b.*/;
const MIN_COMPILATION_ARTIST_COUNT = 4;

export interface Album {
  /** The id of its first track. It finds the album for as long as that track belongs to it. */
  id: string;
  title: string;
  /** The album artist tag, or else the artist of most tracks. Null when there is neither. */
  artist: string | null;
  /** Distinguishes "Various artists" from "Unknown artist" when `artist` is null. */
  hasMultipleArtists: boolean;
  /** In disc and track order; never empty. */
  trackIds: readonly TrackId[];
  durationMs: number;
  searchText: string;
  sortKey: string | null;
}

function getAlbumDirectory(track: Track): string {
  return removeDiscSuffix(getDirectory(track.path));
}

function findAlbumArtist(tracks: readonly Track[]): string | null {
  const taggedTrack = tracks.find((track) => track.albumArtist !== null);
  if (taggedTrack) return taggedTrack.albumArtist;
  const artistGroups = [...groupItems(tracks, (track) => track.artistSortKey).values()];
  return artistGroups.find((group) => group.length > tracks.length / 2)?.[0]?.artist ?? null;
}

function createArtistKey(artist: string | null): string | null {
  return artist && createArtistSortKey(normalizeText(artist));
}

/** Returns true when a disc and track number occurs in more than one of `groups`. */
function hasNumberConflict(groups: readonly Track[][]): boolean {
  const groupsByNumber = new Map<string, Track[]>();
  for (const group of groups) {
    for (const { discNumber, trackNumber } of group) {
      if (trackNumber === null) continue;
      const key = `${discNumber}/${trackNumber}`;
      if ((groupsByNumber.get(key) ?? group) !== group) return true;
      groupsByNumber.set(key, group);
    }
  }
  return false;
}

function getMainArtistKey({ albumArtist, artistSortKey }: Track): string | null {
  return createArtistKey(albumArtist) ?? artistSortKey?.replace(FEATURED_ARTISTS, '') ?? null;
}

/** Separates albums that share a title and a directory, as in a flat download directory. */
function splitByArtist(tracks: Track[]): Track[][] {
  if (new Set(tracks.map((track) => track.albumArtist ?? track.artist)).size === 1) return [tracks];
  const groups = [...groupItems(tracks, getMainArtistKey).values()];
  const taggedGroups = groups.filter((group) => group.some((track) => track.albumArtist !== null));
  if (taggedGroups.length > 1) return groups;
  // Numbers also repeat in a compilation without disc tags, which has few tracks for each artist.
  const isCompilation =
    groups.length >= MIN_COMPILATION_ARTIST_COUNT && tracks.length < 2 * groups.length;
  return hasNumberConflict(groups) && !isCompilation ? groups : [tracks];
}

/** Joins the parts of one artist's album that are stored in several directories. */
function mergeByArtist(parts: Track[][]): Track[][] {
  if (parts.length === 1) return parts;
  const partsByArtist = groupItems(parts, (part) => createArtistKey(findAlbumArtist(part)));
  return [...partsByArtist].flatMap(([artistKey, artistParts]) =>
    artistKey === null || hasNumberConflict(artistParts) ? artistParts : [artistParts.flat()],
  );
}

function createAlbum(unsortedTracks: readonly Track[]): Album {
  const tracks = [...unsortedTracks].sort(compareByDiscAndTrack);
  const [firstTrack] = tracks;
  if (!firstTrack?.album) throw new Error('unsortedTracks must hold a track with an album tag.');
  const artist = findAlbumArtist(tracks);
  return {
    id: String(firstTrack.id),
    title: firstTrack.album,
    artist,
    hasMultipleArtists: tracks.some((track) => track.artistSortKey !== firstTrack.artistSortKey),
    trackIds: tracks.map((track) => track.id),
    durationMs: tracks.reduce((totalMs, track) => totalMs + track.durationMs, 0),
    searchText: createSearchText(normalizeText([firstTrack.album, artist].join(' '))),
    sortKey: firstTrack.albumSortKey,
  };
}

/** Divides `tracks`, which all have the same album title, into albums. */
export function groupIntoAlbums(tracks: readonly Track[]): Album[] {
  const directoryGroups = [...groupItems(tracks, getAlbumDirectory).values()];
  return mergeByArtist(directoryGroups.flatMap(splitByArtist)).map(createAlbum);
}
