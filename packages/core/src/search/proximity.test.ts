import { expect, it } from 'vitest';
import { destination } from '../geo/geodesy';
import { getBoundsAround, isInBounds, sortByDistance } from './proximity';

it.each([
  { lat: 47, lon: 11 },
  { lat: -17, lon: 179.9 },
  { lat: 89.9, lon: 0 },
])('bounds a circle around %o', (centre) => {
  const bounds = getBoundsAround(centre, 50_000);
  const rim = [0, 45, 90, 135, 180, 225, 270, 315].map((azimuthDeg) =>
    destination(centre, azimuthDeg, 49_500),
  );
  expect(rim.filter((point) => !isInBounds(point, bounds))).toEqual([]);
});

it('excludes the far side of the earth from bounds that cross the date line', () => {
  expect(isInBounds({ lat: 0, lon: 0 }, { west: 179, south: -1, east: -179, north: 1 })).toBe(
    false,
  );
});

it('lists the items within the radius, nearest first', () => {
  const items = [0.2, 1, 0.1].map((lat) => ({ lat, lon: 0 }));
  expect(sortByDistance(items, { lat: 0, lon: 0 }, 50_000).map(({ lat }) => lat)).toEqual([
    0.1, 0.2,
  ]);
});
