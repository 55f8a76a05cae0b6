import { expect, test } from 'vitest';
import { localDaySpan } from '../time/zoned';
import { findTransitionMs, spansAboveSkyline } from './crossings';
import { createTrack } from './track';

const SUN = createTrack('sun', { lat: 47, lon: 11 });
const DAY = localDaySpan('2027-12-21', 'Europe/Vienna');

test('findTransitionMs locates a step to the requested precision', () => {
  const timeMs = findTransitionMs((value) => value > 12_345, { startMs: 0, endMs: 1e6 }, 10);
  expect(Math.abs(timeMs - 12_345)).toBeLessThanOrEqual(5);
});

test('a peak at noon splits the sunlit interval in two', () => {
  const skylineDeg = new Array(360).fill(2).fill(40, 179, 182);
  expect(spansAboveSkyline(SUN, skylineDeg, DAY)).toHaveLength(2);
});

test('finds the sun in a one-degree notch', () => {
  const skylineDeg = new Array(360).fill(40).fill(0, 180, 181);
  const [span, ...otherSpans] = spansAboveSkyline(SUN, skylineDeg, DAY);
  expect(otherSpans).toEqual([]);
  expect(SUN.at((span.startMs + span.endMs) / 2).azimuthDeg).toBeCloseTo(180, 1);
});
