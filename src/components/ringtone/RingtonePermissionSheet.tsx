import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSystemRingtoneStore } from '../../hooks/useStores';
import { ConfirmSheet } from '../sheet/ConfirmSheet';

/** Explains the system screen that grants the permission. Only the focused screen's sheet opens. */
export function RingtonePermissionSheet(): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const clip = useSystemRingtoneStore((state) => state.promptClip);
  const requestPermission = useSystemRingtoneStore((state) => state.requestPermission);
  const dismissPrompt = useSystemRingtoneStore((state) => state.dismissPrompt);
  return (
    <ConfirmSheet
      isOpen={isFocused && clip !== null}
      tone="neutral"
      icon="notifications-outline"
      title={t('ringtone.permission.title')}
      message={t('ringtone.permission.message')}
      confirmLabel={t('ringtone.permission.open')}
      onConfirm={() => clip && void requestPermission(clip)}
      onCancel={dismissPrompt}
    />
  );
}
