import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@fellglow/core/time/durations';
import { SourceError } from '../sources/sourceError';
import type { BatchDataset } from './dataset';
import { getAgeMs, type CacheEntries } from './entry';
import type { CacheRow } from './store';
import type { TieredCache } from './tieredCache';

const LEASE_POLL_INTERVAL_MS = 150;
/** A lease outlasts the slowest possible fetch by this much. */
const LEASE_MARGIN_MS = 5 * SECOND_MS;

export interface KeyedQuery<Query> {
  key: string;
  query: Query;
}

/**
 * Sources bill per call, so each key is fetched once. Concurrent requests in this process share a
 * promise, and server instances coordinate through leases in the store.
 */
export function createRefresher(cache: TieredCache, getNowMs: () => number) {
  const refreshByKey = new Map<string, Promise<CacheEntries<unknown>>>();

  async function fetchAndSave<Query, Value>(
    dataset: BatchDataset<Query, Value>,
    queries: KeyedQuery<Query>[],
  ) {
    const entries: CacheEntries<Value> = new Map();
    if (queries.length === 0) return entries;
    const values = await dataset.fetchValues(queries.map(({ query }) => query));
    const fetchedAtMs = getNowMs();
    queries.forEach(({ key }, index) => {
      const value = values[index];
      if (value !== undefined) entries.set(key, { value, fetchedAtMs });
    });
    if (entries.size === 0) throw new SourceError('empty');
    await cache.saveEntries(dataset, entries);
    return entries;
  }

  /** Fetches the keys that it can lease, and polls the rest until they are stored or released. */
  async function fetchWithLeases<Query, Value>(
    dataset: BatchDataset<Query, Value>,
    queries: KeyedQuery<Query>[],
  ) {
    const leaseDurationMs = dataset.upstream.maxDurationMs + LEASE_MARGIN_MS;
    const isFresh = (row: CacheRow) => getAgeMs(row, getNowMs()) < dataset.ttlMs;
    let entries: CacheEntries<Value> = new Map();
    let remaining = queries;

    while (true) {
      const keys = remaining.map(({ key }) => key);
      const leasedKeys = await cache.acquireLeases(keys, leaseDurationMs);
      try {
        // Read after acquiring: the previous owner may have just stored its result.
        const stored = await cache.loadEntries(dataset, keys, isFresh);
        remaining = remaining.filter(({ key }) => !stored.has(key));
        const leased = remaining.filter(({ key }) => leasedKeys.includes(key));
        entries = new Map([...entries, ...stored, ...(await fetchAndSave(dataset, leased))]);
      } finally {
        await cache.releaseLeases(leasedKeys);
      }
      remaining = remaining.filter(({ key }) => !leasedKeys.includes(key));
      if (remaining.length === 0) return entries;
      await sleep(LEASE_POLL_INTERVAL_MS);
    }
  }

  /** Returns promises that together cover every key of `queries`, which must be distinct. */
  return function refreshEntries<Query, Value>(
    dataset: BatchDataset<Query, Value>,
    queries: KeyedQuery<Query>[],
  ) {
    const newQueries = queries.filter(({ key }) => !refreshByKey.has(key));
    if (newQueries.length > 0) {
      const refresh = fetchWithLeases(dataset, newQueries).finally(() => {
        for (const { key } of newQueries) refreshByKey.delete(key);
      });
      for (const { key } of newQueries) refreshByKey.set(key, refresh);
    }
    const refreshes = new Set(queries.map(({ key }) => refreshByKey.get(key)));
    return [...refreshes] as Promise<CacheEntries<Value>>[];
  };
}
