import { type Asset, getAssetsAsync, type PagedInfo } from 'expo-media-library/legacy';

import MediaFilesModule, { type TagRow } from '../../../modules/ampdeck-audio/src/MediaFilesModule';
import type { MediaAsset } from '../../domain/library/mediaAsset';
import { getBaseName, getDirectory } from '../../domain/library/path';
import { type AssetReader, FIRST_PAGE_SIZE, PAGE_SIZE } from '../mediaLibrary';

const DISC_MULTIPLIER = 1000;
/** The root of a volume, or one of Android's standard directories in it. */
const STANDARD_DIRECTORY =
  /^\/storage\/(emulated\/)?[^/]+(\/(Audiobooks|Documents|Download|Music|Podcasts|Recordings))?$/i;

function parseTag(tag: string | null): string | null {
  return tag === '<unknown>' ? null : tag;
}

/** For a file without an album tag, the media store reports the name of its directory. */
function parseAlbum(album: string | null, directory: string): string | null {
  return album === getBaseName(directory) && STANDARD_DIRECTORY.test(directory)
    ? null
    : parseTag(album);
}

function createMediaAsset(asset: Asset, tags: TagRow): MediaAsset {
  // `asset.uri` is this prefix and an unescaped path, so it must not be parsed or decoded.
  const path = asset.uri.slice('file://'.length);
  return {
    mediaStoreId: asset.id,
    uri: `content://media/external/audio/media/${asset.id}`,
    path,
    title: parseTag(tags.title),
    artist: parseTag(tags.artist),
    album: parseAlbum(tags.album, getDirectory(path)),
    albumArtist: parseTag(tags.albumArtist),
    discNumber: Math.floor(tags.discAndTrack / DISC_MULTIPLIER) || null,
    trackNumber: tags.discAndTrack % DISC_MULTIPLIER || null,
    durationMs: Math.round(asset.duration * 1000),
    addedAt: tags.addedAtSeconds * 1000,
    modifiedAt: asset.modificationTime,
    isSystemSound: tags.isSystemSound,
  };
}

/** `assets` must be in id order. Omits an asset whose row was removed after it was listed. */
async function addTags(assets: Asset[]): Promise<MediaAsset[]> {
  const firstAsset = assets.at(0);
  const lastAsset = assets.at(-1);
  if (!firstAsset || !lastAsset) return [];
  const tagRows = await MediaFilesModule.readTags(firstAsset.id, lastAsset.id);
  const tagsById = new Map(tagRows.map((tags) => [tags.mediaStoreId, tags]));
  return assets.flatMap((asset) => {
    const tags = tagsById.get(asset.id);
    return tags ? createMediaAsset(asset, tags) : [];
  });
}

/**
 * The cursor of `getAssetsAsync` is a row offset, which shifts when rows are added or removed
 * between pages. Pages are therefore read in id order, and each must overlap the rows already read.
 */
export function createDeviceAssetReader(): AssetReader {
  let lastReadId = -1;
  let lastReadOffset = 0;

  async function readOverlappingPage(offset: number): Promise<PagedInfo<Asset>> {
    const page = await getAssetsAsync({
      mediaType: 'audio',
      // The default sort key is the id, and true means ascending.
      sortBy: [['default', true]],
      first: lastReadId === -1 ? FIRST_PAGE_SIZE : PAGE_SIZE,
      after: String(offset),
    });
    const isOverlapping = page.assets.some((asset) => Number(asset.id) <= lastReadId);
    if (offset > 0 && !isOverlapping) return readOverlappingPage(Math.max(offset - PAGE_SIZE, 0));
    lastReadOffset = offset + page.assets.length - 1;
    return page;
  }

  return {
    async readNextPage() {
      const { assets, totalCount, hasNextPage } = await readOverlappingPage(lastReadOffset);
      const unreadAssets = assets.filter((asset) => Number(asset.id) > lastReadId);
      lastReadId = Number(unreadAssets.at(-1)?.id ?? lastReadId);
      return { assets: await addTags(unreadAssets), totalCount, hasNextPage };
    },
  };
}
