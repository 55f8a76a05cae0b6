import { positionSchema } from '@fellglow/core/api/position';
import type { Place } from '@fellglow/core/geo/place';
import { isKnownZone } from '@fellglow/core/time/zoned';
import { z } from 'zod';

export const zoneSchema = z.string().refine(isKnownZone);

export const placeSchema: z.ZodType<Place> = positionSchema.extend({
  name: z.string().nullable(),
  elevationM: z.number().nullable(),
  zone: zoneSchema,
  spotId: z.string().optional(),
  viewAzimuthDeg: z.number().optional(),
  subject: positionSchema.extend({ heightM: z.number().nullable() }).optional(),
});
