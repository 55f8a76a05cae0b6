import { LRUCache } from 'lru-cache';
import type { Dependencies } from '../dependencies';
import { gunzip, gzip } from '../gzip';
import type { CachePolicy } from './dataset';
import type { CacheEntries, CacheEntry } from './entry';
import type { CacheRow } from './store';

/** In serialised bytes. Parsed JSON occupies about three times as much. */
const MAX_MEMORY_BYTES = 32 * 2 ** 20;
const ENTRY_OVERHEAD_BYTES = 200;

/**
 * An in-memory LRU cache in front of the shared store. Store errors are logged and not thrown, so
 * an instance keeps serving from memory and from the sources while the database is down.
 */
export function createTieredCache({ store, logger }: Dependencies) {
  const memory = new LRUCache<string, CacheEntry<unknown>>({ maxSize: MAX_MEMORY_BYTES });

  function logStoreError(error: unknown): undefined {
    logger.warn({ error }, 'cache store operation failed');
  }

  async function decodeRow<Query, Value>({ codec }: CachePolicy<Query, Value>, row: CacheRow) {
    const bytes = await gunzip(row.payload);
    const value: Value = codec ? codec.decode(bytes) : JSON.parse(bytes.toString());
    const entry = { value, fetchedAtMs: row.fetchedAtMs };
    memory.set(row.key, entry, { size: bytes.length + ENTRY_OVERHEAD_BYTES });
    return entry;
  }

  async function encodeEntry<Query, Value>(
    { codec, retentionMs }: CachePolicy<Query, Value>,
    [key, entry]: [string, CacheEntry<Value>],
  ): Promise<CacheRow> {
    const { value, fetchedAtMs } = entry;
    const bytes = codec ? codec.encode(value) : Buffer.from(JSON.stringify(value));
    memory.set(key, entry, { size: bytes.length + ENTRY_OVERHEAD_BYTES });
    return { key, payload: await gzip(bytes), fetchedAtMs, expiresAtMs: fetchedAtMs + retentionMs };
  }

  return {
    getFromMemory: <Value>(key: string) => memory.get(key) as CacheEntry<Value> | undefined,

    /** The stored rows that pass `shouldDecode`. A corrupt row counts as a miss. */
    async loadEntries<Query, Value>(
      policy: CachePolicy<Query, Value>,
      keys: string[],
      shouldDecode: (row: CacheRow) => boolean,
    ): Promise<CacheEntries<Value>> {
      const entries: CacheEntries<Value> = new Map();
      const rows = (await store.readRows(keys).catch(logStoreError)) ?? [];
      for (const row of rows.filter(shouldDecode)) {
        const entry = await decodeRow(policy, row).catch(logStoreError);
        if (entry) entries.set(row.key, entry);
      }
      return entries;
    },

    async saveEntries<Query, Value>(
      policy: CachePolicy<Query, Value>,
      entries: CacheEntries<Value>,
    ) {
      const rows = await Promise.all([...entries].map((entry) => encodeEntry(policy, entry)));
      await store.writeRows(rows).catch(logStoreError);
    },

    /** Grants every key if the store fails: a duplicate fetch is better than none. */
    async acquireLeases(keys: string[], durationMs: number) {
      return (await store.acquireLeases(keys, durationMs).catch(logStoreError)) ?? keys;
    },

    async releaseLeases(keys: string[]) {
      if (keys.length > 0) await store.releaseLeases(keys).catch(logStoreError);
    },
  };
}

export type TieredCache = ReturnType<typeof createTieredCache>;
