import { expect, test } from 'vitest';
import {
  getBuoyancySquared,
  getDewPointC,
  getFrostPointC,
  getPotentialTemperatureK,
  getRelativeHumidityPct,
  getSaturationHpa,
  getWetBulbC,
} from './thermo';

// The expected values are MetPy's.

test.each([
  [5, 8.72],
  [10, 12.27],
  [18, 20.61],
  [25, 31.62],
])('saturation pressure at %i °C is %f hPa', (temperatureC, expected) => {
  expect(getSaturationHpa(temperatureC)).toBeCloseTo(expected, 1);
});

test.each([
  [-2, -1.77],
  [-5, -4.43],
  [-10, -8.9],
  [-20, -17.95],
])('a dew point of %i °C is a frost point of %f °C', (dewPointC, expected) => {
  expect(getFrostPointC(dewPointC)).toBeCloseTo(expected, 1);
});

test.each([
  [25, 15, 1000, 18.35],
  [25, 20, 1013, 21.45],
  [15, 10, 990, 12.07],
  [2, -4, 800, -0.57],
])(
  'the wet bulb at %i °C, dew point %i °C and %i hPa is within 0.3 K of %f °C',
  (temperatureC, dewPointC, pressureHpa, expected) => {
    expect(Math.abs(getWetBulbC(temperatureC, dewPointC, pressureHpa) - expected)).toBeLessThan(
      0.3,
    );
  },
);

test('the potential temperature of 283 K at 500 hPa is 344.98 K', () => {
  expect(getPotentialTemperatureK(9.85, 500)).toBeCloseTo(344.98, 1);
});

test('the squared buoyancy frequency of 4 K over 1,000 m is 1.34e-4 s⁻²', () => {
  expect(getBuoyancySquared(290, 294, 1000)).toBeCloseTo(1.34338e-4, 8);
});

test('dew point and relative humidity are inverses', () => {
  expect(getDewPointC(20, getRelativeHumidityPct(20, 7))).toBeCloseTo(7, 6);
});
