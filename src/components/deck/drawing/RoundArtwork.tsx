import type { ComponentProps, ReactNode } from 'react';
import Animated from 'react-native-reanimated';

import { convertUnitsToDp, getBoundsStyle, type Point } from './geometry';
import { radii } from '../../../theme/tokens';
import { Artwork } from '../../track/Artwork';
import type { DeckProps } from '../deckProps';

interface RoundArtworkProps extends Pick<DeckProps, 'size' | 'track'> {
  center?: Point;
  radius: number;
  style: ComponentProps<typeof Animated.View>['style'];
}

export function RoundArtwork({ size, track, center, radius, style }: RoundArtworkProps): ReactNode {
  const width = 2 * radius;
  return (
    <Animated.View style={[getBoundsStyle({ center, width }), style]}>
      <Artwork trackId={track?.id} size={convertUnitsToDp(width, size)} radius={radii.pill} />
    </Animated.View>
  );
}
