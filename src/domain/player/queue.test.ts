import fc from 'fast-check';

import {
  appendTracks,
  EMPTY_QUEUE,
  findAdjacentIndex,
  getCurrentEntry,
  getPlayOrder,
  insertAfterCurrent,
  moveEntry,
  type Queue,
  removeEntries,
  replaceTracks,
  shuffleQueue,
  unshuffleQueue,
} from './queue';

const createQueue = (trackIds: number[], currentIndex = 0) =>
  replaceTracks(EMPTY_QUEUE, trackIds, currentIndex);
const getTrackIds = (queue: Queue) => getPlayOrder(queue).map((entry) => entry.trackId);

test('shuffle maps equally likely random draws to each permutation exactly once', () => {
  const orders = [0, 1 / 2].flatMap((secondDraw) =>
    [0, 1 / 3, 2 / 3].map((thirdDraw) => {
      const draws = [0, secondDraw, thirdDraw];
      return getTrackIds(shuffleQueue(createQueue([1, 2, 3, 4]), () => draws.shift()!)).join('');
    }),
  );
  expect(orders.sort()).toEqual(['1234', '1243', '1324', '1342', '1423', '1432']);
});

test('unshuffle restores the order and keeps the tracks added while shuffled', () => {
  const shuffled = shuffleQueue(createQueue([1, 2, 3, 4], 1), () => 0);
  const extended = insertAfterCurrent(appendTracks(shuffled, [9]), [8]);
  expect(getTrackIds(unshuffleQueue(extended))).toEqual([1, 2, 8, 3, 4, 9]);
});

test('removing the current entry selects the next one', () => {
  const queue = removeEntries(createQueue([1, 2, 3], 1), (entry) => entry.trackId === 2);
  expect(getCurrentEntry(queue)?.trackId).toBe(3);
});

test('removing one entry of a repeated track keeps the other', () => {
  const queue = createQueue([7, 8, 7]);
  expect(getTrackIds(removeEntries(queue, (entry) => entry === queue.entries[2]))).toEqual([7, 8]);
});

test.each([
  { currentIndex: 0, direction: 1, isCyclic: false, expected: 2 },
  { currentIndex: 2, direction: 1, isCyclic: false, expected: null },
  { currentIndex: 2, direction: 1, isCyclic: true, expected: 0 },
  { currentIndex: 0, direction: -1, isCyclic: true, expected: 2 },
])(
  'findAdjacentIndex skips the unplayable index 1: %j',
  ({ currentIndex, direction, isCyclic, expected }) => {
    const queue = createQueue([1, 2, 3], currentIndex);
    expect(findAdjacentIndex(queue, direction, isCyclic, (entry) => entry.trackId !== 2)).toBe(
      expected,
    );
  },
);

describe('any sequence of edits', () => {
  const trackIdsArbitrary = fc.array(fc.nat(5), { maxLength: 6 });
  const editArbitrary = fc.oneof(
    trackIdsArbitrary.map((trackIds) => (queue: Queue) => appendTracks(queue, trackIds)),
    trackIdsArbitrary.map((trackIds) => (queue: Queue) => insertAfterCurrent(queue, trackIds)),
    fc.nat(99).map((percent) => (queue: Queue) => shuffleQueue(queue, () => percent / 100)),
    fc.constant(unshuffleQueue),
    fc
      .nat(5)
      .map(
        (trackId) => (queue: Queue) => removeEntries(queue, (entry) => entry.trackId === trackId),
      ),
    fc.tuple(fc.nat(), fc.nat()).map(([from, to]) => (queue: Queue) => {
      const entryCount = Math.max(queue.entries.length, 1);
      return moveEntry(queue, from % entryCount, to % entryCount);
    }),
  );

  function assertEachEdit(checkEdit: (before: Queue, after: Queue) => void) {
    fc.assert(
      fc.property(
        trackIdsArbitrary,
        fc.array(editArbitrary, { minLength: 10 }),
        (trackIds, edits) => {
          edits.reduce((before, applyEdit) => {
            const after = applyEdit(before);
            checkEdit(before, after);
            return after;
          }, createQueue(trackIds));
        },
      ),
    );
  }

  test('keeps the play order a permutation of the entries', () => {
    const getSortedIds = (entries) => entries.map((entry) => entry.id).sort();
    assertEachEdit((_, after) =>
      expect(getSortedIds(getPlayOrder(after))).toEqual(getSortedIds(after.entries)),
    );
  });

  test('keeps entry ids unique', () => {
    assertEachEdit((_, { entries }) =>
      expect(new Set(entries.map((entry) => entry.id)).size).toBe(entries.length),
    );
  });

  test('keeps the current entry unless it is removed', () => {
    assertEachEdit((before, after) => {
      const entry = getCurrentEntry(before);
      if (after.entries.includes(entry)) expect(getCurrentEntry(after)).toBe(entry);
    });
  });

  test('leaves a current entry in a non-empty queue', () => {
    assertEachEdit((_, after) =>
      expect(getCurrentEntry(after) !== undefined).toBe(after.entries.length > 0),
    );
  });
});
