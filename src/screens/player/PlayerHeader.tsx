import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { StackHeader } from '../../components/StackHeader';
import { TrackMenuSheet } from '../../components/track/TrackMenuSheet';
import type { Track, TrackId } from '../../domain/track';

export function PlayerHeader({ track }: { track?: Track }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // An open menu stays on its track when playback advances.
  const [menuTrackId, setMenuTrackId] = useState<TrackId | null>(null);
  return (
    <>
      <StackHeader
        title={t('player.title')}
        leading={
          <IconButton
            icon="sparkles-outline"
            iconSize={24}
            label={t('player.party')}
            onPress={() => navigation.navigate('Party')}
          />
        }
        trailing={
          track && (
            <IconButton
              icon="ellipsis-vertical"
              label={t('common.moreOptions', { name: track.title })}
              onPress={() => setMenuTrackId(track.id)}
            />
          )
        }
      />
      <TrackMenuSheet trackId={menuTrackId} onClose={() => setMenuTrackId(null)} />
    </>
  );
}
