import { expect, test } from 'vitest';
import { computeHitRate, fitCalibration, shiftChance } from './calibration';
import { DETECTORS } from './detectors/registry';

const createEvents = (count, outcome, overrides = {}) =>
  Array(count).fill({
    condition: 'afterglow',
    pRaw: 0.6,
    detectorVersion: DETECTORS.afterglow.version,
    windowStartMs: 1000,
    judgedAtMs: 2000,
    outcome,
    ...overrides,
  });

test.each([
  ['1 no', createEvents(1, 'no'), -0.262, 54],
  ['3 no', createEvents(3, 'no'), -0.647, 44],
  ['10 no', createEvents(10, 'no'), -1.361, 28],
  ['5 yes', createEvents(5, 'yes'), 0.638, 74],
  ['4 partly', createEvents(4, 'partly'), -0.133, 57],
  ['6 yes and 4 no', [...createEvents(6, 'yes'), ...createEvents(4, 'no')], 0, 60],
])('the shift after %s', (_, events, expectedShift, expectedPercent) => {
  const shift = fitCalibration(events).afterglow;
  expect(shift).toBeCloseTo(expectedShift, 2);
  expect(Math.round(100 * shiftChance(0.6, shift))).toBe(expectedPercent);
});

test('judgements shift only their own condition', () => {
  expect(Object.keys(fitCalibration(createEvents(3, 'no')))).toEqual(['afterglow']);
});

test.each([
  ['of another detector version', { detectorVersion: 0 }],
  ['made before the event began', { judgedAtMs: 500 }],
])('judgements %s are ignored', (_, overrides) => {
  expect(fitCalibration(createEvents(3, 'no', overrides))).toEqual({});
});

test('only the latest 50 judgements count', () => {
  const latest = createEvents(50, 'partly', { judgedAtMs: 3000 });
  expect(fitCalibration([...createEvents(30, 'no'), ...latest])).toEqual(fitCalibration(latest));
});

test('a chance of 0 stays 0', () => {
  expect(shiftChance(0, 2)).toBe(0);
});

test('the hit rate counts "partly" as half', () => {
  expect(computeHitRate(['yes', 'partly', 'no', 'yes'])).toBe(0.625);
});

test('there is no hit rate without judgements', () => {
  expect(computeHitRate([])).toBeNull();
});
