import { createDeviceAudioEngine } from '../../src/services/device/deviceAudioEngine';
import { createRouteTracker } from '../../src/services/device/routeTracker';

jest.mock('react-native-track-player', () => jest.requireActual('./fakeTrackPlayer'));
jest.mock('expo', () => jest.requireActual('./fakeNativeModules'));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

export const SOURCE = {
  uri: 'content://media/external/audio/media/1',
  title: 'Afterglow',
  artist: 'Mira Vale',
  durationMs: 222_000,
};

/** Creates the phone's audio engine over stand-ins for the track player and the Kotlin modules. */
export function createTestEngine() {
  return createDeviceAudioEngine(createRouteTracker());
}

export function flushCommands() {
  return jest.advanceTimersByTimeAsync(0);
}
