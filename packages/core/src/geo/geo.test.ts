import { expect, test } from 'vitest';
import { courseBetween, destination, roughDistanceM } from './geodesy';
import { roundPosition } from './place';
import { tileAt, tileBounds, tilesCovering } from './tiles';
import { placeAt } from './zone';

test('courses match the Flinders Peak to Buninyong line (Geoscience Australia)', () => {
  const from = { lat: -37.95103342, lon: 144.42486789 };
  const to = { lat: -37.65282114, lon: 143.92649553 };
  const course = courseBetween(from, to);
  expect(course.distanceM).toBeCloseTo(54972.27, 1);
  expect(course.azimuthDeg).toBeCloseTo(306.86816, 4);
  expect(destination(from, course.azimuthDeg, course.distanceM).lon).toBeCloseTo(to.lon, 7);
  expect(roughDistanceM(from, to) / course.distanceM).toBeCloseTo(1, 2);
});

test('a rounded position has one spelling at zero and at the date line', () => {
  expect(roundPosition({ lat: -0.001, lon: 179.999 })).toEqual({ lat: 0, lon: -180 });
});

test('a position lies in its tile', () => {
  const { west, south, east, north } = tileBounds(tileAt({ lat: 37.59, lon: -105.17 }, 12));
  expect([west < -105.17, east > -105.17, south < 37.59, north > 37.59]).not.toContain(false);
});

test('a box across the date line is covered from both ends of the grid', () => {
  const tiles = tilesCovering({ west: 179, south: -17, east: -179, north: -16 }, 4);
  expect(tiles.map(({ x }) => x)).toEqual([15, 0]);
});

test('an unsaved place gets its zone offline and an unknown height', () => {
  expect(placeAt({ lat: -44, lon: 170.48 })).toMatchObject({
    zone: 'Pacific/Auckland',
    elevationM: null,
  });
});
