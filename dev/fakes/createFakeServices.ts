import { FakeAppHost } from './FakeAppHost';
import { FakeAudioEngine } from './FakeAudioEngine';
import { FakeDatabaseFile } from './FakeDatabaseFile';
import { FakeFileStore } from './FakeFileStore';
import { FakeGlobalEffect } from './FakeGlobalEffect';
import { FakeMediaLibrary } from './FakeMediaLibrary';
import { FakeSystemAudio } from './FakeSystemAudio';
import type { Services } from '../../src/services/services';

export interface FakeServices extends Services {
  appHost: FakeAppHost;
  audioEngine: FakeAudioEngine;
  databaseFile: FakeDatabaseFile;
  fileStore: FakeFileStore;
  globalEffect: FakeGlobalEffect;
  mediaLibrary: FakeMediaLibrary;
  systemAudio: FakeSystemAudio;
}

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const { databaseFile = new FakeDatabaseFile(), fileStore = new FakeFileStore() } = overrides;
  return {
    appHost: new FakeAppHost(),
    audioEngine: new FakeAudioEngine(),
    databaseFile,
    fileStore,
    globalEffect: new FakeGlobalEffect(),
    mediaLibrary: new FakeMediaLibrary(fileStore),
    systemAudio: new FakeSystemAudio(),
    openDatabase: () => databaseFile.openDatabase(),
    generateUuid: () => crypto.randomUUID(),
    ...overrides,
  };
}
