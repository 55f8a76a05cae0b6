import { DAY_PARTS, WARNING_CODES } from '@fellglow/core/conditions/codes';
import { CONDITION_IDS } from '@fellglow/core/conditions/ids';
import { z } from 'zod';

/** The part of a prediction that an answer's card draws, as it was when the question was asked. */
export const citationSchema = z.object({
  condition: z.enum(CONDITION_IDS),
  date: z.iso.date(),
  part: z.enum(DAY_PARTS).nullable(),
  suggestedTime: z.number(),
  window: z.object({ startMs: z.number(), endMs: z.number() }),
  direction: z.object({ azimuthDeg: z.number() }),
  confLow: z.number(),
  confHigh: z.number(),
  warnings: z.array(z.enum(WARNING_CODES)),
  /** Null without a saved travel time, or if it was already too late. */
  departureMs: z.number().nullable(),
});

export type Citation = z.infer<typeof citationSchema>;
