import type { MediaAsset } from '../../src/domain/library/mediaAsset';
import { isOnVolume } from '../../src/domain/library/path';
import type { FileStore } from '../../src/services/fileStore';
import {
  type AssetReader,
  FIRST_PAGE_SIZE,
  type MediaLibrary,
  type MediaPermission,
  PAGE_SIZE,
} from '../../src/services/mediaLibrary';

export const INTERNAL_VOLUME_PATH = '/storage/emulated/0';
export const SD_CARD_VOLUME_PATH = '/storage/1A2B-3C4D';

export class FakeMediaLibrary implements MediaLibrary {
  permission: MediaPermission = 'granted';
  /** The user's answer to the permission dialog. */
  permissionAnswer: MediaPermission = 'granted';
  isSdCardMounted = true;
  /** The paths of `assets` that exist but that the media store has not indexed. */
  readonly unindexedPaths = new Set<string>();
  /** Embedded artwork by asset path. */
  readonly artworkByPath = new Map<string, Uint8Array>();
  /** Replaces the device's page sizes. */
  pageSize: number | null = null;
  /** Reading the page with this zero-based index rejects. */
  failingPageIndex: number | null = null;
  /** Reading the page with this zero-based index waits for `resumeStalledReads`. */
  stallingPageIndex: number | null = null;
  scanCount = 0;
  /** The asset URI of each `saveThumbnail` call. */
  readonly thumbnailRequests: string[] = [];

  private readonly stalledReads: (() => void)[] = [];

  constructor(
    private readonly fileStore: FileStore,
    /** The files on all volumes, mounted or not. */
    public assets: MediaAsset[] = [],
  ) {}

  async getPermission(): Promise<MediaPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<MediaPermission> {
    this.permission = this.permissionAnswer;
    return this.permission;
  }

  createAssetReader(): AssetReader {
    this.scanCount++;
    const assets = this.getListedAssets();
    let pageIndex = 0;
    let endIndex = 0;
    return {
      readNextPage: async () => {
        await this.runPageScript(pageIndex);
        const startIndex = endIndex;
        endIndex += this.pageSize ?? (pageIndex === 0 ? FIRST_PAGE_SIZE : PAGE_SIZE);
        pageIndex++;
        return {
          assets: assets.slice(startIndex, endIndex),
          totalCount: assets.length,
          hasNextPage: endIndex < assets.length,
        };
      },
    };
  }

  async getChangeToken(): Promise<string> {
    const assets = this.getListedAssets();
    const modifiedAt = assets.reduce((latest, asset) => Math.max(latest, asset.modifiedAt), 0);
    return [assets.length, assets.at(-1)?.mediaStoreId, modifiedAt].join();
  }

  async getMountedVolumePaths(): Promise<string[]> {
    return [INTERNAL_VOLUME_PATH, ...(this.isSdCardMounted ? [SD_CARD_VOLUME_PATH] : [])];
  }

  /** Reports unreadable files as missing too, which is the worst case on a device. */
  async findMissingPaths(paths: string[]): Promise<string[]> {
    const existingPaths = new Set(this.getReadableAssets().map((asset) => asset.path));
    return paths.filter((path) => !existingPaths.has(path));
  }

  async saveThumbnail(assetUri: string, outputUri: string): Promise<'saved' | 'noArtwork'> {
    this.thumbnailRequests.push(assetUri);
    const asset = this.getReadableAssets().find(({ uri }) => uri === assetUri);
    if (!asset) throw new Error(`No readable asset at ${assetUri}`);
    const bytes = this.artworkByPath.get(asset.path);
    if (!bytes) return 'noArtwork';
    this.fileStore.writeBytes(outputUri, bytes);
    return 'saved';
  }

  hasStalledReads(): boolean {
    return this.stalledReads.length > 0;
  }

  resumeStalledReads(): void {
    this.stallingPageIndex = null;
    this.stalledReads.splice(0).forEach((resolve) => resolve());
  }

  private async runPageScript(pageIndex: number): Promise<void> {
    if (pageIndex === this.stallingPageIndex) {
      await new Promise<void>((resolve) => this.stalledReads.push(resolve));
    }
    if (pageIndex === this.failingPageIndex) throw new Error(`Reading page ${pageIndex} failed`);
  }

  private getReadableAssets(): MediaAsset[] {
    if (this.permission !== 'granted') return [];
    if (this.isSdCardMounted) return this.assets;
    return this.assets.filter(({ path }) => !isOnVolume(path, [SD_CARD_VOLUME_PATH]));
  }

  private getListedAssets(): MediaAsset[] {
    if (this.unindexedPaths.size === 0) return [...this.getReadableAssets()];
    return this.getReadableAssets().filter(({ path }) => !this.unindexedPaths.has(path));
  }
}
