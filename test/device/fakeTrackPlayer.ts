// Replaces react-native-track-player in tests, with the behavior of its patched Android code.
import { EventEmitter } from 'node:events';

/** Stands in for a string enum: each member's value is its name. */
function createEnum() {
  return new Proxy({}, { get: (_target, name) => name });
}

export const Event = createEnum();
export const State = createEnum();
export const Capability = createEnum();
export const AppKilledPlaybackBehavior = createEnum();

const emitter = new EventEmitter();
const TrackPlayer = {};
export default TrackPlayer;

export const nativePlayer = {};

export function emitPlayerEvent(event, payload) {
  emitter.emit(event, payload);
}

export function updateNativePlayer(changes) {
  Object.assign(nativePlayer, changes);
  emitPlayerEvent(Event.PlaybackState);
}

function getState() {
  const { state, playWhenReady } = nativePlayer;
  return state === State.Ready && playWhenReady ? State.Playing : state;
}

function recoverFrom(state) {
  if (nativePlayer.state === state) updateNativePlayer({ state: State.Ready });
}

const commands = {
  setupPlayer() {},
  updateOptions() {},
  getPlaybackState: () => ({ state: getState() }),
  getPlayWhenReady: () => nativePlayer.playWhenReady,
  load: (track) => updateNativePlayer({ track, positionSeconds: 0, state: State.Ready }),
  updateNowPlayingMetadata(metadata) {
    nativePlayer.track = { url: nativePlayer.track.url, ...metadata };
  },
  play() {
    updateNativePlayer({ playWhenReady: true, volumeAtPlay: nativePlayer.volume });
    recoverFrom(State.Error);
  },
  pause: () => updateNativePlayer({ playWhenReady: false, volumeAtPause: nativePlayer.volume }),
  reset: () => updateNativePlayer({ track: null, playWhenReady: false, state: State.None }),
  retry: () => recoverFrom(State.Error),
  seekTo(positionSeconds) {
    nativePlayer.positionSeconds = positionSeconds;
    recoverFrom(State.Ended);
  },
  setVolume: (volume) => Object.assign(nativePlayer, { volume }),
  acquireWakeLock: () => Object.assign(nativePlayer, { hasWakeLock: true }),
  abandonWakeLock: () => Object.assign(nativePlayer, { hasWakeLock: false }),
};

beforeEach(() => {
  emitter.removeAllListeners();
  Object.assign(nativePlayer, {
    track: null,
    state: State.None,
    playWhenReady: false,
    positionSeconds: 0,
    volume: 1,
    volumeAtPlay: null,
    volumeAtPause: null,
    hasWakeLock: false,
  });
  TrackPlayer.addEventListener = (event, listener) => emitter.on(event, listener);
  for (const [name, command] of Object.entries(commands)) {
    TrackPlayer[name] = jest.fn(async (...args) => command(...args));
  }
});
