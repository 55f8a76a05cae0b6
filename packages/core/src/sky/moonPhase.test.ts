import { expect, test } from 'vitest';
import { brightLimbDegAt, moonPhaseAt } from './moonPhase';

test('the moon is new during a solar eclipse', () => {
  expect(moonPhaseAt(Date.parse('2027-08-02T10:07Z')).litFraction).toBeCloseTo(0, 4);
});

test.each([
  ['lower right in Munich', { lat: 48.14, lon: 11.58 }, '2027-03-11T18:00Z', [90, 180]],
  ['lower left in Sydney', { lat: -33.87, lon: 151.21 }, '2027-03-11T08:45Z', [180, 270]],
])('the evening crescent is lit from the %s', (_, position, isoTime, [minDeg, maxDeg]) => {
  const limbDeg = brightLimbDegAt(Date.parse(isoTime), position);
  expect(limbDeg).toBeGreaterThan(minDeg);
  expect(limbDeg).toBeLessThan(maxDeg);
});
