import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A tile whose photo points are stored. It distinguishes an empty tile from one never downloaded. */
export const poiTiles = sqliteTable('PoiTile', {
  /** z/x/y */
  key: text().primaryKey(),
  fetchedAt: integer().notNull(),
});
