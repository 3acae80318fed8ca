import { getDocumentAsync } from 'expo-document-picker';

import { deviceFileStore } from './deviceFileStore';

const mockStorage = { files: new Map(), maxFileSize: Infinity };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    uri,
    exists: mockStorage.files.has(uri),
    get size() {
      return mockStorage.files.get(uri)?.length ?? 0;
    },
    create: () => mockStorage.files.set(uri, new Uint8Array()),
    write: (bytes) => mockStorage.files.set(uri, bytes.slice(0, mockStorage.maxFileSize)),
    delete() {
      if (!mockStorage.files.delete(uri)) throw new Error('The file does not exist.');
    },
    moveSync(destination) {
      mockStorage.files.set(destination.uri, mockStorage.files.get(uri));
      mockStorage.files.delete(uri);
    },
  })),
}));

const URI = 'file:///documents/lyrics/1.lrc';
const EXISTING_BYTES = Uint8Array.of(1, 2);
const NEW_BYTES = Uint8Array.of(3, 4, 5);

beforeEach(() => {
  mockStorage.files = new Map([[URI, EXISTING_BYTES]]);
  mockStorage.maxFileSize = Infinity;
});

test('writeBytes replaces the file and leaves no temporary file', () => {
  deviceFileStore.writeBytes(URI, NEW_BYTES);
  expect([...mockStorage.files]).toEqual([[URI, NEW_BYTES]]);
});

test('writeBytes on full storage throws and changes no file', () => {
  mockStorage.maxFileSize = 1;
  expect(() => deviceFileStore.writeBytes(URI, NEW_BYTES)).toThrow('only 1 of 3 bytes');
  expect([...mockStorage.files]).toEqual([[URI, EXISTING_BYTES]]);
});

test.each([
  [URI, 2],
  ['file:///absent', null],
])('getSize(%s) is %p', (uri, expected) => {
  expect(deviceFileStore.getSize(uri)).toBe(expected);
});

test('deleteFile is idempotent', () => {
  deviceFileStore.deleteFile(URI);
  deviceFileStore.deleteFile(URI);
  expect(mockStorage.files.size).toBe(0);
});

test.each([
  [[{ uri: 'content://documents/7' }], 'content://documents/7'],
  [null, null],
])('pickFile maps the assets %j to %p', async (assets, expected) => {
  getDocumentAsync.mockResolvedValue({ assets });
  expect(await deviceFileStore.pickFile()).toBe(expected);
});
