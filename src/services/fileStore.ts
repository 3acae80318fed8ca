export interface FileStore {
  /** Returns the file:// URI of `relativePath` in the app's document directory. */
  getDocumentUri(relativePath: string): string;
  /** Returns the size in bytes, or null when the file is absent or unreadable. */
  getSize(uri: string): number | null;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Creates missing parent directories. Throws when storage is full. */
  writeBytes(uri: string, bytes: Uint8Array): void;
  /** Does nothing when the file is absent. */
  deleteFile(uri: string): void;
  /** Opens the system file picker. Resolves to a readable URI, or null when the user cancels. */
  pickFile(): Promise<string | null>;
}
