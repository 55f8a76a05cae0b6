import { expect, test } from 'vitest';
import { getSubjectSight } from './shot';
import { sightElevationDeg, widthAtM } from './sight';

const LAKES = { lat: 37.6729, lon: -105.7275 };
const PEAK = { lat: 37.5775, lon: -105.4856 };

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
