import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const forecastCache = sqliteTable('ForecastCache', {
  /** The rounded position and the source. */
  key: text().primaryKey(),
  fetchedAt: integer().notNull(),
  /** When to refresh. The row stays, as it is all there is to show offline. */
  expiresAt: integer().notNull(),
  payload: text().notNull(),
});
