import { MODEL_IDS } from '@fellglow/core/api/forecast';
import {
  FACTOR_CODES,
  INPUT_CODES,
  NOTE_CODES,
  QUANTITIES,
  TARGET_CODES,
  WARNING_CODES,
} from '@fellglow/core/conditions/codes';
import { z } from 'zod';
import type { PredictionDetails } from '@/db/schema/predictions';
import { evidenceSchema } from './evidenceSchema';

const percentSchema = z.number().min(0).max(100);
const factorCodeSchema = z.enum(FACTOR_CODES);

const detailsSchema: z.ZodType<PredictionDetails> = z.object({
  direction: z.object({
    azimuthDeg: z.number(),
    elevationDeg: z.number(),
    target: z.enum(TARGET_CODES),
    name: z.string().nullable(),
  }),
  central: percentSchema,
  isCalibrated: z.boolean(),
  factors: z.array(
    z.object({
      code: factorCodeSchema,
      value: z.number().nullable(),
      quantity: z.enum(QUANTITIES),
      score: z.number(),
    }),
  ),
  factorsModel: z.enum(MODEL_IDS),
  limitingFactor: factorCodeSchema.nullable(),
  models: z.array(
    z.object({
      model: z.enum(MODEL_IDS),
      chance: percentSchema.nullable(),
      limitingFactor: factorCodeSchema.nullable(),
    }),
  ),
  agreement: percentSchema.nullable(),
  missing: z.array(z.object({ input: z.enum(INPUT_CODES), severity: z.enum(['minor', 'major']) })),
  warnings: z.array(z.enum(WARNING_CODES)),
  notes: z.array(z.enum(NOTE_CODES)),
});

/** Validates the Prediction rows of a backup beyond their column types. */
export const PREDICTION_COLUMN_SCHEMAS = {
  date: z.iso.date(),
  confLow: percentSchema,
  confHigh: percentSchema,
  pRaw: z.number().min(0).max(1),
  details: detailsSchema,
  evidence: evidenceSchema,
};
