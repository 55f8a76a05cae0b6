import { z } from 'zod';
import type { Surroundings } from './surroundings';

/** One check for the whole list: a schema for each of its thousand numbers is slow on a phone. */
const profile = z.custom<number[]>(
  (values) => Array.isArray(values) && values.length > 0 && values.every(Number.isFinite),
);

const landform = z.object({
  name: z.string().nullable(),
  lat: z.number(),
  lon: z.number(),
  azimuthDeg: z.number(),
  distanceKm: z.number(),
});

const relief = z.object({
  groundM: z.number(),
  horizonDeg: profile,
  ridgeBandsDeg: z.array(profile),
  valleyFloorM: z.number(),
  aboveNearbyMeanM: z.number(),
  lowestVisibleM: profile,
  lowestNearbyM: profile,
  summits: z.array(
    landform.extend({ elevationM: z.number(), reliefM: z.number(), horizonDeg: profile }),
  ),
  ridges: z.array(
    landform.extend({ crestM: z.number(), normalDeg: z.number().nullable(), dropsM: profile }),
  ),
});

const water = z.object({
  kind: z.enum(['lake', 'river', 'sea']),
  name: z.string().nullable(),
  distanceM: z.number(),
  azimuthDeg: z.number(),
  areaKm2: z.number().nullable(),
});

const coast = z.object({
  distanceM: z.number(),
  seawardDeg: z.number().nullable(),
  isEnclosedSea: z.boolean(),
});

/** Checks a summary that comes back from storage. */
export const surroundingsSchema: z.ZodType<Surroundings> = z.object({
  relief: relief.nullable(),
  waterside: z.object({ water: water.nullable(), coast: coast.nullable() }).nullable(),
});
