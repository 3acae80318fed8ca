import { sendIntent } from 'expo-linking';
import { shareAsync } from 'expo-sharing';

import RingtoneModule from '../../../modules/ampdeck-audio/src/RingtoneModule';
import type { RingtoneService } from '../ringtoneService';
import { hasErrorCode } from './hasErrorCode';

let lastRequestId = 0;

export const deviceRingtoneService: RingtoneService = {
  async readPeaks(request, onPeaks, signal) {
    const requestId = ++lastRequestId;
    const cancelRequest = (): void => void RingtoneModule.cancelPeaks(requestId);
    const subscription = RingtoneModule.addListener('onPeaks', (event) => {
      if (event.requestId === requestId && !signal.aborted) onPeaks(event.peaks);
    });
    signal.addEventListener('abort', cancelRequest);
    try {
      await RingtoneModule.readPeaks(requestId, request);
    } finally {
      subscription.remove();
      signal.removeEventListener('abort', cancelRequest);
    }
  },
  async exportClip(request, onProgress) {
    const subscription = RingtoneModule.addListener('onExportProgress', ({ percent }) =>
      onProgress(percent / 100),
    );
    try {
      await RingtoneModule.exportClip(request);
      return 'saved';
    } catch (error) {
      console.warn('Clip export failed:', error);
      return hasErrorCode(error, 'ERR_CLIP_WRITE') ? 'storageFull' : 'undecodable';
    } finally {
      subscription.remove();
    }
  },
  shareClip: (clipUri) => shareAsync(clipUri, { mimeType: 'audio/x-wav' }),
  hasPermission: () => RingtoneModule.canWriteSettings(),
  openPermissionSettings: () => sendIntent('android.settings.action.MANAGE_WRITE_SETTINGS'),
  async setRingtone(clipUri) {
    const isApplied = await RingtoneModule.setRingtone(clipUri);
    if (!isApplied) throw new Error(`Android did not accept ${clipUri} as the ringtone.`);
  },
};
