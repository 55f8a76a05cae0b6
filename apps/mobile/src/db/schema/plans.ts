import { ORIENTATIONS, SENSORS } from '@fellglow/core/camera/lens';
import type { Orbit } from '@fellglow/core/diorama/orbit';
import { BODIES } from '@fellglow/core/sky/bodies';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const plans = sqliteTable('Plan', {
  id: text().primaryKey(),
  name: text().notNull(),
  photographerLat: real().notNull(),
  photographerLon: real().notNull(),
  photographerName: text(),
  photographerGroundM: real(),
  /** Eye height above the ground. */
  photographerHeightM: real().notNull(),
  subjectLat: real(),
  subjectLon: real(),
  subjectName: text(),
  subjectGroundM: real(),
  /** Above the subject's own ground. */
  subjectHeightM: real(),
  dateTime: integer().notNull(),
  zone: text().notNull(),
  cameraAzimuth: real().notNull(),
  cameraElevation: real().notNull(),
  focalMm: real().notNull(),
  body: text({ enum: BODIES }),
  sensor: text({ enum: SENSORS }).notNull(),
  orientation: text({ enum: ORIENTATIONS }).notNull(),
  /** Null unless the plan was saved from the Diorama's orbit view. */
  orbit: text({ mode: 'json' }).$type<Orbit>(),
  note: text(),
  createdAt: integer().notNull(),
});

export type Plan = typeof plans.$inferSelect;
export type PlanDraft = Omit<Plan, 'id' | 'createdAt'>;
