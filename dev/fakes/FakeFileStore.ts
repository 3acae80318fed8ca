import type { FileStore } from '../../src/services/fileStore';

export class FakeFileStore implements FileStore {
  /** File contents by URI. */
  readonly files = new Map<string, Uint8Array>();
  isStorageFull = false;
  /** The result of `pickFile`. */
  pickedUri: string | null = null;

  getDocumentUri(relativePath: string): string {
    return `file:///documents/${relativePath}`;
  }

  getSize(uri: string): number | null {
    return this.files.get(uri)?.length ?? null;
  }

  async readBytes(uri: string): Promise<Uint8Array> {
    const bytes = this.files.get(uri);
    if (!bytes) throw new Error(`ENOENT: no file at ${uri}`);
    return bytes;
  }

  writeBytes(uri: string, bytes: Uint8Array): void {
    if (this.isStorageFull) throw new Error(`ENOSPC: cannot write ${uri}`);
    this.files.set(uri, bytes);
  }

  deleteFile(uri: string): void {
    this.files.delete(uri);
  }

  async pickFile(): Promise<string | null> {
    return this.pickedUri;
  }

  /** Scripts the user picking a UTF-8 file that contains `text`. */
  setPickedText(text: string): void {
    this.pickedUri = 'content://downloads/picked';
    this.files.set(this.pickedUri, Uint8Array.from(new TextEncoder().encode(text)));
  }
}
