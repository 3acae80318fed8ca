import { isEngineInUse, type PlaybackStore } from './playbackStore';
import type { StoreContext } from '../storeContext';

/** Routes notification, lock-screen and headset commands to the actions that the screens call. */
export function connectRemoteCommands(
  { services: { audioEngine } }: StoreContext,
  { playback }: { playback: PlaybackStore },
): void {
  const actions = playback.getState();
  const handlers = {
    play: actions.play,
    pause: actions.pause,
    playPause: () => (isEngineInUse(playback.getState()) ? actions.pause() : actions.play()),
    stop: actions.stop,
    next: actions.skipToNext,
    previous: actions.skipToPrevious,
  };
  audioEngine.onRemoteCommand((command) => {
    if (command.type === 'seek') actions.seek(command.positionMs);
    else void handlers[command.type]();
  });
}
