import type { Dependencies } from '../dependencies';
import { SourceError, type SourceErrorCode } from '../sources/sourceError';
import type { BatchDataset, Dataset } from './dataset';
import { getAgeMs, type CacheEntries } from './entry';
import { createRefresher } from './refresher';
import type { SourceResult } from './sourceResult';
import type { CacheRow } from './store';
import { createTieredCache } from './tieredCache';

/** One request's access to the sources. Its reads share a deadline and report failure as a result. */
export interface SourceReader {
  nowMs: number;
  /** True once a read of a configured source has returned stale data or none. */
  isDegraded: boolean;
  /** True once a read has returned no data because its fetch was still running at the deadline. */
  hasPendingFetch: boolean;
  readValue<Query, Value>(
    dataset: Dataset<Query, Value>,
    query: Query,
  ): Promise<SourceResult<Value>>;
  readValues<Query, Value>(
    dataset: BatchDataset<Query, Value>,
    queries: Query[],
  ): Promise<SourceResult<Value>[]>;
}

export type RunWithReader = <Result>(
  callback: (reader: SourceReader) => Promise<Result>,
) => Promise<Result>;

function isPending(result: SourceResult<unknown>): boolean {
  return result.state === 'unavailable' && result.errorCode === 'pending';
}

export function createReaderRunner(dependencies: Dependencies): RunWithReader {
  const { config, getNowMs, logger } = dependencies;
  const cache = createTieredCache(dependencies);
  const refreshEntries = createRefresher(cache, getNowMs);

  function toErrorCode(error: unknown): SourceErrorCode {
    if (error instanceof SourceError) return error.code;
    logger.error({ error }, 'cache refresh failed');
    return 'malformed';
  }

  /** Tries memory, then the store, then the source. `getResults` may be called before `done`. */
  function startLookup<Query, Value>(
    dataset: BatchDataset<Query, Value>,
    queries: Query[],
    nowMs: number,
  ) {
    const { name, upstream, ttlMs, retentionMs } = dataset;
    const keys = queries.map((query) => `${upstream.keyPrefix}:${name}:${dataset.getKey(query)}`);
    const queryByKey = new Map(keys.map((key, index) => [key, { key, query: queries[index] }]));
    const entries: CacheEntries<Value> = new Map();
    let errorCode: SourceErrorCode = 'pending';

    const getEntryAgeMs = (key: string) => getAgeMs(entries.get(key), nowMs);
    const getMisses = () =>
      [...queryByKey.values()].filter(({ key }) => getEntryAgeMs(key) >= ttlMs);
    const isNewer = (row: CacheRow) => getAgeMs(row, nowMs) < getEntryAgeMs(row.key);

    function addEntries(added: CacheEntries<Value>) {
      for (const [key, entry] of added) entries.set(key, entry);
    }

    function addEntriesFromMemory() {
      for (const { key } of getMisses()) {
        const entry = cache.getFromMemory<Value>(key);
        if (entry) entries.set(key, entry);
      }
    }

    async function resolveMisses() {
      addEntriesFromMemory();
      const missedKeys = getMisses().map(({ key }) => key);
      if (missedKeys.length === 0) return;
      addEntries(await cache.loadEntries(dataset, missedKeys, isNewer));
      const refreshes = refreshEntries(dataset, getMisses()).map((refresh) =>
        refresh.then(addEntries, (error) => {
          errorCode = toErrorCode(error);
        }),
      );
      const hasEveryValue = keys.every((key) => getEntryAgeMs(key) < retentionMs);
      if (dataset.staleWhileRevalidate && hasEveryValue) return;
      await Promise.all(refreshes);
    }

    function getResults(): SourceResult<Value>[] {
      // A fetched value is already in memory while its refresh waits for a slow store.
      addEntriesFromMemory();
      return keys.map((key) => {
        const entry = entries.get(key);
        if (!entry || getEntryAgeMs(key) >= retentionMs) return { state: 'unavailable', errorCode };
        return { state: getEntryAgeMs(key) < ttlMs ? 'ok' : 'stale', ...entry };
      });
    }

    return { done: resolveMisses(), getResults };
  }

  function createReader(deadline: Promise<void>): SourceReader {
    const reader: SourceReader = {
      nowMs: getNowMs(),
      isDegraded: false,
      hasPendingFetch: false,

      async readValue(dataset, query) {
        const fetchValues = async () => [await dataset.fetchValue(query)];
        const [result] = await reader.readValues({ ...dataset, fetchValues }, [query]);
        return result;
      },

      async readValues(dataset, queries) {
        if (!dataset.upstream.isConfigured) {
          return queries.map(() => ({ state: 'unavailable', errorCode: 'unconfigured' }));
        }
        const lookup = startLookup(dataset, queries, reader.nowMs);
        // A fetch that misses the deadline continues, and its result serves the next request.
        await Promise.race([lookup.done, deadline]);
        const results = lookup.getResults();
        if (results.some(({ state }) => state !== 'ok')) reader.isDegraded = true;
        if (results.some(isPending)) reader.hasPendingFetch = true;
        return results;
      },
    };
    return reader;
  }

  return async (callback) => {
    let timer: NodeJS.Timeout | undefined;
    const deadline = new Promise<void>((resolve) => {
      timer = setTimeout(resolve, config.sourceDeadlineMs);
    });
    try {
      return await callback(createReader(deadline));
    } finally {
      clearTimeout(timer);
    }
  };
}
