import { expect, test } from 'vitest';
import { listNearbyZones, searchZones } from './zoneSearch';

test('suggests the zones on both sides of a border', () => {
  const badajoz = { lat: 38.88, lon: -6.97 };
  expect(listNearbyZones(badajoz).sort()).toEqual(['Europe/Lisbon', 'Europe/Madrid']);
});

test('a search ignores case, accents and underscores', () => {
  expect(searchZones('são paulo')).toEqual(['America/Sao_Paulo']);
});
