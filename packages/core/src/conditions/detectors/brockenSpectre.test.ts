import { expect, test } from 'vitest';
import {
  createLevel,
  evaluateScenario,
  expectBand,
  predictScenario,
} from '../../../test/conditionScenario';

const DECK_TOP_M = 1125;
const createScenario = (aboveTopM, overrides = {}) => ({
  groundM: 450,
  place: { elevationM: DECK_TOP_M + aboveTopM },
  levels: [createLevel(1000, { humidityPct: 99, temperatureC: -1 }), createLevel(1250)],
  ...overrides,
});

test.each([
  ['a top 80 m below', createScenario(80), [45, 36, 54]],
  ['a top 330 m below', createScenario(330), [13, 6, 19]],
  ['a top 100 m above', createScenario(-100), [0, 0, 0]],
  [
    'ground that does not fall below the top nearby',
    createScenario(80, { relief: { lowestNearbyM: [1150] } }),
    [0, 0, 0],
  ],
])('the band for %s', (_, scenario, expected) => {
  expectBand(predictScenario('brockenSpectre', scenario), expected);
});

test('a sun that clears the skyline only above 35° casts no spectre', () => {
  const scenario = createScenario(80, { relief: { horizonDeg: [40] } });
  expect(evaluateScenario('brockenSpectre', scenario)).toMatchObject({ gate: 'noLowSun' });
});

test('a drop on the sunward side alone is no use', () => {
  const lowestNearbyM = Array.from({ length: 36 }, (_, index) => (index === 18 ? 450 : 1205));
  const scenario = createScenario(80, { relief: { lowestNearbyM } });
  expect(evaluateScenario('brockenSpectre', scenario)).toMatchObject({ gate: 'noDropBehind' });
});

test('it looks down, away from the morning sun', () => {
  expect(predictScenario('brockenSpectre', createScenario(80)).direction).toMatchObject({
    azimuthDeg: 281,
    elevationDeg: -10,
  });
});
