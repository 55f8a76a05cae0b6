import { useState } from 'react';
import { shallow } from 'zustand/shallow';

/** Returns the previous array for as long as `items` has the same elements, for use as a dependency. */
export function useStableArray<Item>(items: Item[]): Item[] {
  const [stableItems, setStableItems] = useState(items);
  if (shallow(stableItems, items)) return stableItems;
  setStableItems(items);
  return items;
}
