import { parseQuery } from './search';
import type { Comparator } from './sort';
import { findPartitionIndex } from '../array';

const MAX_CACHED_QUERIES = 16;

interface SortedListOptions<Item, Result> {
  /** Must be a total order, because items are located by binary search. */
  compare: Comparator<Item>;
  getResult(item: Item): Result;
  /** Returns a predicate for the results that match all `words`. */
  createFilter(words: readonly string[]): (result: Result) => boolean;
}

/** A searchable list that stays sorted without sorting all items again after a change. */
export interface SortedList<Item, Result> {
  getItems(): readonly Item[];
  /** Returns the same array for a recent `query` until the list changes, as selectors require. */
  searchItems(query: string): readonly Result[];
  replaceItems(removedItems: readonly Item[], addedItems: readonly Item[]): void;
  setComparator(compare: Comparator<Item>): void;
}

export function createSortedList<Item, Result>(
  initialItems: readonly Item[],
  { compare: initialCompare, getResult, createFilter }: SortedListOptions<Item, Result>,
): SortedList<Item, Result> {
  let compare = initialCompare;
  let items = [...initialItems].sort(compare);
  let allResults = items.map(getResult);
  const resultsByQuery = new Map<string, readonly Result[]>();

  function findResults(query: string): Result[] {
    const words = parseQuery(query);
    return words.length === 0 ? allResults : allResults.filter(createFilter(words));
  }

  function setItems(sortedItems: Item[]): void {
    items = sortedItems;
    allResults = items.map(getResult);
    resultsByQuery.clear();
  }

  return {
    getItems: () => items,
    searchItems(query) {
      const results = resultsByQuery.get(query) ?? findResults(query);
      // A Map iterates in insertion order, so its first key is the least recently used.
      resultsByQuery.delete(query);
      resultsByQuery.set(query, results);
      const [oldestQuery = query] = resultsByQuery.keys();
      if (resultsByQuery.size > MAX_CACHED_QUERIES) resultsByQuery.delete(oldestQuery);
      return results;
    },
    replaceItems(removedItems, addedItems) {
      if (removedItems.length === 0 && addedItems.length === 0) return;
      setItems(insertSorted(removeSorted(items, removedItems, compare), addedItems, compare));
    },
    setComparator(nextCompare) {
      compare = nextCompare;
      setItems([...items].sort(compare));
    },
  };
}

/** Returns the index of the first item that does not sort before `target`. */
function findLowerBound<Item>(items: Item[], target: Item, compare: Comparator<Item>): number {
  return findPartitionIndex(items, (item) => compare(item, target) < 0);
}

function removeSorted<Item>(
  items: Item[],
  removedItems: readonly Item[],
  compare: Comparator<Item>,
): Item[] {
  if (removedItems.length === 0) return items;
  const removedIndexes = new Set(removedItems.map((item) => findLowerBound(items, item, compare)));
  return items.filter((_item, index) => !removedIndexes.has(index));
}

function insertSorted<Item>(
  items: Item[],
  addedItems: readonly Item[],
  compare: Comparator<Item>,
): Item[] {
  const result: Item[] = [];
  let startIndex = 0;
  for (const addedItem of [...addedItems].sort(compare)) {
    const endIndex = findLowerBound(items, addedItem, compare);
    for (const item of items.slice(startIndex, endIndex)) result.push(item);
    result.push(addedItem);
    startIndex = endIndex;
  }
  return result.concat(items.slice(startIndex));
}
