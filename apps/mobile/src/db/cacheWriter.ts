import type { Database } from './database';

const generations = new WeakMap<Database, number>();

/** Disables every writer that `createCacheWriter` has returned for `db` so far. */
export function disableCacheWriters(db: Database): void {
  generations.set(db, (generations.get(db) ?? 0) + 1);
}

/**
 * Create the writer before the slow work whose result it stores. It skips the write if the user has
 * deleted everything since then, because cached data reveals their places. It ignores a failed
 * write, as on a full disk, so that the result stays usable from memory.
 */
export function createCacheWriter(db: Database) {
  const generation = generations.get(db);
  return async function writeCache(write: () => Promise<unknown>): Promise<void> {
    if (generations.get(db) === generation) await write().catch(() => undefined);
  };
}
