import { expect, test } from 'vitest';
import {
  evaluateScenario,
  expectBand,
  LAKE,
  predictScenario,
} from '../../../test/conditionScenario';

const createScenario = (surface = {}, water = {}, overrides = {}) => ({
  waterside: { ...LAKE, water: { ...LAKE.water, ...water } },
  surface: { windMps: 0.8, gustMps: 1.8, ...surface },
  ...overrides,
});

test.each([
  ['a calm lake', createScenario(), [85, 78, 92]],
  ['gusts', createScenario({ gustMps: 5 }), [21, 14, 29]],
  ['the same gusts on a pond', createScenario({ gustMps: 5 }, { areaKm2: 0.05 }), [53, 44, 63]],
  ['rain', createScenario({ precipitationMm: 0.5 }), [0, 0, 0]],
  ['a river', createScenario({}, { kind: 'river' }), [51, 42, 60]],
  [
    'a frozen lake',
    createScenario({}, {}, { forecast: { recentMean: { temperatureC: -5, elevationM: 0 } } }),
    [0, 0, 0],
  ],
  [
    'swell on a windless day',
    createScenario({}, { kind: 'sea' }, { sea: { waveHeightM: 1 } }),
    [0, 0, 0],
  ],
])('the band for %s', (_, scenario, expected) => {
  expectBand(predictScenario('reflectingWater', scenario), expected);
});

test('calm air without water is impossible', () => {
  expect(evaluateScenario('reflectingWater', { surface: { windMps: 0 } })).toMatchObject({
    gate: 'noWater',
  });
});

test('without a water map it is unavailable', () => {
  expect(evaluateScenario('reflectingWater', { waterside: null })).toMatchObject({
    input: 'waterMap',
  });
});

test('it faces a saved subject across the water', () => {
  const place = { subject: { lat: 46.98, lon: 0, heightM: null } };
  expect(
    predictScenario('reflectingWater', createScenario({}, {}, { place })).direction,
  ).toMatchObject({ target: 'subject', azimuthDeg: 180 });
});
