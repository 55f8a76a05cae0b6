import { SourceError, type SourceErrorCode } from '../sources/sourceError';
import type { CacheEntry } from './entry';

export type SourceResult<Value> =
  | ({ state: 'ok' | 'stale' } & CacheEntry<Value>)
  | {
      state: 'unavailable';
      errorCode: SourceErrorCode;
      value?: undefined;
      fetchedAtMs?: undefined;
    };

/** Throws a `SourceError` if `result` is unavailable. */
export function requireValue<Value>(result: SourceResult<Value>): Value {
  if (result.state === 'unavailable') throw new SourceError(result.errorCode);
  return result.value;
}

export function mapResult<Input, Output>(
  result: SourceResult<Input>,
  transform: (value: Input) => Output,
): SourceResult<Output> {
  return result.state === 'unavailable' ? result : { ...result, value: transform(result.value) };
}

/**
 * Wraps a `value` derived from `inputs`. It is as old as the oldest input, stale if any input is
 * stale, and unavailable only if every input is.
 */
export function combineResults<Value>(
  inputs: SourceResult<unknown>[],
  value: Value,
): SourceResult<Value> {
  const [first] = inputs;
  const fetchTimesMs = inputs.flatMap(({ fetchedAtMs }) => fetchedAtMs ?? []);
  if (first.state === 'unavailable' && fetchTimesMs.length === 0) return first;
  const state = inputs.some((input) => input.state === 'stale') ? 'stale' : 'ok';
  return { state, value, fetchedAtMs: Math.min(...fetchTimesMs) };
}
