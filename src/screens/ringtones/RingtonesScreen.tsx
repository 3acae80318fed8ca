import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClipCard } from './ClipCard';
import { EmptyState } from '../../components/EmptyState';
import { RingtonePermissionSheet } from '../../components/ringtone/RingtonePermissionSheet';
import { useStopPreviewOnBlur } from '../../components/ringtone/useStopPreviewOnBlur';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { StackHeader } from '../../components/StackHeader';
import type { RingtoneClip } from '../../domain/ringtone/clip';
import { useClipPreviewStore, useClipStore } from '../../hooks/useStores';

export function RingtonesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clips = useClipStore((state) => state.clips);
  const deleteClip = useClipStore((state) => state.deleteClip);
  const stopPreview = useClipPreviewStore((state) => state.stopPreview);
  const [clipToDelete, setClipToDelete] = useState<RingtoneClip | null>(null);
  useStopPreviewOnBlur();

  function confirmDeletion(): void {
    stopPreview();
    if (clipToDelete) deleteClip(clipToDelete);
    setClipToDelete(null);
  }

  return (
    <Screen>
      <StackHeader title={t('ringtone.list.title')} />
      {clips.length > 0 ? (
        <ScrollColumn>
          {clips.map((clip) => (
            <ClipCard key={clip.id} clip={clip} onDelete={() => setClipToDelete(clip)} />
          ))}
        </ScrollColumn>
      ) : (
        <EmptyState
          icon="notifications-outline"
          title={t('ringtone.list.emptyTitle')}
          message={t('ringtone.list.emptyMessage')}
          action={{
            label: t('ringtone.list.emptyAction'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Library' }),
          }}
        />
      )}
      <ConfirmSheet
        isOpen={clipToDelete !== null}
        tone="danger"
        icon="trash-outline"
        title={t('ringtone.list.deleteTitle')}
        message={t('ringtone.list.deleteMessage', { name: clipToDelete?.name })}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setClipToDelete(null)}
      />
      <RingtonePermissionSheet />
    </Screen>
  );
}
