import { FakeAppHost } from './FakeAppHost';
import { FakeAudioEngine } from './FakeAudioEngine';
import { FakeDatabaseFile } from './FakeDatabaseFile';
import { FakeFileStore } from './FakeFileStore';
import { FakeGlobalEffect } from './FakeGlobalEffect';
import { FakeSystemAudio } from './FakeSystemAudio';
import type { Services } from '../../src/services/services';

export interface FakeServices extends Services {
  appHost: FakeAppHost;
  audioEngine: FakeAudioEngine;
  databaseFile: FakeDatabaseFile;
  fileStore: FakeFileStore;
  globalEffect: FakeGlobalEffect;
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
    systemAudio: new FakeSystemAudio(),
    openDatabase: () => databaseFile.openDatabase(),
    generateUuid: () => crypto.randomUUID(),
    ...overrides,
  };
}
