import { createHash } from 'node:crypto';
import { SECOND_MS } from '@fellglow/core/time/durations';
import PQueue from 'p-queue';
import manifest from '../../package.json' with { type: 'json' };
import type { Dependencies } from '../dependencies';
import { bufferResponse, type SourceResponse } from './response';
import { SourceError, type SourceErrorCode } from './sourceError';
import { createThrottle } from './throttle';

const MAX_QUEUE_SIZE = 2000;

const DEFAULT_OPTIONS = {
  /** In the source's billed calls. 0 is unlimited. */
  callsPerMinute: 0,
  /** Long enough to wait for the next minute's quota. */
  queueTimeoutMs: 65 * SECOND_MS,
  /** From sending the request to the end of the body. */
  requestTimeoutMs: 20 * SECOND_MS,
  maxResponseBytes: 8 * 2 ** 20,
  /** The back-off after a 429 that has no `Retry-After` header. */
  getBackoffMs: (_response: SourceResponse, _nowMs: number) => 30 * SECOND_MS,
};

export interface UpstreamOptions extends Partial<typeof DEFAULT_OPTIONS> {
  name: string;
  baseUrl: string | undefined;
  concurrency: number;
}

interface UpstreamRequest<Result> {
  /** Defaults to the base URL itself. */
  buildUrl?(baseUrl: string): string;
  init?: { method?: string; headers?: Record<string, string>; body?: string };
  signal?: AbortSignal;
  /** How many calls the source bills for this request. Defaults to 1. */
  billedCallCount?: number;
  /** Higher values leave the queue first. Defaults to 0. */
  priority?: number;
  /** Any error other than a `SourceError` marks the response as malformed. */
  parseResponse(response: SourceResponse): Result | Promise<Result>;
}

/** The counts start with this server instance. */
export interface UpstreamStats {
  /** The outcome of the latest request. */
  state: 'idle' | 'ok' | SourceErrorCode;
  requestCount: number;
  billedCallCount: number;
}

/** Keeps the query parameters that `baseUrl` already has. */
export function addQueryParameters(
  baseUrl: string,
  parameters: Record<string, string | number | undefined>,
): string {
  const url = new URL(baseUrl);
  for (const [name, value] of Object.entries(parameters)) {
    if (value !== undefined) url.searchParams.set(name, String(value));
  }
  return url.href;
}

/** The HTTP client of one source, with its queue, quota, timeouts and back-off. */
export function createUpstream(dependencies: Dependencies, overrides: UpstreamOptions) {
  const { config, fetch, getNowMs, logger } = dependencies;
  const { name, baseUrl = '', ...options } = { ...DEFAULT_OPTIONS, ...overrides };
  const queue = new PQueue({ concurrency: options.concurrency });
  const throttle = createThrottle(options.callsPerMinute, getNowMs);
  const userAgent = `Fellglow/${manifest.version} (${config.OPERATOR_CONTACT ?? 'self-hosted'})`;
  const stats: UpstreamStats = {
    state: baseUrl ? 'idle' : 'unconfigured',
    requestCount: 0,
    billedCallCount: 0,
  };

  async function fetchResponse({ buildUrl, init }: UpstreamRequest<unknown>, signal: AbortSignal) {
    const headers = { ...init?.headers, 'User-Agent': userAgent };
    const httpResponse = await fetch(buildUrl?.(baseUrl) ?? baseUrl, { ...init, headers, signal });
    const response = await bufferResponse(httpResponse, options.maxResponseBytes);
    if (response.status !== 429) return response;

    const retryAfterMs = Number(httpResponse.headers.get('Retry-After')) * SECOND_MS;
    throttle.startBackoff(
      retryAfterMs > 0 ? retryAfterMs : options.getBackoffMs(response, getNowMs()),
    );
    throw new SourceError('rate_limited', response.status);
  }

  async function enqueueRequest(request: UpstreamRequest<unknown>) {
    if (queue.size >= MAX_QUEUE_SIZE) throw new SourceError('overloaded');
    const { billedCallCount = 1, priority = 0 } = request;
    const timeout = new AbortController();
    const signal = request.signal
      ? AbortSignal.any([timeout.signal, request.signal])
      : timeout.signal;
    let timer = setTimeout(
      () => timeout.abort(new SourceError('overloaded')),
      options.queueTimeoutMs,
    );

    async function runRequest() {
      await throttle.acquireQuota(billedCallCount, signal);
      clearTimeout(timer);
      timer = setTimeout(() => timeout.abort(new SourceError('timeout')), options.requestTimeoutMs);
      stats.requestCount += 1;
      stats.billedCallCount += billedCallCount;
      return fetchResponse(request, signal);
    }

    try {
      return await queue.add(runRequest, { signal, priority });
    } catch (error) {
      throw error instanceof SourceError ? error : new SourceError('network_error');
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    name,
    stats,
    isConfigured: baseUrl !== '',
    /** The longest that `sendRequest` can take. */
    maxDurationMs: options.queueTimeoutMs + options.requestTimeoutMs,
    /** Starts every cache key, so that rows from one base URL are never served for another. */
    keyPrefix: createHash('sha256').update(baseUrl).digest('base64url').slice(0, 12),

    /** Rejects with a `SourceError`. */
    async sendRequest<Result>(request: UpstreamRequest<Result>): Promise<Result> {
      try {
        const result = await request.parseResponse(await enqueueRequest(request));
        stats.state = 'ok';
        return result;
      } catch (cause) {
        const error = cause instanceof SourceError ? cause : new SourceError('malformed');
        // A request that the caller aborted says nothing about the source.
        if (request.signal?.aborted) throw error;
        stats.state = error.code;
        logger.warn({ source: name, code: error.code, status: error.status }, 'source failed');
        throw error;
      }
    },
  };
}

export type Upstream = ReturnType<typeof createUpstream>;
