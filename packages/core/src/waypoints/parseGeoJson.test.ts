import { expect, test } from 'vitest';
import { listPoints, listSkipReasons, parseFile } from '../../test/waypoints';

const createGeoJson = (properties, geometry) =>
  JSON.stringify({ type: 'FeatureCollection', features: [{ properties, geometry }] });
const createPoint = (...coordinates) => ({ type: 'Point', coordinates });

test.each([{ name: 'A' }, { Title: 'A' }, { location: { name: 'A' } }])(
  'takes the name from the properties %j',
  (properties) => {
    const geoJson = createGeoJson(properties, createPoint(10.7, 47.5));
    expect(listPoints(geoJson)).toEqual([['A', 47.5, 10.7]]);
  },
);

test('a MultiPoint gives one waypoint per position', () => {
  const geometry = {
    type: 'MultiPoint',
    coordinates: [
      [1, 2],
      [3, 4],
    ],
  };
  expect(listPoints(createGeoJson({ name: 'A' }, geometry))).toEqual([
    ['A', 2, 1],
    ['A', 4, 3],
  ]);
});

test.each([
  ['noPosition', null],
  ['noPosition', createPoint(0, 0)],
  ['outOfRange', createPoint(1_196_000, 6_033_000)],
  ['area', { type: 'MultiPolygon', coordinates: [] }],
])('skips with reason %s the geometry %j', (reason, geometry) => {
  expect(listSkipReasons(createGeoJson(null, geometry))).toEqual([reason]);
});

test('rejects a truncated file', () => {
  const geoJson = createGeoJson({}, createPoint(1, 2));
  expect(() => parseFile(geoJson.slice(0, -1))).toThrow(/malformed/);
});
