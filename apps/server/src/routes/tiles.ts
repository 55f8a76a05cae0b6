import { FEATURE_ZOOMS } from '@fellglow/core/api/features';
import { TERRAIN_MAX_ZOOM } from '@fellglow/core/api/terrain';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import { requireValue } from '../cache/sourceResult';
import type { ServerContext } from '../context';
import { CACHE_FOR_ONE_DAY, CACHE_FOR_THIRTY_DAYS } from '../http/cacheControl';
import { parseInput } from '../http/errors';
import { readTerrainTile, toBuffer } from '../sources/terrain/dataset';
import { encodeTerrarium } from '../sources/terrain/terrarium';

const featureZooms: number[] = Object.values(FEATURE_ZOOMS);

const indexSchema = z
  .string()
  .regex(/^\d{1,5}$/, 'must be an integer from 0 to 99999')
  .transform(Number);

const tileSchema = z
  .object({ z: indexSchema, x: indexSchema, y: indexSchema })
  .refine((tile) => tile.x < 2 ** tile.z, { path: ['x'], error: 'must be less than 2^z' })
  .refine((tile) => tile.y < 2 ** tile.z, { path: ['y'], error: 'must be less than 2^z' });

const terrainTileSchema = tileSchema.refine((tile) => tile.z <= TERRAIN_MAX_ZOOM, {
  path: ['z'],
  error: `must be at most ${TERRAIN_MAX_ZOOM}`,
});

const featureTileSchema = tileSchema.refine((tile) => featureZooms.includes(tile.z), {
  path: ['z'],
  error: `must be one of ${featureZooms.join(', ')}`,
});

export function createTerrainHandler(
  { sources, runWithReader }: ServerContext,
  format: 'png' | 'int16',
): RequestHandler {
  return async (request, response) => {
    const tile = parseInput(terrainTileSchema, request.params);
    const result = await runWithReader((reader) => readTerrainTile(reader, sources.terrain, tile));
    const heights = requireValue(result);
    response.set('Cache-Control', CACHE_FOR_THIRTY_DAYS);
    if (format === 'png') response.type('png').send(await encodeTerrarium(heights));
    else response.send(toBuffer(heights));
  };
}

export function createFeaturesHandler({ sources, runWithReader }: ServerContext): RequestHandler {
  return async (request, response) => {
    const tile = parseInput(featureTileSchema, request.params);
    const result = await runWithReader((reader) => reader.readValue(sources.features, tile));
    response.set('Cache-Control', CACHE_FOR_ONE_DAY).json(requireValue(result));
  };
}
