import TrackPlayer, { State, type TrackMetadataBase } from 'react-native-track-player';

import type { EnqueueCommand } from './commandQueue';
import { createPlaybackMonitor, type PlaybackMonitor } from './playbackMonitor';
import type { AudioEngine, AudioSource } from '../../audioEngine';

// A blank `url` or `artwork` crashes the player natively. This URL fails like any missing file.
const MISSING_FILE_URL = 'file:///missing';

type Transport = Pick<AudioEngine, 'load' | 'setArtwork' | 'play' | 'pause' | 'stop' | 'seek'> &
  PlaybackMonitor['events'];

function getMetadata({ title, artist, durationMs }: AudioSource): TrackMetadataBase {
  return { title, artist, duration: durationMs / 1000 };
}

/** `prepareOutput` runs before each `play`, which is abandoned if it rejects. */
export function createTransport(
  enqueueCommand: EnqueueCommand,
  prepareOutput: () => Promise<void>,
): Transport {
  const { events, runCommand } = createPlaybackMonitor(enqueueCommand);
  let currentSource: AudioSource | null = null;

  return {
    ...events,
    load(source, positionMs) {
      currentSource = source;
      void runCommand('load', async () => {
        const url = source.uri.trim() === '' ? MISSING_FILE_URL : source.uri;
        await TrackPlayer.load({ ...getMetadata(source), url });
        if (positionMs > 0) await TrackPlayer.seekTo(positionMs / 1000);
      });
    },
    setArtwork(uri) {
      if (!currentSource || uri.trim() === '') return;
      // An update clears every field that it omits.
      const metadata = { ...getMetadata(currentSource), artwork: uri };
      void enqueueCommand(() => TrackPlayer.updateNowPlayingMetadata(metadata));
    },
    play() {
      void runCommand('play', async () => {
        await prepareOutput();
        const { state } = await TrackPlayer.getPlaybackState();
        if (state === State.Ended) await TrackPlayer.seekTo(0);
        await TrackPlayer.acquireWakeLock();
        await TrackPlayer.play();
      });
    },
    pause: () => runCommand('pause', () => TrackPlayer.pause()),
    stop() {
      currentSource = null;
      void runCommand('stop', () => TrackPlayer.reset());
    },
    seek(positionMs) {
      void runCommand('seek', async () => {
        await TrackPlayer.seekTo(positionMs / 1000);
        // The player is idle after an error. In every other state this does nothing.
        await TrackPlayer.retry();
      });
    },
  };
}
