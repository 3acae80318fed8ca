import type { Database } from './database';
import { createPlaybackRepo, type PlaybackRepo } from './playbackRepo';
import { createSettingsRepo, type SettingsRepo } from './settingsRepo';
import { createSoundRepo, type SoundRepo } from './soundRepo';

/** All stored data. Every method is synchronous and throws when SQLite reports an error. */
export interface Repo {
  playback: PlaybackRepo;
  settings: SettingsRepo;
  sound: SoundRepo;
}

export function createRepo(database: Database): Repo {
  return {
    playback: createPlaybackRepo(database),
    settings: createSettingsRepo(database),
    sound: createSoundRepo(database),
  };
}
