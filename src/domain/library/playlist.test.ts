import fc from 'fast-check';

import { moveItem } from '../array';
import { appendItems, diffItems, reinsertItem, repositionItem } from './playlist';

const UUID = '3b241101-e2bb-4255-8caf-4136c566a962';
const ITEMS = appendItems([], [1, 2, 3, 4, 5], UUID);
const getTrackIds = (items) => items.map((item) => item.trackId);

test('appendItems gives each item its own UUID', () => {
  const itemIds = appendItems([], Array(300).fill(1), UUID).map((item) => item.id);
  const validIds = itemIds.filter((id) => /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(id));
  expect(new Set(validIds).size).toBe(300);
});

test('a move changes one item', () => {
  expect(diffItems(ITEMS, repositionItem(ITEMS, 4, 1))).toEqual({
    changedItems: [expect.objectContaining({ trackId: 5 })],
    removedItemIds: [],
  });
});

test.each([
  [0, 0],
  [-1, 0],
  [5, 0],
  [0, 5],
])('a move from index %i to %i is ignored', (fromIndex, toIndex) => {
  expect(repositionItem(ITEMS, fromIndex, toIndex)).toBe(ITEMS);
});

test('repeated moves keep the order and strictly increasing integer positions', () => {
  // Repeating one move uses up the gap at its target.
  const moveArbitrary = fc.tuple(fc.nat(4), fc.nat(4), fc.nat(30));
  fc.assert(
    fc.property(fc.array(moveArbitrary), (moves) => {
      let items = ITEMS;
      let expectedTrackIds = getTrackIds(ITEMS);
      for (const [fromIndex, toIndex, repeatCount] of moves) {
        for (let count = 0; count < repeatCount; count++) {
          items = repositionItem(items, fromIndex, toIndex);
          expectedTrackIds = moveItem(expectedTrackIds, fromIndex, toIndex);
        }
      }
      const positions = items.map((item) => item.position);
      expect(getTrackIds(items)).toEqual(expectedTrackIds);
      expect([...new Set(positions.map(Math.trunc))].sort((a, b) => a - b)).toEqual(positions);
    }),
  );
});

test('reinserting removed items in any order restores the playlist', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(ITEMS), (removedItems) => {
      const remainingItems = ITEMS.filter((item) => !removedItems.includes(item));
      expect(removedItems.reduce(reinsertItem, remainingItems)).toEqual(ITEMS);
    }),
  );
});

test('reinserting an item that is present is ignored', () => {
  expect(reinsertItem(ITEMS, ITEMS[2])).toBe(ITEMS);
});
