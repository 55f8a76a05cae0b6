import { expect, test } from 'vitest';
import { azimuthGapDeg, DEG_PER_RAD } from '../math/angles';
import { brightLimbDegAt, moonPhaseAt } from '../sky/moonPhase';
import { createSceneSky, getMoonSilhouette, isEclipseInSky } from './skyMoment';

const LUXOR = { lat: 25.6872, lon: 32.6396 };
const TOTALITY_MS = Date.parse('2027-08-02T10:05:00Z');
const MOON_TIMES = ['2027-10-04T16:00:00Z', '2027-10-11T20:00:00Z', '2027-10-23T03:00:00Z'];
const sky = createSceneSky(LUXOR);

test('the moon’s silhouette contains the sun in totality', () => {
  const { right, up, radius } = getMoonSilhouette(sky.getDiscs(TOTALITY_MS));
  expect(Math.hypot(right, up) + 1).toBeLessThan(radius);
});

test('the moon approaches the sun from the west, which is right of a southern sun', () => {
  expect(getMoonSilhouette(sky.getDiscs(Date.parse('2027-08-02T09:50:00Z'))).right).toBeGreaterThan(
    0.2,
  );
});

test('an eclipse on the night side of the Earth is not in the sky', () => {
  expect(isEclipseInSky(createSceneSky({ lat: -10, lon: -147 }).getDiscs(TOTALITY_MS))).toBe(false);
});

test.each(MOON_TIMES)('the lit fraction at %s agrees with suncalc', (time) => {
  const timeMs = Date.parse(time);
  expect(
    Math.abs(sky.getMoment(timeMs).moonLitFraction - moonPhaseAt(timeMs).litFraction),
  ).toBeLessThan(0.01);
});

test.each(MOON_TIMES)('the bright limb at %s agrees with suncalc', (time) => {
  const timeMs = Date.parse(time);
  const { right, up } = sky.getMoment(timeMs).moonLight;
  expect(
    azimuthGapDeg(Math.atan2(right, up) * DEG_PER_RAD, brightLimbDegAt(timeMs, LUXOR)),
  ).toBeLessThan(1);
});

test('the moon lights the ground at night', () => {
  expect(sky.getMoment(Date.parse('2027-10-11T20:00:00Z')).lightSource).toBe('moon');
});
