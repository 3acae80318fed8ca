import type { ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { Deck } from './Deck';
import { type DeckMotion, STOPPED_MOTION } from './deckMotion';
import type { DeckStyle } from '../../domain/settings';
import { useCurrentTrack } from '../../hooks/useCurrentTrack';

/** A pose in mid-playback, with a spectrum that ripples and falls toward the treble. */
const PREVIEW_MOTION: DeckMotion = {
  ...STOPPED_MOTION,
  speed: 1,
  progress: 0.3,
  bands: STOPPED_MOTION.bands.map((_, index) => 0.78 - 0.004 * index + 0.09 * Math.cos(index)),
  bass: { ...STOPPED_MOTION.bass, level: 0.7 },
};

interface DeckPreviewProps {
  deckStyle: DeckStyle;
  size: number;
}

/** A still deck with the current track's artwork. */
export function DeckPreview({ deckStyle, size }: DeckPreviewProps): ReactNode {
  const track = useCurrentTrack();
  const motion = useSharedValue(PREVIEW_MOTION);
  return <Deck deckStyle={deckStyle} size={size} track={track} motion={motion} />;
}
