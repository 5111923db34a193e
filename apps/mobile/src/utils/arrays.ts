/** Returns a copy in which `first` and `second` have exchanged indexes. */
export function swapItems<Item>(items: Item[], first: Item, second: Item): Item[] {
  return items.map((item) => {
    if (item === first) {
      return second;
    }
    return item === second ? first : item;
  });
}
