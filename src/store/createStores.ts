import { type ArtworkStore, createArtworkStore } from './library/artworkStore';
import { createLibraryStore, type LibraryStore } from './library/libraryStore';
import { createPlaylistStore, type PlaylistStore } from './library/playlistStore';
import { createScanStore, type ScanStore } from './library/scanStore';
import { createLifecycleStore, type LifecycleStore } from './lifecycleStore';
import { connectPartySession } from './party/connectPartySession';
import { createPartyStore, type PartyStore } from './party/partyStore';
import { connectAutoAdvance } from './player/connectAutoAdvance';
import { connectPlaybackPersistence } from './player/connectPlaybackPersistence';
import { connectRemoteCommands } from './player/connectRemoteCommands';
import { createLyricsStore, type LyricsStore } from './player/lyricsStore';
import { createPlaybackStore, type PlaybackStore } from './player/playbackStore';
import { createQueueStore, type QueueStore } from './player/queueStore';
import { createSleepTimerStore, type SleepTimerStore } from './player/sleepTimerStore';
import { type ClipPreviewStore, createClipPreviewStore } from './ringtone/clipPreviewStore';
import { type ClipStore, createClipStore } from './ringtone/clipStore';
import {
  createSystemRingtoneStore,
  type SystemRingtoneStore,
} from './ringtone/systemRingtoneStore';
import { createWaveformStore, type WaveformStore } from './ringtone/waveformStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { type BoostStore, createBoostStore } from './sound/boostStore';
import { createEffectStore, type EffectStore } from './sound/effectStore';
import { createEqualizerStore, type EqualizerStore } from './sound/equalizerStore';
import { createOtherAppsStore, type OtherAppsStore } from './sound/otherAppsStore';
import { createProfileStore, type ProfileStore } from './sound/profileStore';
import { createSystemLevelStore, type SystemLevelStore } from './sound/systemLevelStore';
import { createStoreContext } from './storeContext';
import { createToastStore, type ToastStore } from './toastStore';
import type { Repo } from '../database/repo';
import type { Services } from '../services/services';

export interface Stores {
  artwork: ArtworkStore;
  boost: BoostStore;
  clipPreview: ClipPreviewStore;
  clips: ClipStore;
  effects: EffectStore;
  equalizer: EqualizerStore;
  library: LibraryStore;
  lifecycle: LifecycleStore;
  lyrics: LyricsStore;
  otherApps: OtherAppsStore;
  party: PartyStore;
  playback: PlaybackStore;
  playlists: PlaylistStore;
  profiles: ProfileStore;
  queue: QueueStore;
  scan: ScanStore;
  settings: SettingsStore;
  sleepTimer: SleepTimerStore;
  systemLevels: SystemLevelStore;
  systemRingtone: SystemRingtoneStore;
  toasts: ToastStore;
  waveform: WaveformStore;
}

/** Creates the stores in dependency order. They live as long as the JavaScript runtime. */
export function createStores(services: Services, repo: Repo): Stores {
  const toasts = createToastStore();
  const context = createStoreContext(services, repo, toasts);
  const lifecycle = createLifecycleStore(context);
  const settings = createSettingsStore(context, { lifecycle });

  const library = createLibraryStore(context, { settings });
  const artwork = createArtworkStore(context, { library });
  const playlists = createPlaylistStore(context, { library });
  const lyrics = createLyricsStore(context, { library });

  const queue = createQueueStore(context, { library });
  const playback = createPlaybackStore(context, { queue, artwork });
  const sleepTimer = createSleepTimerStore(context, { playback });
  connectAutoAdvance(context, { queue, playback, sleepTimer });
  connectPlaybackPersistence(context, { lifecycle, queue, playback });
  connectRemoteCommands(context, { playback });

  const profiles = createProfileStore(context, { settings });
  const boost = createBoostStore({ settings, profiles });
  const equalizer = createEqualizerStore(context, { profiles });
  const effects = createEffectStore(context, { settings, profiles, equalizer });
  const otherApps = createOtherAppsStore(context, { lifecycle, settings, effects, playback });
  const systemLevels = createSystemLevelStore(context, { lifecycle, profiles });

  const party = createPartyStore(context);
  connectPartySession(context, { lifecycle, party });

  const waveform = createWaveformStore(context);
  const clips = createClipStore(context);
  const clipPreview = createClipPreviewStore(context, { lifecycle, playback, sleepTimer });
  const systemRingtone = createSystemRingtoneStore(context, { lifecycle });

  // This is last so that a failed read above leaves no scan to overwrite the tracks after Retry.
  const scan = createScanStore(context, { lifecycle, library });

  return {
    artwork,
    boost,
    clipPreview,
    clips,
    effects,
    equalizer,
    library,
    lifecycle,
    lyrics,
    otherApps,
    party,
    playback,
    playlists,
    profiles,
    queue,
    scan,
    settings,
    sleepTimer,
    systemLevels,
    systemRingtone,
    toasts,
    waveform,
  };
}
