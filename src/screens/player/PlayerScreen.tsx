import type { ReactNode } from 'react';

import { NothingPlaying } from './NothingPlaying';
import { NowPlaying } from './NowPlaying';
import { Screen } from '../../components/Screen';
import { useCurrentTrack } from '../../hooks/useCurrentTrack';

export function PlayerScreen(): ReactNode {
  const track = useCurrentTrack();
  return <Screen>{track ? <NowPlaying track={track} /> : <NothingPlaying />}</Screen>;
}
