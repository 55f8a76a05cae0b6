import { expect, test } from 'vitest';
import { destination } from '../geo/geodesy';
import { separationDeg } from '../sky/direction';
import { createPreciseTrack } from '../sky/track';
import { findSidestep } from './placement';
import { getSubjectSight } from './shot';
import { sightBetween, sightElevationDeg, widthAtM } from './sight';

const LAKES = { lat: 37.6729, lon: -105.7275, altitudeM: 2310 };
const PEAK = { lat: 37.5775, lon: -105.4856, altitudeM: 4372 };

test.each([
  [2000, 601.7, 750, 4.2324],
  [20_000, 1000, 3000, 5.6306],
  [100_000, 10, 3776, 1.7649],
])('includes curvature and refraction at %d m', (distanceM, eyeM, targetM, expectedDeg) => {
  expect(sightElevationDeg(distanceM, eyeM, targetM)).toBeCloseTo(expectedDeg, 3);
});

test('a 0.52° disc is 91 m wide at 10 km', () => {
  expect(widthAtM(0.52, 10_000)).toBeCloseTo(90.76, 1);
});

test('an unknown ground height gives no sight line', () => {
  const photographer = { ...LAKES, elevationM: null, heightM: 1.7 };
  const subject = { ...PEAK, elevationM: 4372, heightM: 0 };
  expect(getSubjectSight({ photographer, subject })).toBeNull();
});

test('the sidestep centres the disc behind the subject', () => {
  const track = createPreciseTrack('moon', LAKES);
  const nearMs = Date.parse('2028-08-05T02:19Z');
  const sidestep = findSidestep(track, nearMs, sightBetween(LAKES, PEAK), 'behind');
  const eye = { ...LAKES, ...destination(LAKES, sidestep.azimuthDeg, sidestep.distanceM) };
  const moon = createPreciseTrack('moon', eye).at(sidestep.timeMs);
  expect(sidestep.distanceM).toBeGreaterThan(100);
  expect(separationDeg(moon, sightBetween(eye, PEAK))).toBeLessThan(0.005);
});
