import { positionSchema } from '@fellglow/core/api/position';
import { z } from 'zod';
import { quietHoursSchema } from '@/alerts/columnSchemas';
import { settings } from '@/db/schema/settings';
import { placeSchema } from './columnSchemas';
import { createRowSchema } from './rowSchema';

/**
 * The settings that a backup holds. Consent is given on the device, never by a file, and the
 * provider depends on an API key that is in no backup.
 */
export const backupSettingsSchema = createRowSchema(settings, {
  selectedPlace: placeSchema,
  lastPosition: positionSchema.extend({ seenAtMs: z.number() }),
  home: placeSchema,
  quietHours: quietHoursSchema,
}).omit({ id: true, aiConsent: true, aiConsentRecipient: true, aiProvider: true });
