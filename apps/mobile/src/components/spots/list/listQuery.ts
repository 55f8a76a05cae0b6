import { roughDistanceM } from '@fellglow/core/geo/geodesy';
import type { LatLon } from '@fellglow/core/geo/place';
import { foldText } from '@fellglow/core/search/fold';

export type SortOrder = 'newest' | 'upcoming' | 'name' | 'nearest';

/** What a list of spots or plans is searched and sorted by. */
interface ItemFields {
  name: string;
  otherTexts: (string | null)[];
  position: LatLon;
}

export interface ListEntry<Item> {
  item: Item;
  nameKey: string;
  searchText: string;
  position: LatLon;
}

const PADDED_NUMBER_LENGTH = 10;

/** Folds the texts once, so that a keystroke costs only substring tests. */
export function createListEntry<Item>(item: Item, fields: ItemFields): ListEntry<Item> {
  const foldedName = foldText(fields.name);
  return {
    item,
    // Padding sorts "Pier 2" before "Pier 10". Intl.Collator is too slow on Hermes for long lists.
    nameKey: foldedName.replace(/\d+/g, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, '0')),
    searchText: `${foldedName} ${foldText(fields.otherTexts.join(' '))}`,
    position: fields.position,
  };
}

/** `entries` arrive in the list's time order, which 'newest' and 'upcoming' keep. */
export function sortEntries<Item>(
  entries: ListEntry<Item>[],
  order: SortOrder,
  origin: LatLon | null,
): ListEntry<Item>[] {
  if (order === 'name') {
    return [...entries].sort((a, b) =>
      a.nameKey < b.nameKey ? -1 : Number(a.nameKey > b.nameKey),
    );
  }
  if (order === 'nearest' && origin) {
    return entries
      .map((entry) => ({ entry, distanceM: roughDistanceM(origin, entry.position) }))
      .sort((a, b) => a.distanceM - b.distanceM)
      .map(({ entry }) => entry);
  }
  return entries;
}

/** The items that contain every word of `query`, ignoring case and accents. */
export function filterEntries<Item>(entries: ListEntry<Item>[], query: string): Item[] {
  const words = foldText(query).split(' ');
  return entries
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .map(({ item }) => item);
}
