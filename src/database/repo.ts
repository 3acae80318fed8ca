import { type ClipRepo, createClipRepo } from './clipRepo';
import type { Database } from './database';
import { createPartyRepo, type PartyRepo } from './partyRepo';
import { createPlaybackRepo, type PlaybackRepo } from './playbackRepo';
import { createPlaylistRepo, type PlaylistRepo } from './playlistRepo';
import { createSettingsRepo, type SettingsRepo } from './settingsRepo';
import { createSoundRepo, type SoundRepo } from './soundRepo';
import { createTrackRepo, type TrackRepo } from './trackRepo';

/** All stored data. Every method is synchronous and throws when SQLite reports an error. */
export interface Repo {
  clips: ClipRepo;
  party: PartyRepo;
  playback: PlaybackRepo;
  playlists: PlaylistRepo;
  settings: SettingsRepo;
  sound: SoundRepo;
  tracks: TrackRepo;
}

export function createRepo(database: Database): Repo {
  return {
    clips: createClipRepo(database),
    party: createPartyRepo(database),
    playback: createPlaybackRepo(database),
    playlists: createPlaylistRepo(database),
    settings: createSettingsRepo(database),
    sound: createSoundRepo(database),
    tracks: createTrackRepo(database),
  };
}
