import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FastScrollList } from '../../components/list/FastScrollList';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../theme/tokens';

const MIN_COLUMN_COUNT = 2;
const MIN_COLUMN_WIDTH = 140;
const CELL_PADDING = spacing.sm;
const GRID_PADDING = spacing.gutter - CELL_PADDING;

interface CardGridProps<Item> {
  /** The results of `query`. */
  items: readonly Item[];
  query: string;
  getScrollLabel(item: Item): string;
  renderCard(item: Item, cardWidth: number): ReactNode;
}

/** A grid with as many columns as its width allows. */
export function CardGrid<Item extends { id: string }>({
  items,
  query,
  getScrollLabel,
  renderCard,
}: CardGridProps<Item>): ReactNode {
  const { width: windowWidth } = useWindowDimensions();
  const [size, handleLayout] = useLayoutSize();
  const width = size?.width ?? windowWidth;
  const contentWidth = width - 2 * GRID_PADDING;
  const columnCount = Math.max(Math.floor(contentWidth / MIN_COLUMN_WIDTH), MIN_COLUMN_COUNT);
  // An even width gives the tiles of a collage whole sizes.
  const cardWidth = 2 * Math.floor(contentWidth / columnCount / 2 - CELL_PADDING);

  return (
    <View onLayout={handleLayout} style={styles.grid}>
      <FastScrollList
        // Another width changes the height of every card, so the list must measure again.
        key={cardWidth}
        items={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <View style={styles.cell}>{renderCard(item, cardWidth)}</View>}
        numColumns={columnCount}
        contentContainerStyle={styles.content}
        scrollResetKey={query}
        getScrollLabel={getScrollLabel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  content: { paddingHorizontal: GRID_PADDING },
  cell: { alignItems: 'center', paddingVertical: CELL_PADDING },
});
