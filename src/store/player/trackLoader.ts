import { getFileUri } from '../../domain/library/path';
import type { Track } from '../../domain/track';
import { formatArtist } from '../../i18n/format';
import type { AudioEngine, AudioSource } from '../../services/audioEngine';
import type { ArtworkStore } from '../library/artworkStore';

export function createAudioSource(track: Track): AudioSource {
  const { title, durationMs } = track;
  // The media store id in an unavailable track's URI may now name another file.
  const uri = track.isAvailable ? track.uri : getFileUri(track.path);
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
    artwork.getState().setPriorityTrack(track.id);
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
