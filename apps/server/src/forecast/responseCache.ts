import { positionKey, type LatLon } from '@fellglow/core/geo/place';
import { MINUTE_MS } from '@fellglow/core/time/durations';
import { LRUCache } from 'lru-cache';
import { getAgeMs, type CacheEntry } from '../cache/entry';
import type { ServerContext } from '../context';
import { gzip } from '../gzip';
import { buildForecast } from './buildForecast';

const TTL_MS = MINUTE_MS;
const MAX_CACHE_BYTES = 32 * 2 ** 20;

/**
 * Merging and compressing cost far more than sending, so gzipped bodies are cached briefly and
 * concurrent requests for a position share one build. A degraded forecast is not cached.
 */
export function createForecastResponseCache(context: ServerContext) {
  const bodies = new LRUCache<string, CacheEntry<Buffer>>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ value }) => value.length,
  });
  const buildByKey = new Map<string, Promise<Buffer>>();

  function buildBody(key: string, position: LatLon): Promise<Buffer> {
    return context.runWithReader(async (reader) => {
      const body = await gzip(JSON.stringify(await buildForecast(context, reader, position)));
      if (!reader.isDegraded) bodies.set(key, { value: body, fetchedAtMs: reader.nowMs });
      return body;
    });
  }

  return {
    async getGzippedBody(position: LatLon): Promise<Buffer> {
      const key = positionKey(position);
      const cached = bodies.get(key);
      if (cached && getAgeMs(cached, context.getNowMs()) < TTL_MS) return cached.value;

      const build =
        buildByKey.get(key) ?? buildBody(key, position).finally(() => buildByKey.delete(key));
      buildByKey.set(key, build);
      return build;
    },
  };
}
