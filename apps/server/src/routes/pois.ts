import { MAX_POI_TILES, POI_TILE_ZOOM, POI_TYPES } from '@fellglow/core/api/pois';
import { latitudeSchema, longitudeSchema } from '@fellglow/core/api/position';
import { tilesCovering, type Bounds, type TileId } from '@fellglow/core/geo/tiles';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import { requireValue } from '../cache/sourceResult';
import type { ServerContext } from '../context';
import { CACHE_FOR_ONE_DAY } from '../http/cacheControl';
import { ApiError, parseInput } from '../http/errors';
import { containsPosition } from '../sources/bounds';

/** A longer side always exceeds `MAX_POI_TILES`. */
const MAX_SIDE_DEG = (MAX_POI_TILES * 360) / 2 ** POI_TILE_ZOOM;
/** About 0.1 m. */
const EDGE_TOLERANCE_DEG = 1e-6;

const BBOX_ERROR = 'must be west,south,east,north in degrees';

const bboxSchema = z
  .string(BBOX_ERROR)
  .regex(/^[^,\s]+(,[^,\s]+){3}$/, BBOX_ERROR)
  .transform((text) => text.split(',').map(Number))
  .pipe(z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]))
  .transform(([west, south, east, north]) => ({ west, south, east, north }))
  .refine(({ south, north }) => south <= north, 'south must not exceed north');

/** Absent or empty selects every type. */
const typesSchema = z
  .string()
  .optional()
  .transform((text) => (text ? text.split(',') : [...POI_TYPES]))
  .pipe(z.array(z.enum(POI_TYPES)));

const querySchema = z.object({ bbox: bboxSchema, type: typesSchema });

/** Null if there are more than `MAX_POI_TILES`. */
function getPoiTiles({ west, south, east, north }: Bounds): TileId[] | null {
  const widthDeg = east >= west ? east - west : east - west + 360;
  const heightDeg = north - south;
  if (widthDeg > MAX_SIDE_DEG || heightDeg > MAX_SIDE_DEG) return null;
  // Without the inset, the exact bounds of a tile would also select its neighbours.
  const insetDeg = Math.min(EDGE_TOLERANCE_DEG, widthDeg / 4, heightDeg / 4);
  const insetBounds = {
    west: west + insetDeg,
    south: south + insetDeg,
    east: west + widthDeg - insetDeg,
    north: north - insetDeg,
  };
  const tiles = tilesCovering(insetBounds, POI_TILE_ZOOM);
  return tiles.length > MAX_POI_TILES ? null : tiles;
}

/** Fails unless every tile is available, because the app stores the result as complete. */
export function createPoisHandler({ sources, runWithReader }: ServerContext): RequestHandler {
  return async (request, response) => {
    const { bbox, type: types } = parseInput(querySchema, request.query);
    const tiles = getPoiTiles(bbox);
    if (!tiles) {
      const message = `bbox: must cover at most ${MAX_POI_TILES} tiles of zoom ${POI_TILE_ZOOM}`;
      throw new ApiError('invalid_request', message);
    }
    const results = await runWithReader((reader) =>
      Promise.all(tiles.map((tile) => reader.readValue(sources.pois, tile))),
    );
    const pois = results
      .flatMap(requireValue)
      .filter((poi) => types.includes(poi.type) && containsPosition(bbox, poi));
    response.set('Cache-Control', CACHE_FOR_ONE_DAY).json(pois);
  };
}
