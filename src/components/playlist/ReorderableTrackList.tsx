import { type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import { type FlatList, type ListRenderItemInfo, useWindowDimensions, View } from 'react-native';
import ReorderableList, { type ReorderableListProps } from 'react-native-reorderable-list';

import { ReorderableTrackRow } from './ReorderableTrackRow';
import type { TrackId } from '../../domain/track';
import { sizes } from '../../theme/tokens';
import { SheetOption } from '../sheet/SheetOption';
import { TrackMenuSheet } from '../track/TrackMenuSheet';

/** The height of a row's two lines of text at a font scale of 1. */
const ROW_TEXT_HEIGHT = 40;
/** The rendered range, in viewport heights. */
const WINDOW_SIZE = 5;
/** Turns off the library's fade and scale. The dragged row has its own style. */
const CELL_ANIMATIONS = { opacity: 1, transform: [] };

interface TrackItem {
  id: string | number;
  trackId: TrackId;
}

interface ReorderableTrackListProps<Item> extends Pick<ReorderableListProps<Item>, 'onScroll'> {
  items: readonly Item[];
  /** The list opens at this row and marks it. By default each row of the current track is marked. */
  currentIndex?: number;
  header?: ReactNode;
  /** The label of the menu option that calls `onRemove`. */
  removeLabel: string;
  /** Replaces the menu button. */
  renderTrailing?(item: Item): ReactNode;
  onPlay(index: number): void;
  onMove(fromIndex: number, toIndex: number): void;
  onRemove(item: Item): void;
}

/** The rows of a playlist or of the queue, with their menu. */
export function ReorderableTrackList<Item extends TrackItem>({
  items,
  currentIndex,
  header,
  removeLabel,
  renderTrailing,
  onPlay,
  onMove,
  onRemove,
  onScroll,
}: ReorderableTrackListProps<Item>): ReactNode {
  const listRef = useRef<FlatList<Item>>(null);
  const hasScrolledToCurrentRef = useRef(false);
  const [menuItem, setMenuItem] = useState<Item | null>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  // A fixed row height lets the list scroll to any index without rendering the rows before it.
  const { fontScale } = useWindowDimensions();
  const rowHeight = Math.max(sizes.trackRow, Math.ceil(ROW_TEXT_HEIGHT * fontScale));
  const mutableItems = useMemo(() => [...items], [items]);

  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<Item>) => (
      <ReorderableTrackRow
        trackId={item.trackId}
        index={index}
        rowCount={items.length}
        height={rowHeight}
        isCurrent={currentIndex === undefined ? undefined : index === currentIndex}
        trailing={renderTrailing?.(item)}
        onPlay={() => onPlay(index)}
        onOpenMenu={() => setMenuItem(item)}
        onMove={onMove}
      />
    ),
    [currentIndex, items.length, onMove, onPlay, renderTrailing, rowHeight],
  );

  // With `initialScrollIndex`, a list that is too short to scroll never renders the earlier rows.
  function scrollToCurrentOnce(): void {
    if (currentIndex === undefined || hasScrolledToCurrentRef.current) return;
    hasScrolledToCurrentRef.current = true;
    listRef.current?.scrollToIndex({ index: currentIndex, viewOffset: rowHeight, animated: false });
  }

  function removeMenuItem(): void {
    setMenuItem(null);
    if (menuItem) onRemove(menuItem);
  }

  return (
    <>
      <ReorderableList
        ref={listRef}
        testID="reorderable-list"
        data={mutableItems}
        keyExtractor={(item) => String(item.id)}
        renderItem={renderItem}
        getItemLayout={(_items, index) => ({
          index,
          length: rowHeight,
          offset: headerHeight + index * rowHeight,
        })}
        ListHeaderComponent={
          <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
            {header}
          </View>
        }
        cellAnimations={CELL_ANIMATIONS}
        shouldUpdateActiveItem
        windowSize={WINDOW_SIZE}
        onContentSizeChange={scrollToCurrentOnce}
        onReorder={({ from, to }) => onMove(from, to)}
        onScroll={onScroll}
      />
      <TrackMenuSheet trackId={menuItem?.trackId ?? null} onClose={() => setMenuItem(null)}>
        <SheetOption
          icon="remove-circle-outline"
          label={removeLabel}
          isDestructive
          onPress={removeMenuItem}
        />
      </TrackMenuSheet>
    </>
  );
}
