import { PermissionsAndroid, Platform } from 'react-native';

import type { RouteTracker } from './routeTracker';
import GlobalEffectModule from '../../../modules/ampdeck-audio/src/GlobalEffectModule';
import {
  computeGlobalEffectParameters,
  GLOBAL_CUTOFFS_HZ,
} from '../../domain/sound/globalEffectParameters';
import type { GlobalEffect, GlobalEffectNotification } from '../globalEffect';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;

function logFailure(error: unknown): void {
  console.warn('A global effect call failed.', error);
}

export function createDeviceGlobalEffect(routeTracker: RouteTracker): GlobalEffect {
  /** Null unless the effect is starting or running. */
  let activeNotification: GlobalEffectNotification | null = null;
  let needsPermissionRequest = Number(Platform.Version) >= NOTIFICATION_PERMISSION_API_LEVEL;

  /** The service runs without the permission, but its notification and Stop action are hidden. */
  async function requestNotificationPermission(): Promise<void> {
    needsPermissionRequest = false;
    const result = await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
    if (result === 'granted' && activeNotification) {
      await GlobalEffectModule.start(activeNotification, GLOBAL_CUTOFFS_HZ);
    }
  }

  GlobalEffectModule.addListener('onStop', () => {
    activeNotification = null;
  });

  return {
    async start(notification) {
      activeNotification = notification;
      if (!(await GlobalEffectModule.start(notification, GLOBAL_CUTOFFS_HZ).catch(logFailure))) {
        activeNotification = null;
        return 'refused';
      }
      if (needsPermissionRequest) requestNotificationPermission().catch(logFailure);
      return 'started';
    },
    stop() {
      activeNotification = null;
      GlobalEffectModule.stop().catch(logFailure);
    },
    setParameters(parameters, rampMs) {
      const { revision } = routeTracker.getRoute();
      const globalParameters = computeGlobalEffectParameters(parameters);
      GlobalEffectModule.setParameters(globalParameters, rampMs, revision).catch(logFailure);
    },
    setNeutral() {
      GlobalEffectModule.setNeutral().catch(logFailure);
    },
    onStop(listener) {
      const subscription = GlobalEffectModule.addListener('onStop', ({ reason }) =>
        listener(reason),
      );
      return () => subscription.remove();
    },
  };
}
