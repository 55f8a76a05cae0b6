import type { PoiType } from '@fellglow/core/api/pois';
import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const pois = sqliteTable(
  'Poi',
  {
    osmId: text().primaryKey(),
    /** The `PoiTile` that the point was downloaded with. */
    tileKey: text().notNull(),
    name: text(),
    /** `toSearchKey(name)` */
    searchKey: text(),
    lat: real().notNull(),
    lon: real().notNull(),
    type: text().$type<PoiType>().notNull(),
    elevationM: real(),
    viewAzimuthDeg: real(),
  },
  ({ tileKey }) => [index('Poi_tileKey').on(tileKey)],
);

export type StoredPoi = typeof pois.$inferSelect;
