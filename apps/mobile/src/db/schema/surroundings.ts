import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const surroundings = sqliteTable('Surroundings', {
  /** The exact position and its stated height. */
  key: text().primaryKey(),
  version: integer().notNull(),
  /** How many tiles were not to be had. Above 0, the summary is only the best so far. */
  missingTiles: integer().notNull(),
  computedAt: integer().notNull(),
  summary: text().notNull(),
});
