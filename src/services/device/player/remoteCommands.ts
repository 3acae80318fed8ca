import TrackPlayer, { Event } from 'react-native-track-player';

import type { AudioEngine, RemoteCommand } from '../../audioEngine';
import { createEmitter } from '../../emitter';

const BUTTON_EVENTS = [
  [Event.RemotePlay, 'play'],
  [Event.RemotePause, 'pause'],
  [Event.RemotePlayPause, 'playPause'],
  [Event.RemoteStop, 'stop'],
  [Event.RemoteNext, 'next'],
  [Event.RemotePrevious, 'previous'],
] as const;

/** The track player only reports remote commands; it executes none of them natively. */
export function observeRemoteCommands(): AudioEngine['onRemoteCommand'] {
  const { emit, subscribe } = createEmitter<RemoteCommand>();
  for (const [event, type] of BUTTON_EVENTS) {
    TrackPlayer.addEventListener(event, () => emit({ type }));
  }
  TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) => {
    emit({ type: 'seek', positionMs: Math.round(position * 1000) });
  });
  return subscribe;
}
