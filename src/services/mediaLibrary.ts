import type { MediaAsset } from '../domain/library/mediaAsset';

/** The first page is small so that it shows at once. Each page runs the whole query again. */
export const FIRST_PAGE_SIZE = 100;
export const PAGE_SIZE = 2000;

export type MediaPermission = 'undetermined' | 'granted' | 'denied';

export interface AssetPage {
  assets: MediaAsset[];
  /** The number of assets on all pages. */
  totalCount: number;
  hasNextPage: boolean;
}

/** One pass over the media store. An asset that exists throughout it is returned exactly once. */
export interface AssetReader {
  readNextPage(): Promise<AssetPage>;
}

/** The audio files in the device's shared storage. */
export interface MediaLibrary {
  getPermission(): Promise<MediaPermission>;
  /** Resolves when the system dialog closes, or at once when Android no longer shows it. */
  requestPermission(): Promise<MediaPermission>;
  createAssetReader(): AssetReader;
  /** Returns a value that changes when a file is added, removed or modified, without a scan. */
  getChangeToken(): Promise<string>;
  /** Returns the root directory of each mounted volume, without a trailing slash. */
  getMountedVolumePaths(): Promise<string[]>;
  /** Returns the `paths` that are known not to exist. An inaccessible path is not among them. */
  findMissingPaths(paths: string[]): Promise<string[]>;
  /**
   * Writes the artwork of `assetUri` to `outputUri` as a 256 × 256 px image. Rejects when the
   * asset cannot be read or the output cannot be written.
   */
  saveThumbnail(assetUri: string, outputUri: string): Promise<'saved' | 'noArtwork'>;
}
