import { expect, test } from 'vitest';
import { createListEntry, filterEntries, sortEntries } from './listQuery';

const ENTRIES = [
  { name: 'Pier 10', lat: 3, note: null },
  { name: 'Zugspitze', lat: 1, note: 'Südseite, by the pier' },
  { name: 'pier 2', lat: 4, note: null },
  { name: 'Étretat', lat: 2, note: null },
].map(({ name, lat, note }) =>
  createListEntry(name, { name, otherTexts: [note], position: { lat, lon: 0 } }),
);

function sortNames(order, origin = null) {
  return sortEntries(ENTRIES, order, origin).map(({ item }) => item);
}

test('sorts by name ignoring case and accents, with numbers by value', () => {
  expect(sortNames('name')).toEqual(['Étretat', 'pier 2', 'Pier 10', 'Zugspitze']);
});

test('sorts by distance from the origin', () => {
  expect(sortNames('nearest', { lat: 0, lon: 0 })).toEqual([
    'Zugspitze',
    'Étretat',
    'Pier 10',
    'pier 2',
  ]);
});

test.each([
  ['etre', ['Étretat']],
  ['PIER sud', ['Zugspitze']],
  ['null', []],
  [' ', ['Pier 10', 'Zugspitze', 'pier 2', 'Étretat']],
])('the query "%s" matches %j', (query, expected) => {
  expect(filterEntries(ENTRIES, query)).toEqual(expected);
});
