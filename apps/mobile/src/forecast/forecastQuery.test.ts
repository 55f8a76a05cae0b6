import { HOUR_MS, MINUTE_MS } from '@fellglow/core/time/durations';
import { onlineManager } from '@tanstack/react-query';
import { afterEach, expect, test, vi } from 'vitest';
import { forecastCache } from '@/db/schema/forecastCache';
import { BackendError } from '@/services/backend';
import { createEmptyForecast } from '../../../../packages/core/test/syntheticForecast';
import { memoryDatabase } from '../../test/memoryDatabase';
import { testRuntime } from '../../test/testRuntime';
import { loadForecast } from './forecastQuery';
import { clearForecasts, MAX_FORECAST_ROWS } from './forecastRows';

const START_MS = Date.parse('2027-10-21T12:00:00Z');
const summit = { lat: 47.12345, lon: 11.23456 };

const createForecast = (position, fetchedAtMs) => ({
  ...createEmptyForecast(position, fetchedAtMs),
  models: [{ model: 'icon', groundM: 900, surfaceM: 900, surface: {}, levels: [] }],
});

async function createFixture(beforeStatement) {
  const time = { nowMs: START_MS };
  const forecast = vi.fn(async (position) => createForecast(position, time.nowMs));
  const services = { backend: { forecast }, clock: { nowMs: () => time.nowMs } };
  const { db } = await memoryDatabase({ beforeStatement });
  const restart = () => testRuntime(services, db);
  return { time, forecast, db, restart, runtime: await restart() };
}

afterEach(() => onlineManager.setOnline(true));

test('only the rounded position is sent, once for all places in its cell', async () => {
  const { runtime, forecast } = await createFixture();
  await Promise.all(
    [summit, { lat: 47.1249, lon: 11.2251 }].map((at) => loadForecast(runtime, at)),
  );
  expect(forecast.mock.calls).toEqual([[{ lat: 47.12, lon: 11.23 }]]);
});

test('a forecast is fresh for an hour, also across a restart', async () => {
  const { runtime, restart, time } = await createFixture();
  await loadForecast(runtime, summit);
  time.nowMs += 59 * MINUTE_MS;
  expect((await loadForecast(await restart(), summit)).forecast.fetchedAtMs).toBe(START_MS);
  time.nowMs += MINUTE_MS;
  expect((await loadForecast(runtime, summit)).forecast.fetchedAtMs).toBe(time.nowMs);
});

test('a provisional forecast is fetched again within its hour', async () => {
  const { runtime, forecast } = await createFixture();
  forecast.mockResolvedValueOnce({ ...createForecast(summit, START_MS), isProvisional: true });
  await loadForecast(runtime, summit);
  await loadForecast(runtime, summit);
  expect(forecast).toHaveBeenCalledTimes(2);
});

test.each([
  ['a 503', () => Promise.reject(new BackendError('unavailable'))],
  ['a reply without weather', async (at) => ({ ...createForecast(at, 0), models: [] })],
])(
  'after %s and a restart offline 30 h later, the old forecast is still there',
  async (_, reply) => {
    const { runtime, restart, time, forecast } = await createFixture();
    await loadForecast(runtime, summit);
    time.nowMs += 30 * HOUR_MS;
    forecast.mockImplementation(reply);
    const old = { fetchedAtMs: START_MS };
    expect(await loadForecast(runtime, summit)).toMatchObject({
      forecast: old,
      failure: 'unavailable',
    });

    onlineManager.setOnline(false);
    expect(await loadForecast(await restart(), summit)).toMatchObject({
      forecast: old,
      failure: 'offline',
    });
  },
);

test.each([
  ['damaged', '{"lat":47.1'],
  ['in an older format', JSON.stringify({ ...createForecast(summit, START_MS), formatVersion: 0 })],
])('a row that is %s is fetched again', async (_, payload) => {
  const { runtime, restart, db, forecast } = await createFixture();
  await loadForecast(runtime, summit);
  await db.update(forecastCache).set({ payload });
  expect((await loadForecast(await restart(), summit)).failure).toBeNull();
  expect(forecast).toHaveBeenCalledTimes(2);
});

test('with the disk full, the new forecast is shown and the old row is kept', async () => {
  let isFull = false;
  const { runtime, time, db } = await createFixture((sql) => {
    if (isFull && sql.startsWith('insert')) throw new Error('database or disk is full');
  });
  await loadForecast(runtime, summit);
  isFull = true;
  time.nowMs += 2 * HOUR_MS;
  expect((await loadForecast(runtime, summit)).forecast.fetchedAtMs).toBe(time.nowMs);
  expect(await db.select().from(forecastCache)).toMatchObject([
    { fetchedAt: START_MS, expiresAt: START_MS + HOUR_MS },
  ]);
});

test('past the limit the oldest rows go, and clearing removes all', async () => {
  const { runtime, time, db } = await createFixture();
  for (let index = 0; index <= MAX_FORECAST_ROWS; index++, time.nowMs++) {
    await loadForecast(runtime, { lat: index / 100, lon: 0 });
  }
  const fetchedAts = (await db.select().from(forecastCache)).map(({ fetchedAt }) => fetchedAt);
  expect(fetchedAts).toHaveLength(MAX_FORECAST_ROWS);
  expect(fetchedAts).not.toContain(START_MS);

  await clearForecasts(runtime);
  onlineManager.setOnline(false);
  expect(await loadForecast(runtime, { lat: 1, lon: 0 })).toEqual({
    forecast: null,
    failure: 'offline',
  });
});
