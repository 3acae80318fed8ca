import type { SharedValue } from 'react-native-reanimated';

import type { DeckMotion } from './deckMotion';
import type { Track } from '../../domain/track';

export interface DeckProps {
  /** The side of the deck's square, in dp. */
  size: number;
  /** Undefined shows the artwork placeholder. */
  track: Track | undefined;
  motion: SharedValue<DeckMotion>;
}
