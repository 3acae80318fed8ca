/** Deselects `items` when all are selected, and selects them otherwise. Selection order is kept. */
export function toggleSelection<Item>(
  selection: ReadonlySet<Item>,
  items: readonly Item[],
): Set<Item> {
  const result = new Set(selection);
  if (items.every((item) => selection.has(item))) items.forEach((item) => result.delete(item));
  else items.forEach((item) => result.add(item));
  return result;
}
