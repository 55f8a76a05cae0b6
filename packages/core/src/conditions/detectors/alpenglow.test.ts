import { expect, test } from 'vitest';
import {
  createLevel,
  evaluateScenario,
  expectBand,
  predictScenario,
} from '../../../test/conditionScenario';

const SUMMIT = {
  name: 'Horn',
  lat: 47,
  lon: 0.1,
  elevationM: 3500,
  reliefM: 2000,
  azimuthDeg: 110,
  distanceKm: 10,
  horizonDeg: [-3],
};

const createScenario = (overrides = {}, summits = [SUMMIT]) => ({
  part: 'evening',
  groundM: 1000,
  levels: [createLevel(2000), createLevel(3500), createLevel(5000)],
  relief: { summits },
  ...overrides,
});

test.each([
  ['a snowy summit opposite the sun', {}, [90, 84, 96]],
  [
    'a cap cloud',
    { levels: [createLevel(2000), createLevel(3500, { cloudPct: 55 })] },
    [27, 19, 35],
  ],
  ['a distant bank', { cloud: (km) => ({ low: km >= 100 && km <= 200 ? 85 : 0 }) }, [16, 9, 22]],
  ['bare rock', { forecast: { recentMean: { temperatureC: 22, elevationM: 1000 } } }, [72, 63, 81]],
])('the band for %s', (_, overrides, expected) => {
  expectBand(predictScenario('alpenglow', createScenario(overrides)), expected);
});

test.each([
  ['noSummit', []],
  ['summitsBacklit', [{ ...SUMMIT, azimuthDeg: 262 }]],
  ['noLowSun', [{ ...SUMMIT, horizonDeg: [4] }]],
])('the gate %s', (gate, summits) => {
  expect(evaluateScenario('alpenglow', createScenario({}, summits))).toMatchObject({ gate });
});

test.each([
  ['morning', 'West Peak'],
  ['evening', 'Horn'],
])('in the %s it faces %s, whose lit side is in view', (part, name) => {
  const summits = [SUMMIT, { ...SUMMIT, name: 'West Peak', azimuthDeg: 280 }];
  expect(predictScenario('alpenglow', createScenario({ part }, summits)).direction.name).toBe(name);
});

test('five shaded summits do not hide a sixth that is lit', () => {
  const shaded = Array(5).fill({ ...SUMMIT, name: null, horizonDeg: [4] });
  expect(predictScenario('alpenglow', createScenario({}, [...shaded, SUMMIT])).direction.name).toBe(
    'Horn',
  );
});
