import { MODEL_IDS } from '@fellglow/core/api/forecast';
import { CURVE_CODES, QUANTITIES } from '@fellglow/core/conditions/codes';
import { CLOUD_LAYERS, type Evidence } from '@fellglow/core/conditions/evidence/evidence';
import { z } from 'zod';

const nullableNumber = z.number().nullable();

const pathColumnSchema = z.object({
  distanceKm: z.number(),
  terrainKm: z.number(),
  lowTopKm: z.number(),
  midBaseKm: z.number(),
  midTopKm: z.number(),
  coverPct: z.record(z.enum(CLOUD_LAYERS), z.number()).nullable(),
});

const raySchema = z.object({
  sunElevationDeg: z.number(),
  timeMs: nullableNumber,
  heightsKm: z.array(z.number()),
  transmission: z.number(),
  blockedAtKm: z.array(z.number()),
  groundedAtKm: nullableNumber,
  thickest: z
    .object({ distanceKm: z.number(), layer: z.enum(CLOUD_LAYERS), coverPct: z.number() })
    .nullable(),
});

const modelRayPathSchema = z.object({
  model: z.enum(MODEL_IDS),
  canvas: z.object({ kind: z.enum([...CLOUD_LAYERS, 'summit', 'ground']), heightKm: z.number() }),
  columns: z.array(pathColumnSchema).nonempty(),
  rays: z.array(raySchema).nonempty(),
  lit: z.number(),
});

const rayPathSchema = z.object({
  kind: z.literal('rayPath'),
  timeMs: z.number(),
  azimuthDeg: z.number(),
  spotM: z.number(),
  models: z.array(modelRayPathSchema).nonempty(),
});

const topRangeSchema = z.object({ lowM: z.number(), topM: z.number(), highM: z.number() });

const cloudTopSchema = z.object({
  kind: z.literal('cloudTop'),
  spotM: z.number(),
  valleyFloorM: z.number(),
  models: z.array(
    z.object({
      model: z.enum(MODEL_IDS),
      top: topRangeSchema.nullable(),
      isTopBorrowed: z.boolean(),
    }),
  ),
  range: topRangeSchema.nullable(),
  climbAboveM: nullableNumber,
});

const nightSkySampleSchema = z.object({
  timeMs: z.number(),
  sunElevationDeg: z.number(),
  darkness: z.number(),
  moonElevationDeg: z.number(),
  coreElevationDeg: z.number(),
  skylineDeg: z.number(),
  cloudPct: nullableNumber,
});

const nightSkySchema = z.object({
  kind: z.literal('nightSky'),
  moonLitPct: z.number(),
  samples: z.array(nightSkySampleSchema).nonempty(),
});

const auroraSampleSchema = z.object({
  timeMs: z.number(),
  darkness: z.number(),
  kpForecast: nullableNumber,
  kpNeeded: nullableNumber,
  kpOverhead: nullableNumber,
});

const auroraSchema = z.object({
  kind: z.literal('aurora'),
  magneticLatDeg: z.number(),
  samples: z.array(auroraSampleSchema).nonempty(),
});

const curveSchema = z.object({
  code: z.enum(CURVE_CODES),
  quantity: z.enum(QUANTITIES),
  points: z.array(z.object({ mean: z.number(), min: z.number(), max: z.number() }).nullable()),
  good: z.object({ side: z.enum(['above', 'below']), value: z.number() }).nullable(),
});

const curvesSchema = z.object({
  kind: z.literal('curves'),
  timesMs: z.array(z.number()).nonempty(),
  curves: z.array(curveSchema),
});

export const evidenceSchema: z.ZodType<Evidence> = z.discriminatedUnion('kind', [
  rayPathSchema,
  cloudTopSchema,
  nightSkySchema,
  auroraSchema,
  curvesSchema,
]);
