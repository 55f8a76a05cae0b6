import { expect, test } from 'vitest';
import { getCurveDomain } from './curveDomain';

const createPoints = (...values) => values.map((mean) => ({ mean, min: mean, max: mean }));

test('a curve that is 0 throughout has a domain with a length', () => {
  expect(getCurveDomain({ quantity: 'rain', points: createPoints(0, 0), good: null })).toEqual([
    0, 1,
  ]);
});

test('the domain extends past a threshold that the curve never reaches', () => {
  const good = { side: 'above', value: 10 };
  expect(getCurveDomain({ quantity: 'speed', points: createPoints(2, 3), good })).toEqual([0, 12]);
});

test('a temperature domain need not contain 0', () => {
  const curve = { quantity: 'temperature', points: createPoints(-12, -8), good: null };
  expect(getCurveDomain(curve)).toEqual([-13, -7]);
});
