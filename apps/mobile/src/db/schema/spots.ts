import { SPOT_TYPES } from '@fellglow/core/api/pois';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const spots = sqliteTable('Spot', {
  id: text().primaryKey(),
  name: text().notNull(),
  lat: real().notNull(),
  lon: real().notNull(),
  /** Null is unknown, not sea level. */
  elevationM: real(),
  type: text({ enum: SPOT_TYPES }).notNull(),
  osmId: text(),
  viewAzimuthDeg: real(),
  subjectLat: real(),
  subjectLon: real(),
  subjectHeightM: real(),
  subjectName: text(),
  zone: text().notNull(),
  note: text(),
  travelMinutes: integer(),
  createdAt: integer().notNull(),
});

export type Spot = typeof spots.$inferSelect;
export type SpotDraft = Omit<Spot, 'id' | 'createdAt'>;
