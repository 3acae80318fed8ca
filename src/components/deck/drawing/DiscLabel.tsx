import type { ReactNode } from 'react';
import { useAnimatedStyle } from 'react-native-reanimated';

import type { Point } from './geometry';
import { RoundArtwork } from './RoundArtwork';
import type { DeckProps } from '../deckProps';

interface DiscLabelProps extends DeckProps {
  center?: Point;
  radius: number;
}

/** The only part of a disc that rotates: the rest is rotationally symmetric or a reflection. */
export function DiscLabel({ motion, ...artworkProps }: DiscLabelProps): ReactNode {
  const spinStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${motion.get().discDegrees % 360}deg` }],
  }));
  return <RoundArtwork {...artworkProps} style={spinStyle} />;
}
