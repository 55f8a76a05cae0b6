import { expect, test } from 'vitest';
import {
  evaluateScenario,
  expectBand,
  formatUtcTime,
  predictScenario,
} from '../../../test/conditionScenario';

const createSky = (farLowPct) => (km) => ({
  mid: km <= 50 ? 50 : 0,
  low: km >= 150 && km <= 250 ? farLowPct : 0,
});
const MID_CANVAS = { cloud: createSky(0) };

test.each([
  ['mid cloud overhead and a clear path', MID_CANVAS, [85, 78, 92]],
  ['69 % low cloud on the path', { cloud: createSky(69) }, [46, 36, 55]],
  ['70 % low cloud on the path', { cloud: createSky(70) }, [18, 11, 25]],
  ['smoke', { ...MID_CANVAS, aerosolDepth: 0.6 }, [26, 17, 34]],
  ['some low and high cloud everywhere', { cloud: () => ({ low: 20, high: 50 }) }, [54, 45, 64]],
  ['a clear sky', {}, [0, 0, 0]],
  ['heavy rain', { ...MID_CANVAS, surface: { precipitationMm: 2 } }, [0, 0, 0]],
  ['fog', { ...MID_CANVAS, surface: { visibilityKm: 1 } }, [0, 0, 0]],
])('the band for %s', (_, scenario, expected) => {
  expectBand(predictScenario('colourfulDawn', scenario), expected);
});

test('mid cloud is lit from 11 to 3 minutes before sunrise', () => {
  const { window } = predictScenario('colourfulDawn', MID_CANVAS);
  expect([window.startMs, window.endMs].map(formatUtcTime)).toEqual(['05:51', '05:59']);
});

test('without a path, the local cloud is used at a discount and the gap is major', () => {
  const scenario = { cloud: () => ({ low: 20, high: 50 }), forecast: { dawnPath: null } };
  expect(predictScenario('colourfulDawn', scenario)).toMatchObject({
    central: 44,
    missing: [{ input: 'sunPaths', severity: 'major' }],
  });
});

test('without cloud layers it is unavailable, not 0 %', () => {
  const result = evaluateScenario('colourfulDawn', { surface: { cloudMidPct: null } });
  expect(result).toEqual({ reason: 'unavailable', input: 'cloudLayers' });
});

const LOFOTEN = { lat: 67.93, lon: 13.09, zone: 'Europe/Oslo' };

test('polar night still has dawn colour', () => {
  const scenario = { ...MID_CANVAS, place: LOFOTEN, date: '2027-12-21' };
  expect(predictScenario('colourfulDawn', scenario).central).toBeGreaterThan(70);
});

test('polar day has no twilight', () => {
  const scenario = { ...MID_CANVAS, place: LOFOTEN, date: '2027-06-21' };
  expect(evaluateScenario('colourfulDawn', scenario)).toMatchObject({ gate: 'noTwilight' });
});
