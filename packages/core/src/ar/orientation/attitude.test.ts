import { expect, test } from 'vitest';
import { azimuthGapDeg } from '../../math/angles';
import { createAttitude, getCameraPose, smoothAttitude } from './attitude';

const READING_INTERVAL_MS = 30;

/** The filter's poses, after it has settled, for readings that alternate between two poses. */
function filterAlternatingPoses(...poses) {
  const readings = poses.map(createAttitude);
  let attitude = readings[0];
  return Array.from({ length: 60 }, (_, index) => {
    attitude = smoothAttitude(attitude, readings[index % 2], READING_INTERVAL_MS);
    return getCameraPose(attitude);
  }).slice(40);
}

test.each([-170, -45, 30, 90])(
  'a roll of %d° leaves the heading and elevation unchanged',
  (rollDeg) => {
    expect(getCameraPose(createAttitude({ azimuthDeg: 95, elevationDeg: 20, rollDeg }))).toEqual({
      azimuthDeg: expect.closeTo(95),
      elevationDeg: expect.closeTo(20),
      rollDeg: expect.closeTo(rollDeg),
    });
  },
);

test('the heading is defined at the zenith', () => {
  const attitude = createAttitude({ azimuthDeg: 95, elevationDeg: 90, rollDeg: 0 });
  expect(getCameraPose(attitude).azimuthDeg).toBeCloseTo(95);
});

test('readings that alternate between 357° and 5° settle near 1°', () => {
  const poses = filterAlternatingPoses(
    { azimuthDeg: 357, elevationDeg: 0, rollDeg: 0 },
    { azimuthDeg: 5, elevationDeg: 0, rollDeg: 0 },
  );
  expect(Math.max(...poses.map(({ azimuthDeg }) => azimuthGapDeg(azimuthDeg, 1)))).toBeLessThan(
    0.5,
  );
});

test('readings on opposite sides of the zenith settle at the zenith', () => {
  const poses = filterAlternatingPoses(
    { azimuthDeg: 0, elevationDeg: 88, rollDeg: 0 },
    { azimuthDeg: 180, elevationDeg: 88, rollDeg: 180 },
  );
  expect(Math.min(...poses.map(({ elevationDeg }) => elevationDeg))).toBeGreaterThan(89.7);
});
