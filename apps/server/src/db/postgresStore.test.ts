import { HOUR_MS } from '@fellglow/core/time/durations';
import { expect, it } from 'vitest';
import {
  createTestDatabase,
  describeWithDatabase,
  openTestStore,
  runQuery,
} from '../../test/database';
import { START_MS, startFixture } from '../../test/fixture';
import { AI_REQUEST, RIDGE } from '../../test/sourceBodies';

const TERMINATE_CONNECTIONS = `select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and application_name = 'fellglow'`;

function createRow(key, overrides = {}) {
  const payload = Buffer.from([0, 1, 255]);
  return { key, payload, fetchedAtMs: START_MS, expiresAtMs: START_MS + HOUR_MS, ...overrides };
}

async function openTwoStores() {
  const databaseUrl = await createTestDatabase();
  return Promise.all([openTestStore(databaseUrl), openTestStore(databaseUrl)]);
}

async function startTwoInstances(env = {}) {
  const [firstStore, secondStore] = await openTwoStores();
  const { api, sources, addInstance } = await startFixture({ store: firstStore, env });
  return { sources, instances: [api, await addInstance({ store: secondStore, env })] };
}

describeWithDatabase('the PostgreSQL store', () => {
  it('applies each migration once when instances start together', async () => {
    const databaseUrl = await createTestDatabase();
    await Promise.all(Array.from({ length: 4 }, () => openTestStore(databaseUrl)));
    const query = 'select distinct count(*)::int from drizzle.__drizzle_migrations group by hash';
    expect(await runQuery(databaseUrl, query)).toEqual([{ count: 1 }]);
  });

  it('replaces the row of an existing key', async () => {
    const store = await openTestStore(await createTestDatabase());
    const newer = createRow('a', { payload: Buffer.from('newer'), fetchedAtMs: START_MS + 1 });
    await store.writeRows([createRow('a'), createRow('b')]);
    await store.writeRows([newer]);
    expect(await store.readRows(['a', 'missing'])).toEqual([newer]);
  });

  it('prunes every expired row and no other', async () => {
    const store = await openTestStore(await createTestDatabase());
    const expiredRows = Array.from({ length: 1200 }, (_, index) =>
      createRow(`expired${index}`, { expiresAtMs: START_MS - 1 }),
    );
    await store.writeRows([...expiredRows, createRow('current')]);
    expect(await store.pruneExpiredRows(START_MS)).toBe(1200);
    expect(await store.readRows(['expired0', 'current'])).toEqual([createRow('current')]);
  });

  it('leases a key to one instance at a time', async () => {
    const [first, second] = await openTwoStores();
    await first.acquireLeases(['held', 'released'], HOUR_MS);
    await first.releaseLeases(['released']);
    expect(await second.acquireLeases(['held', 'released'], HOUR_MS)).toEqual(['released']);
  });

  it('takes over the expired lease of a crashed instance', async () => {
    const [crashed, second] = await openTwoStores();
    await crashed.acquireLeases(['a'], 0);
    expect(await second.acquireLeases(['a'], HOUR_MS)).toEqual(['a']);
  });

  it('makes one set of source calls for 200 requests across two instances', async () => {
    const single = await startFixture();
    const expectedBody = await (await single.api.post('/forecast', RIDGE)).text();
    const { sources, instances } = await startTwoInstances();

    const requests = Array.from({ length: 200 }, (_, index) =>
      instances[index % 2].post('/forecast', RIDGE),
    );
    const bodies = await Promise.all(requests.map(async (request) => (await request).text()));

    expect(bodies.filter((body) => body === expectedBody).length).toBe(200);
    expect(sources.getRequestCount()).toBe(single.sources.getRequestCount());
  });

  it('shares the AI budget between instances', async () => {
    const { sources, instances } = await startTwoInstances({ AI_QUESTIONS_PER_DAY: '3' });
    await Promise.all(
      Array.from({ length: 12 }, (_, index) => instances[index % 2].post('/ai', AI_REQUEST)),
    );
    expect(sources.getRequests('ai')).toHaveLength(3);
  });

  it('serves correct forecasts while the database drops its connections', async () => {
    const databaseUrl = await createTestDatabase();
    const { api, addInstance } = await startFixture({ store: await openTestStore(databaseUrl) });
    const positions = [44, 45, 46, 47].map((lat) => ({ lat, lon: 11 }));
    const getForecasts = (instance) =>
      Promise.all(positions.map((position) => instance.getForecast(position)));
    const expected = await getForecasts(await addInstance());
    await api.getHealth();

    let terminatedCount = (await runQuery(databaseUrl, TERMINATE_CONNECTIONS)).length;
    let isRunning = true;
    const forecasts = getForecasts(api).finally(() => {
      isRunning = false;
    });
    while (isRunning)
      terminatedCount += (await runQuery(databaseUrl, TERMINATE_CONNECTIONS)).length;

    expect(terminatedCount).toBeGreaterThan(0);
    expect(await forecasts).toEqual(expected);
  });

  it('reconnects after the database drops its connections', async () => {
    const databaseUrl = await createTestDatabase();
    const store = await openTestStore(databaseUrl);
    await store.writeRows([createRow('a')]);
    await runQuery(databaseUrl, TERMINATE_CONNECTIONS);
    await expect.poll(() => store.readRows(['a']), { timeout: 15_000 }).toEqual([createRow('a')]);
  });
});
