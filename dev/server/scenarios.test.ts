import { CONDITION_IDS } from '@fellglow/core/conditions/ids';
import { predict } from '@fellglow/core/conditions/predict';
import { placeAt } from '@fellglow/core/geo/zone';
import { once } from 'node:events';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { loadForecast } from '@/forecast/forecastQuery';
import { loadSurroundings } from '@/terrain/surroundings';
import { createHttpBackend } from '../../apps/mobile/adapters/httpBackend';
import { memoryDatabase } from '../../apps/mobile/test/memoryDatabase';
import { testRuntime } from '../../apps/mobile/test/testRuntime';
import { SCENARIOS } from '../shared/scenarios';
import { switchesPath } from '../shared/serverSwitches';
import { createDevServer } from './createDevServer';

const DEFAULT_NOW = '2027-10-21T21:40:00Z';
let server;
let surroundingsDb;

beforeAll(async () => {
  server = createDevServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  surroundingsDb = (await memoryDatabase()).db;
});
afterAll(() => server.close());

/** Runs sample sources, server, HTTP adapter, surroundings and detectors. */
async function predictScenario(scenario, overrides = {}) {
  const { place, now = DEFAULT_NOW } = { ...SCENARIOS[scenario], ...overrides };
  const nowMs = Date.parse(now);
  const path = switchesPath({ scenario, fault: 'none', clockOffsetMs: nowMs - Date.now() });
  const services = {
    backend: createHttpBackend(() => `http://127.0.0.1:${server.address().port}${path}`),
    clock: { nowMs: () => nowMs },
  };
  const { forecast } = await loadForecast(await testRuntime(services), place);
  const surroundings = await loadSurroundings(await testRuntime(services, surroundingsDb), place);
  return predict({ place, forecast, surroundings, calibration: {}, nowMs });
}

const listConditions = ({ badges }) => [...new Set(badges.map(({ condition }) => condition))];

test.each(CONDITION_IDS)('the %s scenario yields its badge', async (condition) => {
  expect(listConditions(await predictScenario(condition))).toContain(condition);
});

test('the grey week yields no badge', async () => {
  expect(listConditions(await predictScenario('greyWeek'))).toEqual([]);
});

test.each(['2027-01-09T08:00:00Z', '2027-04-17T15:00:00Z', '2027-07-30T02:00:00Z', DEFAULT_NOW])(
  'the default weather yields at least four conditions at %s',
  async (now) => {
    expect(listConditions(await predictScenario('default', { now })).length).toBeGreaterThanOrEqual(
      4,
    );
  },
);

test('no condition lacks an input outside the demo region', async () => {
  const place = placeAt({ lat: -44, lon: 170.48 });
  const { absences } = await predictScenario('default', { place });
  expect(absences.filter(({ reason }) => reason === 'unavailable')).toEqual([]);
});
