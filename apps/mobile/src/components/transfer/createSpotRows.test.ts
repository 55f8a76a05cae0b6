import { runToEnd } from '@fellglow/core/work/steps';
import { expect, test } from 'vitest';
import { createSpotRows } from './createSpotRows';

const OPTIONS = { nowMs: 1000, createId: () => 'id', getDefaultName: () => 'Near Vienna' };

function createRow(fields) {
  const waypoint = { name: 'Tower', lat: 48.21, lon: 16.37, zone: null, ...fields };
  return runToEnd(createSpotRows([waypoint], OPTIONS))[0];
}

test.each([
  [null, 'Europe/Vienna'],
  ['33U', 'Europe/Vienna'],
  ['Europe/Lisbon', 'Europe/Lisbon'],
])('the file zone %s is stored as %s', (zone, expected) => {
  expect(createRow({ zone }).zone).toBe(expected);
});

test('an unnamed waypoint gets the default name', () => {
  expect(createRow({ name: null }).name).toBe('Near Vienna');
});
