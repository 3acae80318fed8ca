import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClipPlayButton } from './ClipPlayButton';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { formatClipDetails } from '../../components/ringtone/formatClip';
import { TrackCard } from '../../components/track/TrackCard';
import type { RingtoneClip } from '../../domain/ringtone/clip';
import { useClipStore, useSystemRingtoneStore } from '../../hooks/useStores';
import { spacing } from '../../theme/tokens';

interface ClipCardProps {
  clip: RingtoneClip;
  onDelete(): void;
}

export function ClipCard({ clip, onDelete }: ClipCardProps): ReactNode {
  const { t } = useTranslation();
  const shareClip = useClipStore((state) => state.shareClip);
  const setRingtone = useSystemRingtoneStore((state) => state.setRingtone);
  return (
    <TrackCard
      track={{ id: clip.sourceTrackId, title: clip.name }}
      details={formatClipDetails(clip)}
      trailing={<ClipPlayButton clip={clip} />}
    >
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon="notifications-outline"
          label={t('ringtone.set.action')}
          onPress={() => void setRingtone(clip)}
          style={styles.setButton}
        />
        <IconButton
          variant="round"
          icon="share-social-outline"
          iconSize={20}
          label={t('ringtone.list.share', { name: clip.name })}
          onPress={() => void shareClip(clip)}
        />
        <IconButton
          variant="round"
          icon="trash-outline"
          iconSize={20}
          label={t('ringtone.list.delete', { name: clip.name })}
          onPress={onDelete}
        />
      </View>
    </TrackCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  setButton: { flex: 1 },
});
