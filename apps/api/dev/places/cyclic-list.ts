/** Returns all of `items`, starting at `startIndex` and wrapping around. */
export function rotateItems<Item>(items: readonly Item[], startIndex: number): Item[] {
  return items.map((_, offset) => getCyclicItem(items, startIndex + offset));
}

/** Returns the item at `index` modulo the length of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error(`items has no element at index ${index}, length is ${items.length}`);
  }
  return item;
}
