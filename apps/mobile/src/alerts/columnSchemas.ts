import { MINUTES_PER_DAY, type QuietHours } from '@fellglow/core/alerts/quietHours';
import { MIN_CONFIDENCE_RANGE } from '@fellglow/core/alerts/rules';
import { CONDITION_IDS } from '@fellglow/core/conditions/ids';
import { z } from 'zod';

const minuteSchema = z.int().min(0).lt(MINUTES_PER_DAY);

export const quietHoursSchema: z.ZodType<QuietHours> = z.object({
  startMinute: minuteSchema,
  endMinute: minuteSchema,
});

/** Shared by the form and by backups. `spotIds` is empty once all of an alert's spots are deleted. */
export const ALERT_COLUMN_SCHEMAS = {
  spotIds: z.array(z.string()),
  conditions: z.array(z.enum(CONDITION_IDS)),
  minConfidence: z.number().min(MIN_CONFIDENCE_RANGE.min).max(MIN_CONFIDENCE_RANGE.max),
  radiusKm: z.number().positive(),
};
