import { describe, expect, it } from 'vitest';
import { getSourceIds, startFixture } from '../../test/fixture';
import { createMemoryStore } from '../../test/memoryStore';

const PEAK_TILE = '/features/8/135/89';

function createFailingStore() {
  const reject = () => Promise.reject(new Error('connection refused'));
  return Object.fromEntries(Object.keys(createMemoryStore()).map((method) => [method, reject]));
}

describe('the source cache', () => {
  it('does not serve rows that were fetched from another source URL', async () => {
    const store = createMemoryStore();
    const first = await startFixture({ store });
    const second = await startFixture({ store });
    await first.api.get(PEAK_TILE);
    await second.api.get(PEAK_TILE);
    expect(second.sources.getRequests('overpass')).toHaveLength(1);
  });

  it('refetches a corrupt row', async () => {
    const rowByKey = new Map();
    const store = createMemoryStore(rowByKey);
    const { api, addInstance } = await startFixture({ store });
    const expected = await api.getJson(PEAK_TILE);
    for (const row of rowByKey.values()) row.payload = row.payload.subarray(0, 20);
    const restarted = await addInstance({ store });
    expect(await restarted.getJson(PEAK_TILE)).toEqual(expected);
  });

  it('serves a complete forecast while the store is down', async () => {
    const { api } = await startFixture({ store: createFailingStore() });
    expect(getSourceIds(await api.getForecast(), 'unavailable')).toEqual([]);
  });

  it('caches in memory while the store is down', async () => {
    const { api, sources } = await startFixture({ store: createFailingStore() });
    await api.get(PEAK_TILE);
    await api.get(PEAK_TILE);
    expect(sources.getRequests('overpass')).toHaveLength(1);
  });

  it('reports a store that is down in GET /health', async () => {
    const { api } = await startFixture({ store: createFailingStore() });
    expect((await api.getHealth()).database).toBe('unavailable');
  });

  it('serves a fetched value while its write to the store hangs', async () => {
    const store = { ...createMemoryStore(), writeRows: () => new Promise(() => {}) };
    const { api } = await startFixture({ store, sourceDeadlineMs: 200 });
    await expect.poll(async () => (await api.get(PEAK_TILE)).status, { timeout: 15_000 }).toBe(200);
  });
});
