import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Deck } from './Deck';
import { DeckPage } from './pager/DeckPage';
import { PageDot } from './pager/PageDot';
import { getPageIndex } from './pager/pagePosition';
import { usePagerSwipe } from './pager/usePagerSwipe';
import { useDeckMotion } from './useDeckMotion';
import { DECK_STYLES } from '../../domain/settings';
import { useCurrentTrack } from '../../hooks/useCurrentTrack';
import { useSettingsStore } from '../../hooks/useStores';
import { getAdjustableProps } from '../slider/getAdjustableProps';

/** The height that the page dots add below the deck's square. */
export const DECK_PAGER_FOOTER_HEIGHT = 24;

/** The current track's deck in a square of `size`. A swipe selects the next or the previous style. */
export function DeckPager({ size }: { size: number }): ReactNode {
  const { t } = useTranslation();
  const selectedStyle = useSettingsStore((state) => state.deckStyle);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const track = useCurrentTrack();
  const motion = useDeckMotion(selectedStyle);
  const selectedIndex = DECK_STYLES.indexOf(selectedStyle);

  function selectPage(pagePosition: number): void {
    updateSettings({ deckStyle: DECK_STYLES[getPageIndex(pagePosition)] });
  }

  const { position, gesture } = usePagerSwipe(selectedIndex, size, selectPage);
  const adjustableProps = getAdjustableProps({
    label: t('common.deckStyle'),
    valueText: t(`common.decks.${selectedStyle}`),
    onAdjust: (direction) => selectPage(selectedIndex + direction),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View {...adjustableProps} style={[styles.pager, { width: size }]}>
        <View style={{ height: size }}>
          {DECK_STYLES.map((deckStyle, index) => (
            <DeckPage
              key={deckStyle}
              index={index}
              position={position}
              width={size}
              isSelected={index === selectedIndex}
            >
              <Deck deckStyle={deckStyle} size={size} track={track} motion={motion} />
            </DeckPage>
          ))}
        </View>
        <View style={styles.footer}>
          {DECK_STYLES.map((deckStyle, index) => (
            <PageDot key={deckStyle} index={index} position={position} />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { alignSelf: 'center' },
  footer: {
    height: DECK_PAGER_FOOTER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
