/** The item with the largest value; the first one on a tie. `items` must not be empty. */
export function findMaxBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
  let bestItem = items[0];
  let bestValue = -Infinity;
  for (let index = 0; index < items.length; index++) {
    const value = getValue(items[index]);
    if (value > bestValue) {
      bestItem = items[index];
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
  let sum = 0;
  for (let index = 0; index < items.length; index++) sum += getValue(items[index]);
  return sum;
}

/** `items` must not be empty. */
export function averageBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return sumBy(items, getValue) / items.length;
}
