import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaybackStore } from '../../hooks/useStores';
import { IconButton } from '../IconButton';

interface TransportButtonProps {
  iconSize: number;
}

export function PlayPauseButton({ iconSize }: TransportButtonProps): ReactNode {
  const { t } = useTranslation();
  const action = usePlaybackStore((state) => (state.status === 'playing' ? 'pause' : 'play'));
  const runAction = usePlaybackStore((state) => state[action]);
  const label = t(`common.playback.${action}`);
  return <IconButton icon={action} iconSize={iconSize} label={label} onPress={runAction} />;
}

export function SkipButton({
  direction,
  iconSize,
}: TransportButtonProps & { direction: 'previous' | 'next' }): ReactNode {
  const { t } = useTranslation();
  const isNext = direction === 'next';
  const skipTrack = usePlaybackStore((state) => (isNext ? state.skipToNext : state.skipToPrevious));
  return (
    <IconButton
      icon={isNext ? 'play-skip-forward' : 'play-skip-back'}
      iconSize={iconSize}
      label={t(`common.playback.${direction}`)}
      onPress={skipTrack}
    />
  );
}
