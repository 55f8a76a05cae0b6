import { expect, test } from 'vitest';
import { links } from './links';
import { placeFromParams } from './placeParams';

test('a place comes back whole from its link, whatever its name holds', () => {
  const place = {
    lat: 0,
    lon: -0.5,
    name: 'Sea & Stack #2 / 100%?',
    elevationM: 0,
    zone: 'Africa/Accra',
  };
  const { searchParams } = new URL(links.conditions(place), 'http://localhost');
  expect(placeFromParams(Object.fromEntries(searchParams))).toEqual(place);
});

test.each([
  { lat: '', lon: '' },
  { lat: '47.1' },
  { lat: '91', lon: '0' },
  { lat: 'north', lon: '11' },
])('%j names no place, least of all 0, 0', (params) => {
  expect(placeFromParams(params)).toBeNull();
});

test("an unknown zone gives way to the position's own", () => {
  expect(placeFromParams({ lat: '48.14', lon: '11.58', zone: 'Alps' }).zone).toBe('Europe/Berlin');
});
