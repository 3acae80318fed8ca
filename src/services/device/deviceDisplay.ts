import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Display } from '../display';

/** Both calls reject when Android has destroyed the activity, and with it the window to keep on. */
function logFailure(error: unknown): void {
  console.warn('Could not change the keep-awake flag:', error);
}

export const deviceDisplay: Display = {
  keepAwake() {
    activateKeepAwakeAsync().catch(logFailure);
    return () => void deactivateKeepAwake().catch(logFailure);
  },
};
