import { aiReplySchema } from '@fellglow/core/api/ai';
import { errorReplySchema } from '@fellglow/core/api/errors';
import { featureTileSchema } from '@fellglow/core/api/features';
import { forecastSchema } from '@fellglow/core/api/forecast';
import { poisSchema } from '@fellglow/core/api/pois';
import { TERRAIN_TILE_SIZE } from '@fellglow/core/api/terrain';
import { tileKey } from '@fellglow/core/geo/tiles';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { BackendError, type Backend } from '@/services/backend';

const TIMEOUT_MS = 10_000;
/** A language model writes for longer than a data source reads. */
const AI_TIMEOUT_MS = 60_000;

const terrainTileSchema = z
  .custom<ArrayBuffer>((body) => (body as ArrayBuffer).byteLength === 2 * TERRAIN_TILE_SIZE ** 2)
  // Under Node, axios returns a Buffer, which Int16Array would read as one value per byte.
  .transform((body) => new Int16Array(new Uint8Array(body).buffer));

function toBackendError(error: unknown): BackendError {
  if (!isAxiosError(error)) return new BackendError('unreadable');
  if (!error.response) {
    return new BackendError(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
  }
  const { status, data } = error.response;
  const failure = status === 429 ? 'limited' : status >= 500 ? 'unavailable' : 'refused';
  return new BackendError(failure, errorReplySchema.safeParse(data).data?.error.code);
}

export function createHttpBackend(address: () => string): Backend {
  const http = axios.create({ timeout: TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

  async function call<Reply>(schema: z.ZodType<Reply>, request: AxiosRequestConfig) {
    try {
      return schema.parse((await http.request({ baseURL: address(), ...request })).data);
    } catch (error) {
      throw toBackendError(error);
    }
  }

  return {
    address,
    forecast: ({ lat, lon }, signal) =>
      call(forecastSchema, { method: 'post', url: '/forecast', data: { lat, lon }, signal }),
    terrainTile: (tile, signal) =>
      call(terrainTileSchema, {
        url: `/terrain/${tileKey(tile)}`,
        responseType: 'arraybuffer',
        signal,
      }),
    featureTile: (tile, signal) =>
      call(featureTileSchema, { url: `/features/${tileKey(tile)}`, signal }),
    pois: ({ west, south, east, north }, signal) =>
      call(poisSchema, {
        url: '/pois',
        params: { bbox: [west, south, east, north].join() },
        signal,
      }),
    async ask(data, signal) {
      const request = { method: 'post', url: '/ai', data, timeout: AI_TIMEOUT_MS, signal };
      return (await call(aiReplySchema, request)).text;
    },
  };
}
