import type { Accelerometer } from './accelerometer';
import type { AppHost } from './appHost';
import type { AudioEngine } from './audioEngine';
import type { Display } from './display';
import type { FileStore } from './fileStore';
import type { GlobalEffect } from './globalEffect';
import type { MediaLibrary } from './mediaLibrary';
import type { RingtoneService } from './ringtoneService';
import type { SystemAudio } from './systemAudio';
import type { Database } from '../database/database';

/** Everything outside the JavaScript runtime. An entry point creates these and hands them in. */
export interface Services {
  accelerometer: Accelerometer;
  appHost: AppHost;
  audioEngine: AudioEngine;
  display: Display;
  fileStore: FileStore;
  globalEffect: GlobalEffect;
  mediaLibrary: MediaLibrary;
  ringtoneService: RingtoneService;
  systemAudio: SystemAudio;
  /** Resolves to a migrated database. Rejects, leaving the file intact, when it cannot be opened. */
  openDatabase(): Promise<Database>;
  generateUuid(): string;
}
