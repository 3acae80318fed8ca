import { FakeAccelerometer } from './FakeAccelerometer';
import { FakeAppHost } from './FakeAppHost';
import { FakeAudioEngine } from './FakeAudioEngine';
import { FakeDatabaseFile } from './FakeDatabaseFile';
import { FakeDisplay } from './FakeDisplay';
import { FakeFileStore } from './FakeFileStore';
import { FakeGlobalEffect } from './FakeGlobalEffect';
import { FakeMediaLibrary } from './FakeMediaLibrary';
import { FakeRingtoneService } from './FakeRingtoneService';
import { FakeSystemAudio } from './FakeSystemAudio';
import type { Services } from '../../src/services/services';

export interface FakeServices extends Services {
  accelerometer: FakeAccelerometer;
  appHost: FakeAppHost;
  audioEngine: FakeAudioEngine;
  databaseFile: FakeDatabaseFile;
  display: FakeDisplay;
  fileStore: FakeFileStore;
  globalEffect: FakeGlobalEffect;
  mediaLibrary: FakeMediaLibrary;
  ringtoneService: FakeRingtoneService;
  systemAudio: FakeSystemAudio;
}

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const {
    appHost = new FakeAppHost(),
    databaseFile = new FakeDatabaseFile(),
    fileStore = new FakeFileStore(),
  } = overrides;
  return {
    accelerometer: new FakeAccelerometer(),
    appHost,
    audioEngine: new FakeAudioEngine(),
    databaseFile,
    display: new FakeDisplay(),
    fileStore,
    globalEffect: new FakeGlobalEffect(),
    mediaLibrary: new FakeMediaLibrary(fileStore),
    ringtoneService: new FakeRingtoneService(appHost, fileStore),
    systemAudio: new FakeSystemAudio(),
    openDatabase: () => databaseFile.openDatabase(),
    generateUuid: () => crypto.randomUUID(),
    ...overrides,
  };
}
