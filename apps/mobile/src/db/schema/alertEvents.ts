import type { DataGap } from '@fellglow/core/alerts/dataGaps';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Snapshot } from '@/history/snapshot';

export interface AlertSnapshot extends Snapshot {
  /** The inputs that `prediction` was computed without. */
  dataGaps?: DataGap[];
}

/** The notification outbox and the record of fired keys, shared by all alerts. */
export const alertEvents = sqliteTable(
  'AlertEvent',
  {
    /** Condition, spot and local date. */
    key: text().primaryKey(),
    /** Not a foreign key: undoing a spot's deletion must not fire its events again. */
    spotId: text().notNull(),
    status: text({ enum: ['pending', 'fired', 'withdrawn'] }).notNull(),
    windowEnd: integer().notNull(),
    /** The time of delivery, which is in the future during quiet hours. Null while pending. */
    firedAt: integer(),
    /** The events of a digest share it. Null while pending. */
    notificationKey: text(),
    /** The lowest minimum among the alerts that fired the event. Null while pending. */
    minConfidence: integer(),
    /** As of the spot's latest check that had no new data gap. */
    snapshot: text({ mode: 'json' }).$type<AlertSnapshot>().notNull(),
  },
  ({ spotId }) => [index('AlertEvent_spotId').on(spotId)],
);

export type AlertEvent = typeof alertEvents.$inferSelect;
