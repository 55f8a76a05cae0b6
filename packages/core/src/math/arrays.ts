/** The item with the largest value; the first one on a tie. `items` must not be empty. */
export function findMaxBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
  let bestItem = items[0];
  let bestValue = -Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value > bestValue) {
      bestItem = item;
      bestValue = value;
    }
  }
  return bestItem;
}

/** The item with the smallest value; the first one on a tie. `items` must not be empty. */
export function findMinBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
  return findMaxBy(items, (item) => -getValue(item));
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** `items` must not be empty. */
export function averageBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return sumBy(items, getValue) / items.length;
}
