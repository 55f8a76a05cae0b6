export interface CacheEntry<Value> {
  value: Value;
  fetchedAtMs: number;
}

export type CacheEntries<Value> = Map<string, CacheEntry<Value>>;

/** Infinite without an entry. Absolute, so that a timestamp from a fast clock also expires. */
export function getAgeMs(entry: { fetchedAtMs: number } | undefined, nowMs: number): number {
  return entry ? Math.abs(nowMs - entry.fetchedAtMs) : Infinity;
}
