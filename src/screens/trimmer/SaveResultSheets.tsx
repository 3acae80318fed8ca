import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatClipDetails } from '../../components/ringtone/formatClip';
import { RingtonePermissionSheet } from '../../components/ringtone/RingtonePermissionSheet';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { TrackCard } from '../../components/track/TrackCard';
import { useClipStore, useSystemRingtoneStore } from '../../hooks/useStores';
import type { SaveResult } from '../../store/ringtone/clipStore';

interface SaveResultSheetsProps {
  result: SaveResult | null;
  onRetry(): void;
  onClose(): void;
}

export function SaveResultSheets({ result, onRetry, onClose }: SaveResultSheetsProps): ReactNode {
  const { t } = useTranslation();
  const shareClip = useClipStore((state) => state.shareClip);
  const setRingtone = useSystemRingtoneStore((state) => state.setRingtone);
  const clip = result?.status === 'saved' ? result.clip : null;
  const cause = result?.status === 'failed' ? result.cause : 'undecodable';

  function handleSetRingtone(): void {
    onClose();
    if (clip) void setRingtone(clip);
  }

  return (
    <>
      <ConfirmSheet
        isOpen={clip !== null}
        tone="neutral"
        icon="checkmark"
        title={t('ringtone.saved.title')}
        message={t('ringtone.saved.message')}
        confirmLabel={t('ringtone.set.action')}
        secondaryAction={{
          icon: 'share-social-outline',
          label: t('ringtone.share'),
          onPress: () => clip && void shareClip(clip),
        }}
        onConfirm={handleSetRingtone}
        onCancel={onClose}
      >
        {clip && (
          <TrackCard
            track={{ id: clip.sourceTrackId, title: clip.name }}
            details={formatClipDetails(clip)}
          />
        )}
      </ConfirmSheet>
      <ConfirmSheet
        isOpen={result?.status === 'failed'}
        tone="warning"
        icon={cause === 'storageFull' ? 'server-outline' : 'alert-circle-outline'}
        title={t(`ringtone.errors.${cause}.title`)}
        message={t(`ringtone.errors.${cause}.message`)}
        confirmLabel={t('common.retry')}
        onConfirm={onRetry}
        onCancel={onClose}
      />
      <RingtonePermissionSheet />
    </>
  );
}
