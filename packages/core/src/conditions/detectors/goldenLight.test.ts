import { expect, test } from 'vitest';
import {
  evaluateScenario,
  expectBand,
  formatUtcTime,
  predictScenario,
} from '../../../test/conditionScenario';

const predictEvening = (scenario) =>
  predictScenario('goldenLight', { part: 'evening', ...scenario });

test.each([
  ['a little low cloud everywhere', { cloud: () => ({ low: 10 }) }, [86, 79, 92]],
  [
    'storm light under a local overcast',
    { cloud: (km) => ({ mid: km <= 50 ? 100 : 0 }) },
    [95, 91, 99],
  ],
  ['veiled sun', { cloud: () => ({ high: 100, mid: 40 }) }, [24, 16, 32]],
])('the band for %s', (_, scenario, expected) => {
  expectBand(predictEvening(scenario), expected);
});

test('a skyline at 15° hides the low sun', () => {
  const result = evaluateScenario('goldenLight', { part: 'evening', relief: { horizonDeg: [15] } });
  expect(result).toEqual({ reason: 'impossible', gate: 'noLowSun' });
});

test('the window runs from a sun at 8° to sunset', () => {
  const { window } = predictEvening({});
  expect([window.startMs, window.endMs].map(formatUtcTime)).toEqual(['17:22', '18:14']);
});

test('a skyline at 5° ends the window early', () => {
  expect(formatUtcTime(predictEvening({ relief: { horizonDeg: [5] } }).window.endMs)).toBe('17:42');
});

test('unknown terrain is a major gap', () => {
  expect(predictEvening({ relief: null }).missing).toEqual([
    { input: 'terrain', severity: 'major' },
  ]);
});

test.each([
  [270, 'backLit'],
  [0, 'sideLit'],
  [90, 'frontLit'],
])('a saved view toward %i° is %s at sunset', (viewAzimuthDeg, note) => {
  expect(predictEvening({ place: { viewAzimuthDeg } }).notes).toEqual([note]);
});
