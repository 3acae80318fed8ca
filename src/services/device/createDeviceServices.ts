import { randomUUID } from 'expo-crypto';
import TrackPlayer from 'react-native-track-player';

import { deviceAccelerometer } from './deviceAccelerometer';
import { deviceAppHost } from './deviceAppHost';
import { createDeviceAudioEngine } from './deviceAudioEngine';
import { deviceDisplay } from './deviceDisplay';
import { deviceFileStore } from './deviceFileStore';
import { createDeviceGlobalEffect } from './deviceGlobalEffect';
import { deviceMediaLibrary } from './deviceMediaLibrary';
import { deviceRingtoneService } from './deviceRingtoneService';
import { deviceSystemAudio } from './deviceSystemAudio';
import { openDeviceDatabase } from './openDeviceDatabase';
import { createRouteTracker } from './routeTracker';
import type { Services } from '../services';

/** Never resolves, because React Native runs timers in the background only during a task. */
function runPlaybackService(): Promise<void> {
  return new Promise(() => {});
}

/** Call once, at the top level of the entry point: Android can start the bundle with no activity. */
export function createDeviceServices(): Services {
  TrackPlayer.registerPlaybackService(() => runPlaybackService);
  const routeTracker = createRouteTracker();
  return {
    accelerometer: deviceAccelerometer,
    appHost: deviceAppHost,
    audioEngine: createDeviceAudioEngine(routeTracker),
    display: deviceDisplay,
    fileStore: deviceFileStore,
    globalEffect: createDeviceGlobalEffect(routeTracker),
    mediaLibrary: deviceMediaLibrary,
    ringtoneService: deviceRingtoneService,
    systemAudio: deviceSystemAudio,
    openDatabase: openDeviceDatabase,
    generateUuid: randomUUID,
  };
}
