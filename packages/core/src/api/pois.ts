import { z } from 'zod';
import { positionSchema } from './position';

export const POI_TYPES = ['viewpoint', 'waterfall', 'castle', 'bridge'] as const;
export type PoiType = (typeof POI_TYPES)[number];

export const SPOT_TYPES = [...POI_TYPES, 'other'] as const;
export type SpotType = (typeof SPOT_TYPES)[number];

/** Server and app both keep photo points per tile of this zoom. */
export const POI_TILE_ZOOM = 9;
/** The maximum number of tiles that the `bbox` of one request may intersect. */
export const MAX_POI_TILES = 16;

export const poiSchema = positionSchema.extend({
  osmId: z.string(),
  /** Most viewpoints and waterfalls have none. */
  name: z.string().nullable(),
  type: z.enum(POI_TYPES),
  elevationM: z.number().optional(),
  viewAzimuthDeg: z.number().optional(),
});
export type Poi = z.infer<typeof poiSchema>;

/** The reply of `GET /pois?bbox=west,south,east,north&type=`. */
export const poisSchema = z.array(poiSchema);
