import { expect, test } from 'vitest';
import { addMoonlight } from './moonlight';

const TARGET = { azimuthDeg: 180, elevationDeg: 20 };
/** 60° from the target. */
const MOON = { azimuthDeg: 246.15, elevationDeg: 30 };

test.each([
  [0, 3.28],
  [60, 1.83],
  [90, 1.11],
  [120, 0.45],
  [150, 0.09],
])('a moon at phase angle %i° brightens the sky by %f magnitudes', (phaseAngleDeg, expected) => {
  expect(21.7 - addMoonlight(21.7, TARGET, MOON, { phaseAngleDeg, extinction: 0.2 })).toBeCloseTo(
    expected,
    1,
  );
});

test('a moon below the horizon adds no light', () => {
  expect(
    addMoonlight(
      21.7,
      TARGET,
      { ...MOON, elevationDeg: -1 },
      { phaseAngleDeg: 0, extinction: 0.2 },
    ),
  ).toBe(21.7);
});
