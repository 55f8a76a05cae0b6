import { z } from 'zod';

/**
 * The zooms that `GET /features/{z}/{x}/{y}` serves. Each holds its own kinds: `peaks` the named
 * peaks, `land` the water, coast and paths, `buildings` the buildings.
 */
export const FEATURE_ZOOMS = { peaks: 8, land: 12, buildings: 14 } as const;

/** Longitude first, as in GeoJSON. */
const pointSchema = z.tuple([z.number(), z.number()]);
export type LonLat = z.infer<typeof pointSchema>;
const lineSchema = z.array(pointSchema);

const peakSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  elevationM: z.number().nullable(),
});
export type Peak = z.infer<typeof peakSchema>;

const waterSchema = z.object({
  id: z.string(),
  name: z.string().nullable(),
  kind: z.enum(['lake', 'river']),
  /** Of the whole body, not just its part in this tile. */
  areaKm2: z.number().nullable(),
  /** GeoJSON MultiPolygon coordinates, cut to the tile. */
  polygons: z.array(z.array(lineSchema)),
});
export type Water = z.infer<typeof waterSchema>;

const buildingSchema = z.object({
  id: z.string(),
  outline: lineSchema,
  heightM: z.number(),
  /** True unless the map gives the height itself. */
  heightIsGuess: z.boolean(),
});
export type Building = z.infer<typeof buildingSchema>;

export const featureTileSchema = z.object({
  peaks: z.array(peakSchema),
  water: z.array(waterSchema),
  /** As in OpenStreetMap, the land lies to the left of each line. */
  coastlines: z.array(lineSchema),
  paths: z.array(z.object({ kind: z.enum(['road', 'track', 'trail']), line: lineSchema })),
  buildings: z.array(buildingSchema),
});
export type FeatureTile = z.infer<typeof featureTileSchema>;
