/** Returns a copy of `items` with the item at `fromIndex` moved to `toIndex`. */
export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

/** Returns a uniformly random permutation of `items` (inside-out Fisher-Yates). */
export function shuffleItems<Item extends object>(
  items: readonly Item[],
  getRandom: () => number,
): Item[] {
  const result: Item[] = [];
  items.forEach((item, index) => {
    const swapIndex = Math.floor(getRandom() * (index + 1));
    result.push(result[swapIndex] ?? item);
    result[swapIndex] = item;
  });
  return result;
}

/** Returns the index of the first item that fails `isBefore`, by binary search in sorted `items`. */
export function findPartitionIndex<Item>(
  items: readonly Item[],
  isBefore: (item: Item) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    const item = items[middleIndex];
    if (item !== undefined && isBefore(item)) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}
