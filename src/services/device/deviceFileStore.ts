import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import type { FileStore } from '../fileStore';

function deleteFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Writes to a temporary file first, so that a failure leaves an existing file intact. */
function writeBytes(uri: string, bytes: Uint8Array): void {
  const temporaryUri = `${uri}.tmp`;
  try {
    const file = new File(temporaryUri);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    // `write` ignores a short count from the file channel, which is how storage fills up.
    if (file.size !== bytes.length) {
      throw new Error(`Wrote only ${file.size} of ${bytes.length} bytes to ${temporaryUri}.`);
    }
    file.moveSync(new File(uri), { overwrite: true });
  } finally {
    deleteFile(temporaryUri);
  }
}

export const deviceFileStore: FileStore = {
  getDocumentUri: (relativePath) => new File(Paths.document, relativePath).uri,
  getSize(uri) {
    const file = new File(uri);
    // `exists` is false for a file without read permission, but `size` is not null for it.
    return file.exists ? file.size : null;
  },
  readBytes: (uri) => new File(uri).bytes(),
  writeBytes,
  deleteFile,
  async pickFile() {
    // Android has no reliable MIME type for .lrc. Without a copy, a huge file costs nothing to reject.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    return assets?.[0]?.uri ?? null;
  },
};
