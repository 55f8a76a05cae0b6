import { foldText } from './fold';

/** Folds `text` and prepends a space, so that a substring test matches only at word starts. */
export function toSearchKey(text: string): string {
  return ` ${foldText(text)}`;
}

/** Returns a function that lists the `items` with a word that starts with the given text. */
export function createNameIndex<Item extends { name: string }>(items: readonly Item[]) {
  let keys: string[] | undefined;
  return function findByName(text: string): Item[] {
    if (foldText(text) === '') return [];
    const prefix = toSearchKey(text);
    // Folded on the first search, so that an unused index costs nothing.
    const itemKeys = (keys ??= items.map(({ name }) => toSearchKey(name)));
    return items.filter((_, index) => itemKeys[index].includes(prefix));
  };
}
