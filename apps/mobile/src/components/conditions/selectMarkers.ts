/** Keeps each item that is at least `minGap` from every earlier one kept, so earlier items win. */
export function selectMarkers<Item>(
  items: readonly Item[],
  getPosition: (item: Item) => number,
  minGap: number,
): Item[] {
  const selected: Item[] = [];
  for (const item of items) {
    const position = getPosition(item);
    const hasRoom = selected.every((other) => Math.abs(getPosition(other) - position) >= minGap);
    if (hasRoom) selected.push(item);
  }
  return selected;
}
