import { expect, test } from 'vitest';
import { mixWinds } from './wind';

test('a wind that backs across north passes through north', () => {
  expect(
    mixWinds({ speedMps: 10, fromDeg: 20 }, { speedMps: 10, fromDeg: 350 }, 0.5).fromDeg,
  ).toBeCloseTo(5);
});
