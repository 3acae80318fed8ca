import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import type { FakeServices } from './fakes/createFakeServices';

const DATABASE_KEY = 'ampdeck.database';
const FILES_KEY = 'ampdeck.files';

export function loadDatabaseBytes(): Uint8Array | undefined {
  const base64 = localStorage.getItem(DATABASE_KEY);
  return base64 === null ? undefined : fromBase64(base64);
}

export function loadFiles({ fileStore }: FakeServices): void {
  const entries: [string, string][] = JSON.parse(localStorage.getItem(FILES_KEY) ?? '[]');
  entries.forEach(([uri, base64]) => fileStore.files.set(uri, fromBase64(base64)));
}

/** Copies the database and all files but thumbnails to localStorage, so that they survive a reload. */
export function savePreviewData({ databaseFile: { client }, fileStore }: FakeServices): void {
  if (client) localStorage.setItem(DATABASE_KEY, toBase64(client.export()));
  const entries = [...fileStore.files]
    .filter(([uri]) => uri.startsWith('file:') && !uri.includes('/artwork/'))
    .map(([uri, bytes]) => [uri, toBase64(bytes)]);
  localStorage.setItem(FILES_KEY, JSON.stringify(entries));
}
