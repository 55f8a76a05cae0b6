import assert from 'node:assert/strict';
import { SourceError, type SourceErrorCode } from '@fellglow/server/sources/sourceError';
import { createSources, type Sources } from '@fellglow/server/sources/sources';
import { startInstance, type Instance } from '@fellglow/server/test/instance';
import { listenOnLoopback } from '@fellglow/server/test/loopback';

interface ReplayOptions {
  status: number;
  getBody(query: URLSearchParams): string | Buffer;
  /** The configuration that points a source at `replayUrl`. Other sources stay unconfigured. */
  getEnv(replayUrl: string): Record<string, string>;
  nowMs?: number;
}

/** Runs `callback` against a release server whose source is a loopback replay. */
export async function runWithReplay<Result>(
  { status, getBody, getEnv, nowMs = Date.now() }: ReplayOptions,
  callback: (server: { api: Instance; sources: Sources }) => Promise<Result>,
): Promise<Result> {
  const replay = await listenOnLoopback((request, response) => {
    response.writeHead(status).end(getBody(new URL(request.url ?? '', replay.url).searchParams));
  });
  const api = await startInstance({ env: getEnv(replay.url), getNowMs: () => nowMs });
  try {
    return await callback({ api, sources: createSources(api.dependencies) });
  } finally {
    await Promise.all([api.close(), replay.close()]);
  }
}

/** The error that a response with `status` must produce. Null for a 2xx. */
export function getExpectedErrorCode(status: number): SourceErrorCode | null {
  if (status === 429) return 'rate_limited';
  if (status >= 500) return 'server_error';
  return status >= 300 ? 'rejected' : null;
}

/** Resolves to a summary if `request` rejects with `expectedCode`. */
export async function expectSourceError(request: Promise<unknown>, expectedCode: SourceErrorCode) {
  await assert.rejects(request, { constructor: SourceError, code: expectedCode });
  return `outage "${expectedCode}"`;
}

/** A null or undefined `expected` requires a missing `actual`. */
export function assertClose(
  label: string,
  actual: number | null | undefined,
  expected: number | null | undefined,
  tolerance: number,
) {
  const isClose =
    typeof actual === 'number' && typeof expected === 'number'
      ? Math.abs(actual - expected) <= tolerance + 1e-9
      : (actual ?? null) === (expected ?? null);
  assert(isClose, `${label} is ${actual}, expected ${expected} ± ${tolerance}`);
}
