import type { CacheRow, CacheStore } from '../src/cache/store';

/** A single-process store for development, tests and tools that run without PostgreSQL. */
export function createMemoryStore(rowByKey = new Map<string, CacheRow>()): CacheStore {
  const leasedKeys = new Set<string>();
  const questionCountByDate = new Map<string, number>();
  return {
    readRows: async (keys) => keys.flatMap((key) => rowByKey.get(key) ?? []),
    writeRows: async (rows) => rows.forEach((row) => rowByKey.set(row.key, row)),
    async acquireLeases(keys) {
      const freeKeys = keys.filter((key) => !leasedKeys.has(key));
      for (const key of freeKeys) leasedKeys.add(key);
      return freeKeys;
    },
    releaseLeases: async (keys) => keys.forEach((key) => leasedKeys.delete(key)),
    async addToQuestionCount(date, delta) {
      const questionCount = (questionCountByDate.get(date) ?? 0) + delta;
      questionCountByDate.set(date, questionCount);
      return questionCount;
    },
    checkConnection: async () => {},
  };
}
