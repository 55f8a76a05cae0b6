import type { QuietHours } from '@fellglow/core/alerts/quietHours';
import { LANGUAGES, UNIT_SYSTEMS } from '@fellglow/core/api/ai';
import type { LatLon, Place } from '@fellglow/core/geo/place';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const AI_PROVIDER_IDS = ['builtin', 'own-1', 'own-2', 'own-3'] as const;
export type AiProviderId = (typeof AI_PROVIDER_IDS)[number];

export const THEME_CHOICES = ['system', 'light', 'dark', 'red'] as const;

/** One row. The API key is not here: it lives in the system's secure store. */
export const settings = sqliteTable('Settings', {
  id: integer().primaryKey(),
  aiProvider: text({ enum: AI_PROVIDER_IDS }).notNull().default('builtin'),
  aiConsent: integer({ mode: 'boolean' }).notNull().default(false),
  /** The provider that the consent named. */
  aiConsentRecipient: text({ enum: AI_PROVIDER_IDS }),
  units: text({ enum: UNIT_SYSTEMS }).notNull(),
  language: text({ enum: LANGUAGES }).notNull(),
  theme: text({ enum: THEME_CHOICES }).notNull().default('system'),
  /** Like every stored time, in UTC milliseconds. */
  onboardedAt: integer(),
  selectedPlace: text({ mode: 'json' }).$type<Place>(),
  /** The last position seen in the foreground. */
  lastPosition: text({ mode: 'json' }).$type<LatLon & { seenAtMs: number }>(),
  /** If set, Outlook and alerts measure distances from it instead of from `lastPosition`. */
  home: text({ mode: 'json' }).$type<Place>(),
  quietHours: text({ mode: 'json' }).$type<QuietHours>(),
  /** The phone camera's 35 mm equivalent focal length, as corrected by a pinch in AR. */
  cameraFocalMm: real(),
});

export type Settings = Omit<typeof settings.$inferSelect, 'id'>;
