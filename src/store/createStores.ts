import { type ArtworkStore, createArtworkStore } from './artworkStore';
import { type BoostStore, createBoostStore } from './boostStore';
import { type ClipPreviewStore, createClipPreviewStore } from './clipPreviewStore';
import { type ClipStore, createClipStore } from './clipStore';
import { connectAutoAdvance } from './connectAutoAdvance';
import { connectPartySession } from './connectPartySession';
import { connectPlaybackPersistence } from './connectPlaybackPersistence';
import { connectRemoteCommands } from './connectRemoteCommands';
import { createEffectStore, type EffectStore } from './effectStore';
import { createEqualizerStore, type EqualizerStore } from './equalizerStore';
import { createLibraryStore, type LibraryStore } from './libraryStore';
import { createLifecycleStore, type LifecycleStore } from './lifecycleStore';
import { createLyricsStore, type LyricsStore } from './lyricsStore';
import { createOtherAppsStore, type OtherAppsStore } from './otherAppsStore';
import { createPartyStore, type PartyStore } from './partyStore';
import { createPlaybackStore, type PlaybackStore } from './playbackStore';
import { createPlaylistStore, type PlaylistStore } from './playlistStore';
import { createProfileStore, type ProfileStore } from './profileStore';
import { createQueueStore, type QueueStore } from './queueStore';
import { createScanStore, type ScanStore } from './scanStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createSleepTimerStore, type SleepTimerStore } from './sleepTimerStore';
import { createStoreContext } from './storeContext';
import { createSystemLevelStore, type SystemLevelStore } from './systemLevelStore';
import { createSystemRingtoneStore, type SystemRingtoneStore } from './systemRingtoneStore';
import { createToastStore, type ToastStore } from './toastStore';
import { createWaveformStore, type WaveformStore } from './waveformStore';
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
