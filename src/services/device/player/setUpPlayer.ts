import TrackPlayer, { AppKilledPlaybackBehavior, Capability } from 'react-native-track-player';

import { POSITION_INTERVAL_MS } from '../../audioEngine';
import { hasErrorCode } from '../hasErrorCode';

export async function setUpPlayer(): Promise<void> {
  try {
    // Without autoHandleInterruptions, a call does not pause the player.
    await TrackPlayer.setupPlayer({ autoHandleInterruptions: true });
  } catch (error) {
    if (!hasErrorCode(error, 'player_already_initialized')) throw error;
  }
  // The native player outlives a JavaScript reload, whereas the new stores start paused.
  await TrackPlayer.pause();
  // Each call of updateOptions replaces all options.
  await TrackPlayer.updateOptions({
    // The behavior that stops playback exits the process, which would end the global effect too.
    android: { appKilledPlaybackBehavior: AppKilledPlaybackBehavior.ContinuePlayback },
    capabilities: [
      Capability.Play,
      Capability.Pause,
      Capability.Stop,
      Capability.SeekTo,
      Capability.SkipToNext,
      Capability.SkipToPrevious,
    ],
    progressUpdateEventInterval: POSITION_INTERVAL_MS / 1000,
  });
}
