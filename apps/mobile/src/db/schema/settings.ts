import type { Language, UnitSystem } from '@fellglow/core/api/ai';
import type { LatLon, Place } from '@fellglow/core/geo/place';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ThemeChoice } from '@/theme/ThemeProvider';

export const AI_PROVIDER_IDS = ['builtin', 'own-1', 'own-2', 'own-3'] as const;
export type AiProviderId = (typeof AI_PROVIDER_IDS)[number];

/** One row. The API key is not here: it lives in the system's secure store. */
export const settings = sqliteTable('Settings', {
  id: integer().primaryKey(),
  aiProvider: text({ enum: AI_PROVIDER_IDS }).notNull().default('builtin'),
  aiConsent: integer({ mode: 'boolean' }).notNull().default(false),
  /** The provider that the consent named. */
  aiConsentRecipient: text({ enum: AI_PROVIDER_IDS }),
  units: text().$type<UnitSystem>().notNull(),
  language: text().$type<Language>().notNull(),
  theme: text().$type<ThemeChoice>().notNull().default('system'),
  /** Like every stored time, in UTC milliseconds. */
  onboardedAt: integer(),
  selectedPlace: text({ mode: 'json' }).$type<Place>(),
  /** The last position seen in the foreground. */
  lastPosition: text({ mode: 'json' }).$type<LatLon & { seenAtMs: number }>(),
  /** The phone camera's 35 mm equivalent focal length, as corrected by a pinch in AR. */
  cameraFocalMm: real(),
});

export type Settings = Omit<typeof settings.$inferSelect, 'id'>;
