import { expect, test } from 'vitest';
import {
  evaluateScenario,
  expectBand,
  explainScenario,
  predictScenario,
} from '../../../test/conditionScenario';

const TROMSO = { lat: 69.65, lon: 18.96, zone: 'Europe/Oslo' };
const HAMBURG = { lat: 53.55, lon: 9.99, zone: 'Europe/Berlin' };
const HOBART = { lat: -42.88, lon: 147.33, zone: 'Australia/Hobart' };
const NEW_MOON = '2027-03-08';

const createNight = (place, kp, overrides = {}) => ({
  date: NEW_MOON,
  place,
  kp,
  forecast: { skyBrightness: { sqm: 21.3, isEstimate: false } },
  ...overrides,
});

test.each([
  ['Tromsø at Kp 3', createNight(TROMSO, 3), [84, 70, 98]],
  ['Hobart at Kp 6', createNight(HOBART, 6), [83, 68, 98]],
  ['Hamburg at Kp 5', createNight(HAMBURG, 5), [20, 0, 42]],
  ['Munich at Kp 9', createNight({ lat: 48.14, lon: 11.58 }, 9), [75, 43, 99]],
  [
    'London at Kp 4, where a dipole would promise it',
    createNight({ lat: 51.51, lon: -0.13 }, 4),
    [0, 0, 0],
  ],
  [
    'Hamburg behind a high skyline',
    createNight(HAMBURG, 5, { relief: { horizonDeg: [30] } }),
    [0, 0, 0],
  ],
  ['an overcast Tromsø', createNight(TROMSO, 5, { surface: { cloudTotalPct: 95 } }), [0, 0, 0]],
])('the band for %s', (_, scenario, expected) => {
  expectBand(predictScenario('aurora', scenario), expected);
});

test('the midnight sun hides a storm', () => {
  expect(evaluateScenario('aurora', createNight(TROMSO, 6, { date: '2027-06-21' }))).toMatchObject({
    gate: 'noDarkness',
  });
});

test('Rome is too far from the oval', () => {
  expect(evaluateScenario('aurora', createNight({ lat: 41.9, lon: 12.5 }, 3))).toMatchObject({
    gate: 'tooFarFromOval',
  });
});

test('Tasmania faces south', () => {
  expect(predictScenario('aurora', createNight(HOBART, 5)).direction).toMatchObject({
    target: 'oval',
    azimuthDeg: 189,
  });
});

test('under the oval it is overhead', () => {
  expect(predictScenario('aurora', createNight(TROMSO, 3)).direction.target).toBe('overhead');
});

test('without Kp, a place under the quiet oval is scored with a major gap', () => {
  expect(predictScenario('aurora', createNight(TROMSO)).missing).toEqual([
    { input: 'kp', severity: 'major' },
  ]);
});

test('without Kp, any other place is unavailable', () => {
  expect(evaluateScenario('aurora', createNight(HAMBURG))).toMatchObject({ input: 'kp' });
});

test('the Kp that the evidence calls needed gives an even reach', () => {
  const { samples } = explainScenario('aurora', createNight(HAMBURG, 5));
  const kpNeeded = Math.min(...samples.map((sample) => sample.kpNeeded));
  const [ovalReach] = predictScenario('aurora', createNight(HAMBURG, kpNeeded)).factors;
  expect(ovalReach.score).toBeCloseTo(0.5, 1);
});
