import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RingtoneClip } from '../../domain/ringtone/clip';
import { i18n } from '../../i18n/i18n';
import { type LifecycleStore, subscribeToResume } from '../lifecycleStore';
import type { StoreContext } from '../storeContext';

interface SystemRingtoneState {
  /** The clip for which the user is being asked to open the permission settings. */
  promptClip: RingtoneClip | null;
  /** Makes `clip` the ringtone, or prompts for the permission first. */
  setRingtone(clip: RingtoneClip): Promise<void>;
  /** Opens system settings, and makes `clip` the ringtone when the user returns from them. */
  requestPermission(clip: RingtoneClip): Promise<void>;
  dismissPrompt(): void;
}

export type SystemRingtoneStore = StoreApi<SystemRingtoneState>;

export function createSystemRingtoneStore(
  { services: { ringtoneService }, showToast }: StoreContext,
  { lifecycle }: { lifecycle: LifecycleStore },
): SystemRingtoneStore {
  let pendingClip: RingtoneClip | null = null;

  const store: SystemRingtoneStore = createStore((set) => ({
    promptClip: null,
    async setRingtone(clip) {
      if (!ringtoneService.hasPermission()) return set({ promptClip: clip });
      try {
        await ringtoneService.setRingtone(clip.outputUri);
        showToast({ type: 'success', message: i18n.t('ringtone.set.done', { name: clip.name }) });
      } catch (error) {
        console.warn('Setting the ringtone failed:', error);
        showToast({ type: 'error', message: i18n.t('ringtone.set.failed') });
      }
    },
    async requestPermission(clip) {
      set({ promptClip: null });
      pendingClip = clip;
      try {
        await ringtoneService.openPermissionSettings();
      } catch (error) {
        console.warn('Opening the permission settings failed:', error);
        // The clip stays pending, because the message asks the user to open the settings manually.
        showToast({ type: 'error', message: i18n.t('ringtone.permission.openFailed') });
      }
    },
    dismissPrompt: () => set({ promptClip: null }),
  }));

  function resumeRequest(): void {
    const clip = pendingClip;
    if (!clip) return;
    pendingClip = null;
    const { setRingtone, requestPermission } = store.getState();
    if (ringtoneService.hasPermission()) return void setRingtone(clip);
    showToast({
      type: 'error',
      message: i18n.t('ringtone.permission.denied'),
      action: { label: i18n.t('common.retry'), onPress: () => void requestPermission(clip) },
    });
  }

  subscribeToResume(lifecycle, resumeRequest);
  return store;
}
