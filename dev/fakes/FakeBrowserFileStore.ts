import { toBase64 } from '@exodus/bytes/base64.js';
import { getDocumentAsync } from 'expo-document-picker';

import { FakeFileStore } from './FakeFileStore';

export class FakeBrowserFileStore extends FakeFileStore {
  /** A browser cannot load the fake's file:// URIs, so a written thumbnail gets a data URI. */
  override getDocumentUri(relativePath: string): string {
    const uri = super.getDocumentUri(relativePath);
    const thumbnail = relativePath.startsWith('artwork/') && this.files.get(uri);
    return thumbnail ? `data:image/svg+xml;base64,${toBase64(thumbnail)}` : uri;
  }

  override async pickFile(): Promise<string | null> {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    const uri = `file:///cache/${encodeURIComponent(file.name)}`;
    this.files.set(uri, new Uint8Array(await file.arrayBuffer()));
    return uri;
  }
}
