import { describe, expect, test } from 'vitest';
import { createAttitude, getCameraPose } from './attitude';
import { getGeomagneticField, getTrueAttitude, isCompassReliable } from './compass';

const TIME_MS = Date.parse('2027-07-01T00:00:00Z');
const tekapoField = getGeomagneticField({ lat: -44, lon: 170.48 }, TIME_MS);

function createReading({ azimuthDeg = 0, north = 'magnetic', fieldMicrotesla = null } = {}) {
  return {
    attitude: createAttitude({ azimuthDeg, elevationDeg: 0, rollDeg: 0 }),
    north,
    fieldMicrotesla,
  };
}

describe('getTrueAttitude', () => {
  test('magnetic 0° at Lake Tekapo is true 24.8°', () => {
    expect(getCameraPose(getTrueAttitude(createReading(), tekapoField)).azimuthDeg).toBeCloseTo(
      24.8,
      1,
    );
  });

  test('a true heading is not corrected a second time', () => {
    const reading = createReading({ azimuthDeg: 24.8, north: 'true' });
    expect(getCameraPose(getTrueAttitude(reading, tekapoField)).azimuthDeg).toBeCloseTo(24.8);
  });
});

describe('isCompassReliable', () => {
  const createScaledReading = (factor) =>
    createReading({ fieldMicrotesla: factor * tekapoField.totalMicrotesla });

  test('accepts the Earth’s field, measured in microtesla', () => {
    expect(isCompassReliable(createReading({ fieldMicrotesla: 58 }), tekapoField, false)).toBe(
      true,
    );
  });

  test.each([0, 0.7, 1.5])('rejects %d times the modelled field', (factor) => {
    expect(isCompassReliable(createScaledReading(factor), tekapoField, true)).toBe(false);
  });

  test.each([true, false])(
    'keeps the previous result (%s) for a borderline field',
    (wasReliable) => {
      expect(isCompassReliable(createScaledReading(1.16), tekapoField, wasReliable)).toBe(
        wasReliable,
      );
    },
  );

  test('rejects a reading with an arbitrary north', () => {
    expect(isCompassReliable(createReading({ north: 'arbitrary' }), tekapoField, true)).toBe(false);
  });

  test('rejects any reading near the south magnetic pole', () => {
    const polarField = getGeomagneticField({ lat: -64, lon: 135 }, TIME_MS);
    expect(isCompassReliable(createReading(), polarField, true)).toBe(false);
  });
});
