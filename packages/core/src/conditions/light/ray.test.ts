import { describe, expect, test } from 'vitest';
import { createDirectRay, createTwilightRay, getDepressionDeg, getRayHeightKm } from './ray';

describe.each([
  [1.5, 1.28, 1, [1.35, 1.4, 2.65, 11.66]],
  [4.5, 2.46, 2, [3.96, 2.83, 2.5, 7.57]],
  [4.5, 1.15, 2.5, [3.79, 2.17, 1.18, 4.6]],
  [9, 3.36, 3, [8.07, 5.78, 3.9, 5.1]],
  [9, 1.41, 3.5, [7.91, 5.15, 2.65, 2.29]],
])('the ray to %f km that dips to %f km', (targetKm, tangentKm, expectedDeg, expectedKm) => {
  const ray = createTwilightRay(targetKm, tangentKm);

  test(`shines at a depression of ${expectedDeg}°`, () => {
    expect(getDepressionDeg(ray)).toBeCloseTo(expectedDeg, 2);
  });

  test('has the reference heights at 25, 100, 200 and 450 km', () => {
    const errorsKm = [25, 100, 200, 450].map((km, index) =>
      Math.abs(getRayHeightKm(ray, km) - expectedKm[index]),
    );
    expect(Math.max(...errorsKm)).toBeLessThan(0.02);
  });
});

test.each([
  [1.5, 1.91],
  [4.5, 2.9],
  [9, 3.85],
])(
  "the Earth's shadow reaches %f km within 0.03° of a numerical trace",
  (heightKm, expectedDeg) => {
    expect(Math.abs(getDepressionDeg(createTwilightRay(heightKm, 0)) - expectedDeg)).toBeLessThan(
      0.03,
    );
  },
);

test('light from a sun at 2° leaves the low layer after 75 km', () => {
  expect(getRayHeightKm(createDirectRay(0, 2), 75)).toBeCloseTo(3, 1);
});
