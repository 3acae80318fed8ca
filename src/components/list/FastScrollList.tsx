import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { FastScroller } from './FastScroller';
import { clamp } from '../../domain/math';

const MIN_FAST_SCROLL_COUNT = 30;
const INITIAL_ITEM_COUNT = 60;
/** Anchoring would follow the first visible item when a search, a sort or a scan moves it. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface FastScrollListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'numColumns' | 'contentContainerStyle' | 'ListHeaderComponent'
> {
  items: readonly Item[];
  /** The list scrolls to the top when this value changes. */
  scrollResetKey: string;
  getScrollLabel(item: Item): string;
}

/** A recycling list of items of equal height. A long one has a fast-scroll thumb. */
export function FastScrollList<Item>({
  items,
  scrollResetKey,
  getScrollLabel,
  ...listProps
}: FastScrollListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const scrollFraction = useSharedValue(0);
  const [labelIndex, setLabelIndex] = useState(0);
  // FlashList assumes 200 dp for the items it receives before it has measured one, which would make
  // the scroll range wrong. Items that are added later get the measured height.
  const [isMeasured, setIsMeasured] = useState(false);
  const handleLoad = useCallback(() => setIsMeasured(true), []);

  const updateThumb = useCallback(
    (fraction: number) => {
      scrollFraction.set(fraction);
      setLabelIndex(Math.round(fraction * (items.length - 1)));
    },
    [items.length, scrollFraction],
  );

  const handleScroll = useCallback(
    ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      const maxOffset = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
      updateThumb(clamp(nativeEvent.contentOffset.y / Math.max(maxOffset, 1), 0, 1));
    },
    [updateThumb],
  );

  const scrollToFraction = useCallback(
    (fraction: number) => {
      const list = listRef.current;
      if (!list) return;
      const contentHeight = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
      const offset = fraction * (contentHeight - list.getWindowSize().height);
      list.scrollToOffset({ offset, animated: false });
      updateThumb(fraction);
    },
    [updateThumb],
  );

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);

  const hasThumb = items.length >= MIN_FAST_SCROLL_COUNT;
  const labelItem = items[labelIndex];
  return (
    <FastScroller
      isEnabled={hasThumb}
      label={labelItem === undefined ? '' : getScrollLabel(labelItem)}
      scrollFraction={scrollFraction}
      onScrollTo={scrollToFraction}
    >
      <FlashList
        {...listProps}
        ref={listRef}
        data={isMeasured ? items : items.slice(0, INITIAL_ITEM_COUNT)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        showsVerticalScrollIndicator={false}
        onLoad={handleLoad}
        onScroll={handleScroll}
      />
    </FastScroller>
  );
}
