import type { Upstream } from '../sources/upstream';

export interface Codec<Value> {
  encode(value: Value): Uint8Array;
  decode(bytes: Buffer): Value;
}

/** How one kind of data from one source is keyed and cached. */
export interface CachePolicy<Query, Value> {
  /** Part of every key. Increment its version when `Value` changes shape. */
  name: `${string}.v${number}`;
  upstream: Upstream;
  /** A value older than this is refetched. */
  ttlMs: number;
  /** A value younger than this is served as stale when the refetch fails. */
  retentionMs: number;
  /** Serves a stale value immediately and refetches it in the background. */
  staleWhileRevalidate?: boolean;
  /** Defaults to JSON. */
  codec?: Codec<Value>;
  getKey(query: Query): string;
}

export interface Dataset<Query, Value> extends CachePolicy<Query, Value> {
  /** Undefined if the response has no data for `query`. Rejects with a `SourceError`. */
  fetchValue(query: Query): Promise<Value | undefined>;
}

/** A dataset whose source answers many queries in one request. */
export interface BatchDataset<Query, Value> extends CachePolicy<Query, Value> {
  /** In the order of `queries`. */
  fetchValues(queries: Query[]): Promise<(Value | undefined)[]>;
}
