import type { ArtworkStore } from './artworkStore';
import type { Track } from '../domain/track';
import { formatArtist } from '../i18n/format';
import type { AudioEngine, AudioSource } from '../services/audioEngine';

export function createAudioSource(track: Track): AudioSource {
  const { uri, title, durationMs } = track;
  return { uri, title, durationMs, artist: formatArtist(track) };
}

interface TrackLoader {
  /** Loads `track` into the engine and then its artwork into the notification. */
  loadTrack(track: Track, positionMs: number): void;
  isLoaded(): boolean;
  /** Records that the engine no longer holds a playable source. */
  invalidateSource(): void;
}

export function createTrackLoader(audioEngine: AudioEngine, artwork: ArtworkStore): TrackLoader {
  let loadedTrack: Track | null = null;

  async function loadArtwork(track: Track): Promise<void> {
    const artworkUri = await artwork.getState().loadArtwork(track.id);
    if (artworkUri && loadedTrack === track) audioEngine.setArtwork(artworkUri);
  }

  return {
    loadTrack(track, positionMs) {
      loadedTrack = track;
      audioEngine.load(createAudioSource(track), positionMs);
      void loadArtwork(track);
    },
    isLoaded: () => loadedTrack !== null,
    invalidateSource() {
      loadedTrack = null;
    },
  };
}
