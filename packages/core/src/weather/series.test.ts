import { expect, test } from 'vitest';
import { HOUR_MS } from '../time/durations';
import { averageKnownValues, findLastValueMs, getHourValue, interpolateSeries } from './series';

const SERIES = { startMs: 0, values: [10, 20, null, 40, null] };

test.each([
  [0.5, 15],
  [1, 20],
  [1.5, null],
  [3, 40],
  [-0.5, null],
  [9, null],
])('an instantaneous field at %f h is %s', (hours, expected) => {
  expect(interpolateSeries(SERIES, hours * HOUR_MS)).toBe(expected);
});

test('a sum over the hour before is read from the end of that hour', () => {
  expect(getHourValue(SERIES, 0.1 * HOUR_MS)).toBe(20);
});

test('trailing nulls do not extend a series', () => {
  expect(findLastValueMs(SERIES)).toBe(3 * HOUR_MS);
});

test('null and 80 average to 80', () => {
  expect(averageKnownValues([null, 80])).toBe(80);
});
