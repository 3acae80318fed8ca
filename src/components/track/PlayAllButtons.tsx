import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrackId } from '../../domain/track';
import { usePlaybackStore } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { ButtonRow } from '../ButtonRow';
import { IconButton } from '../IconButton';

interface PlayAllButtonsProps {
  trackIds: readonly TrackId[];
  /** Renders two icon buttons for a toolbar. */
  isCompact?: boolean;
  onPlay?(): void;
}

export function PlayAllButtons({
  trackIds,
  isCompact = false,
  onPlay,
}: PlayAllButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const playTracks = usePlaybackStore((state) => state.playTracks);

  function playAll(shuffle: boolean): void {
    playTracks(trackIds, { shuffle });
    onPlay?.();
  }

  const disabled = trackIds.length === 0;
  const playProps = { label: t('library.playAll'), disabled, onPress: () => playAll(false) };
  const shuffleProps = { label: t('library.shuffle'), disabled, onPress: () => playAll(true) };
  if (isCompact) {
    return (
      <>
        <IconButton {...playProps} icon="play" variant="round" color={accent} />
        <IconButton {...shuffleProps} icon="shuffle" variant="round" color={accent} />
      </>
    );
  }
  return (
    <ButtonRow
      left={{ ...playProps, icon: 'play' }}
      right={{ ...shuffleProps, icon: 'shuffle', variant: 'secondary' }}
    />
  );
}
