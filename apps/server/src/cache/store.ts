export interface CacheRow {
  key: string;
  payload: Buffer;
  fetchedAtMs: number;
  /** After this time the row is not served even as stale data, and may be pruned. */
  expiresAtMs: number;
}

/** The state that all server instances share. */
export interface CacheStore {
  readRows(keys: string[]): Promise<CacheRow[]>;
  writeRows(rows: CacheRow[]): Promise<void>;
  /** A lease is the exclusive right to fetch a key. Returns the keys that were acquired. */
  acquireLeases(keys: string[], durationMs: number): Promise<string[]>;
  releaseLeases(keys: string[]): Promise<void>;
  /** Adds `delta` to the AI question count of a UTC date, and returns the new count. */
  addToQuestionCount(date: string, delta: number): Promise<number>;
  /** Rejects while the store is unreachable. */
  checkConnection(): Promise<void>;
}
