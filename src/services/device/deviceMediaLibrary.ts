import {
  getAssetsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  type SortByKey,
} from 'expo-media-library/legacy';

import { createDeviceAssetReader } from './deviceAssetReader';
import MediaFilesModule from '../../../modules/ampdeck-audio/src/MediaFilesModule';
import type { MediaLibrary } from '../mediaLibrary';

const THUMBNAIL_SIZE_PX = 256;
const IS_WRITE_ONLY = false;

/** Returns the asset count, and the id, modification time and duration of the last asset. */
async function describeLastAsset(sortKey: SortByKey): Promise<string> {
  const page = await getAssetsAsync({ mediaType: 'audio', sortBy: [[sortKey, false]], first: 1 });
  const [asset] = page.assets;
  return [page.totalCount, asset?.id, asset?.modificationTime, asset?.duration].join();
}

export const deviceMediaLibrary: MediaLibrary = {
  getPermission: async () => (await getPermissionsAsync(IS_WRITE_ONLY, ['audio'])).status,
  requestPermission: async () => (await requestPermissionsAsync(IS_WRITE_ONLY, ['audio'])).status,
  createAssetReader: createDeviceAssetReader,
  async getChangeToken() {
    const sortKeys: SortByKey[] = ['default', 'modificationTime'];
    return (await Promise.all(sortKeys.map(describeLastAsset))).join();
  },
  getMountedVolumePaths: () => MediaFilesModule.getMountedVolumePaths(),
  findMissingPaths: (paths) => MediaFilesModule.findMissingPaths(paths),
  async saveThumbnail(assetUri, outputUri) {
    const isSaved = await MediaFilesModule.saveThumbnail(assetUri, outputUri, THUMBNAIL_SIZE_PX);
    return isSaved ? 'saved' : 'noArtwork';
  },
};
