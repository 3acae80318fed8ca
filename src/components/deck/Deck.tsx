import { type ComponentType, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CassetteDeck } from './cassette/CassetteDeck';
import { CdDeck } from './cd/CdDeck';
import type { DeckProps } from './deckProps';
import { RingDeck } from './ring/RingDeck';
import { VinylDeck } from './turntable/VinylDeck';
import { WoodDeck } from './turntable/WoodDeck';
import type { DeckStyle } from '../../domain/settings';

const DECK_COMPONENTS: Record<DeckStyle, ComponentType<DeckProps>> = {
  ring: RingDeck,
  vinyl: VinylDeck,
  wood: WoodDeck,
  cd: CdDeck,
  cassette: CassetteDeck,
};

/** Draws one deck in the pose given by `motion`. */
export const Deck = memo(function Deck({
  deckStyle,
  ...deckProps
}: DeckProps & { deckStyle: DeckStyle }): ReactNode {
  const DeckComponent = DECK_COMPONENTS[deckStyle];
  const square = { width: deckProps.size, height: deckProps.size };
  return (
    <View aria-hidden testID={`deck-${deckStyle}`} style={[styles.deck, square]}>
      <DeckComponent {...deckProps} />
    </View>
  );
});

const styles = StyleSheet.create({
  deck: { overflow: 'hidden', pointerEvents: 'none' },
});
