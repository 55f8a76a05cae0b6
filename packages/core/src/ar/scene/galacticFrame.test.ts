import { expect, test } from 'vitest';
import { createTrack } from '../../sky/track';
import { createGalacticTransform, createGalacticVector } from './galacticFrame';

const TIME_MS = Date.parse('2027-07-01T10:00:00Z');

test('the origin of galactic coordinates lies at Sagittarius A*', () => {
  const position = { lat: -44, lon: 170.48 };
  const { east, north, up } = createTrack('galacticCentre', position).sightingAt(TIME_MS);
  expect(createGalacticTransform(position, TIME_MS)(createGalacticVector(0, 0))).toEqual({
    east: expect.closeTo(east),
    north: expect.closeTo(north),
    up: expect.closeTo(up),
  });
});

test('from the North Pole, the north galactic pole stands at its declination of 27°', () => {
  const { up } = createGalacticTransform({ lat: 90, lon: 0 }, TIME_MS)(createGalacticVector(0, 90));
  expect((Math.asin(up) * 180) / Math.PI).toBeCloseTo(27, 1);
});
