import { expect, test } from 'vitest';
import {
  createLevel,
  evaluateScenario,
  expectBand,
  predictScenario,
} from '../../../test/conditionScenario';

const RIDGE = {
  name: 'Long Ridge',
  lat: 47,
  lon: -0.26,
  crestM: 2000,
  azimuthDeg: 270,
  distanceKm: 20,
  normalDeg: 90,
  dropsM: [1500],
};

/** A stable layer over the crest, under a less stable one with stronger wind. */
function createScenario({ crestMps = 18, windFromDeg = 280, humidityPct = 78, ridge = {} } = {}) {
  const levels = [
    [2000, 0, 1],
    [4000, -10, 1.2],
    [7000, -35, 2],
  ].map(([heightM, temperatureC, windRatio]) =>
    createLevel(heightM, { temperatureC, humidityPct, windFromDeg, windMps: windRatio * crestMps }),
  );
  return { levels, cloud: () => ({ low: 20 }), relief: { ridges: [{ ...RIDGE, ...ridge }] } };
}

test.each([
  ['a strong, moist flow across the ridge', {}, [60, 51, 69]],
  ['a dry wave', { humidityPct: 46 }, [12, 6, 18]],
  ['a weak wind', { crestMps: 9 }, [19, 11, 26]],
  ['a wind along the ridge', { windFromDeg: 345 }, [0, 0, 0]],
  ['an isolated peak in any wind', { windFromDeg: 345, ridge: { normalDeg: null } }, [60, 51, 69]],
  ['a ridge far downwind', { ridge: { azimuthDeg: 90, distanceKm: 40 } }, [0, 0, 0]],
])('the band for %s', (_, options, expected) => {
  expectBand(predictScenario('lenticularClouds', createScenario(options)), expected);
});

test('flat country has no ridge', () => {
  expect(evaluateScenario('lenticularClouds', { ...createScenario(), relief: {} })).toMatchObject({
    gate: 'noRidge',
  });
});

test('one level above the crest is too few', () => {
  const scenario = createScenario({ ridge: { crestM: 4500 } });
  expect(evaluateScenario('lenticularClouds', scenario)).toMatchObject({ input: 'upperAir' });
});

test('it faces the sky just downwind of the crest', () => {
  expect(predictScenario('lenticularClouds', createScenario()).direction).toEqual({
    target: 'ridge',
    name: 'Long Ridge',
    azimuthDeg: 267,
    elevationDeg: 13,
  });
});
