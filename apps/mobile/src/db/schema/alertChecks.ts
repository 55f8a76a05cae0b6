import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The progress of the alert refresh: each spot's latest successful check. */
export const alertChecks = sqliteTable('AlertCheck', {
  spotId: text().primaryKey(),
  checkedAt: integer().notNull(),
  /** Of the forecast's time, the place, its surroundings, the calibration and the alerts. */
  inputsHash: integer().notNull(),
});

export type AlertCheck = typeof alertChecks.$inferSelect;
