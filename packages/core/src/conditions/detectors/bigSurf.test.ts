import { expect, test } from 'vitest';
import {
  createInputs,
  evaluateScenario,
  expectBand,
  predictScenario,
} from '../../../test/conditionScenario';

const createScenario = (sea = {}, coast = {}) => ({
  waterside: {
    water: null,
    coast: { distanceM: 50, seawardDeg: 270, isEnclosedSea: false, ...coast },
  },
  sea: { waveHeightM: 4, wavePeriodS: 14, waveFromDeg: 280, ...sea },
});
const WIND_SEA = { waveHeightM: 2.5, wavePeriodS: 6 };

test.each([
  ['long swell on an open coast', createScenario(), [90, 84, 96]],
  ['a wind sea on an ocean', createScenario(WIND_SEA), [9, 4, 15]],
  [
    'the same wind sea on an enclosed sea',
    createScenario(WIND_SEA, { isEnclosedSea: true }),
    [50, 41, 60],
  ],
  ['a lee shore', createScenario({ waveFromDeg: 30 }), [0, 0, 0]],
])('the band for %s', (_, scenario, expected) => {
  expectBand(predictScenario('bigSurf', scenario), expected);
});

test('on a lee shore the angle is the limiting factor', () => {
  expect(predictScenario('bigSurf', createScenario({ waveFromDeg: 30 })).limitingFactor).toBe(
    'swellAngle',
  );
});

test('an inland spot has no surf, even with a marine forecast', () => {
  expect(evaluateScenario('bigSurf', { sea: createScenario().sea })).toMatchObject({
    gate: 'noCoast',
  });
});

test('a marine cell more than 25 km away is not used', () => {
  const { sea } = createInputs(createScenario()).forecast;
  const scenario = { ...createScenario(), forecast: { sea: { ...sea, lat: 47.3 } } };
  expect(evaluateScenario('bigSurf', scenario)).toMatchObject({ input: 'sea' });
});

test('it always warns of the waves', () => {
  expect(predictScenario('bigSurf', createScenario()).warnings).toEqual(['waves']);
});
