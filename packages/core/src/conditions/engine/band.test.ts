import { expect, test } from 'vitest';
import { computeAgreement, computeBand } from './band';

test.each([
  [[0.7, 0.7, 0.7], 3, [], [70, 64, 76]],
  [[0.7, 0.7, 0.7], 24, [], [70, 61, 79]],
  [[0.7, 0.7, 0.7], 72, [], [70, 56, 84]],
  [[0.8, 0.6, 0.4], 24, [], [60, 37, 83]],
  [[0.8, 0, 0], 24, [], [27, 0, 76]],
  [[0.7, 0.7, 0.7], 24, ['minor'], [70, 60, 79]],
  [[0.7], 24, ['major'], [70, 53, 79]],
  [[0.08, 0.08, 0.08], 72, [], [8, 0, 16]],
  [[0, 0, 0], 72, ['major'], [0, 0, 0]],
])('chances %j at %i h with gaps %j give %j', (chances, leadHours, severities, expected) => {
  const { central, low, high } = computeBand(
    chances.map((chance) => ({ chance, weight: 1 })),
    leadHours,
    severities.map((severity) => ({ input: 'terrain', severity })),
  );
  expect([central, low, high].map((share) => Math.round(100 * share))).toEqual(expected);
});

test.each([
  [[0.5, 0.5], 1],
  [[0, 1], 0],
  [[0.8], null],
])('the agreement of %j is %s', (chances, expected) => {
  expect(computeAgreement(chances)).toBe(expected);
});
