import { expect, test } from 'vitest';
import { expectBand, LAKE, predictScenario } from '../../../test/conditionScenario';
import { getDewPointC } from '../../weather/thermo';

const createAir = (temperatureC, humidityPct) => ({
  temperatureC,
  dewPointC: getDewPointC(temperatureC, humidityPct),
  windMps: 1,
});
const createLake = (waterC, surface) => ({
  waterside: LAKE,
  surface,
  forecast: { recentMean: { temperatureC: waterC - 2, elevationM: 0 } },
});
const createSea = (waterTemperatureC, surface) => ({
  waterside: { ...LAKE, water: { ...LAKE.water, kind: 'sea' } },
  surface,
  sea: { waterTemperatureC },
});

test.each([
  ['cold, moist air over a warm sea', createSea(16, createAir(3, 95)), [80, 72, 88]],
  ['a lake of estimated temperature', createLake(15, createAir(3, 95)), [60, 42, 69]],
  ['drier air over that lake', createLake(15, createAir(3, 80)), [22, 6, 29]],
  ['water only 2 K warmer', createLake(6, createAir(4, 98)), [0, 0, 0]],
  [
    'sea smoke in an arctic gale',
    createSea(4, { ...createAir(-20, 80), windMps: 15 }),
    [80, 72, 88],
  ],
  ['a frozen lake', createLake(-4, createAir(-20, 95)), [0, 0, 0]],
])('the band for %s', (_, scenario, expected) => {
  expectBand(predictScenario('steamFog', scenario), expected);
});

test('a lake never takes the temperature of a nearby sea', () => {
  const scenario = { ...createLake(6, createAir(3, 95)), sea: { waterTemperatureC: 20 } };
  expect(predictScenario('steamFog', scenario).factors[0]).toMatchObject({
    code: 'warmWater',
    value: 3,
  });
});

test('it faces the water, turned toward the sun', () => {
  expect(predictScenario('steamFog', createLake(15, createAir(3, 95))).direction.azimuthDeg).toBe(
    155,
  );
});
