import { expect, test } from 'vitest';
import { createLevel } from '../../test/conditionScenario';
import { createColumn } from '../../test/syntheticForecast';
import { DAY_MS, HOUR_MS } from '../time/durations';
import { createLocalColumn } from './localColumn';

const SURFACE = {
  temperatureC: 0,
  dewPointC: -2,
  windMps: 3,
  cloudLowPct: 100,
  cloudMidPct: 0,
  cloudHighPct: 60,
};

function readWeather({
  groundM = 500,
  heightM = groundM,
  levels = [],
  observation = null,
  timeMs = 0,
}) {
  const column = createColumn(
    'icon',
    { startMs: 0, endMs: DAY_MS },
    { groundM, surface: SURFACE, levels },
  );
  return createLocalColumn(column, { heightM, floorM: groundM, observation }).getWeather(timeMs);
}

const createObservation = (metar) => ({
  distanceKm: 0,
  aboveStationM: 0,
  metar: {
    observedAtMs: 0,
    temperatureC: null,
    dewPointC: null,
    windMps: null,
    clouds: null,
    ...metar,
  },
});

test('without levels, temperature falls 6.5 K for each km above the model ground', () => {
  expect(readWeather({ heightM: 1500 }).temperatureC).toBe(-6.5);
});

test('a summit in an inversion takes the warmer free air', () => {
  const levels = [createLevel(1000, { temperatureC: 4 }), createLevel(2000, { temperatureC: 8 })];
  expect(readWeather({ heightM: 1500, levels }).temperatureC).toBe(6);
});

test('on high ground, low cloud inside the mountain is ignored', () => {
  const levels = [createLevel(1500, { cloudPct: 100 }), createLevel(3000, { cloudPct: 10 })];
  expect(readWeather({ groundM: 2400, levels }).lowPct).toBe(10);
});

test.each([
  [0, 3],
  [6, 1.1],
])('%i h after an airport reports 3 K more, the model is %f K warmer', (hours, expected) => {
  const observation = createObservation({ temperatureC: 3 });
  expect(readWeather({ observation, timeMs: hours * HOUR_MS }).temperatureC).toBeCloseTo(
    expected,
    1,
  );
});

test('a correction keeps the dew point at or under the temperature', () => {
  expect(readWeather({ observation: createObservation({ temperatureC: -5 }) }).dewPointC).toBe(-5);
});

test('a report of no cloud clears the low layer and keeps the cirrus', () => {
  expect(readWeather({ observation: createObservation({ clouds: [] }) })).toMatchObject({
    lowPct: 0,
    highPct: 60,
  });
});
