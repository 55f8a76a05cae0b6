import { DAY_PARTS } from '@fellglow/core/conditions/codes';
import type { Evidence } from '@fellglow/core/conditions/evidence/evidence';
import { CONDITION_IDS } from '@fellglow/core/conditions/ids';
import type { Prediction } from '@fellglow/core/conditions/prediction';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The fields of a prediction that no query filters, sorts or lists. */
export type PredictionDetails = Pick<
  Prediction,
  | 'direction'
  | 'central'
  | 'isCalibrated'
  | 'factors'
  | 'factorsModel'
  | 'limitingFactor'
  | 'models'
  | 'agreement'
  | 'missing'
  | 'warnings'
  | 'notes'
>;

/** One row for each event that the user opened, judged or was alerted to. */
export const predictions = sqliteTable('Prediction', {
  id: text().primaryKey(),
  /** Position, condition, date and part of the day. */
  eventKey: text().notNull().unique(),
  /** Not a foreign key: history outlives its spot. */
  spotId: text(),
  placeName: text(),
  lat: real().notNull(),
  lon: real().notNull(),
  elevationM: real(),
  zone: text().notNull(),
  condition: text({ enum: CONDITION_IDS }).notNull(),
  date: text().notNull(),
  part: text({ enum: DAY_PARTS }),
  suggestedTime: integer().notNull(),
  windowStart: integer().notNull(),
  windowEnd: integer().notNull(),
  confLow: integer().notNull(),
  confHigh: integer().notNull(),
  pRaw: real().notNull(),
  detectorVersion: integer().notNull(),
  inputsHash: text().notNull(),
  details: text({ mode: 'json' }).$type<PredictionDetails>().notNull(),
  evidence: text({ mode: 'json' }).$type<Evidence>(),
  forecastFetchedAt: integer().notNull(),
  computedAt: integer().notNull(),
  alertedAt: integer(),
});

export type PredictionRow = typeof predictions.$inferSelect;
