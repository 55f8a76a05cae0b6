import { customType, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Drizzle's own blob column needs Node's Buffer. SQLite keeps text in such a column as text. */
const bytesOrText = customType<{ data: Uint8Array | string }>({ dataType: () => 'blob' });

export const tiles = sqliteTable(
  'Tile',
  {
    kind: text({ enum: ['terrain', 'features'] }).notNull(),
    /** z/x/y */
    key: text().notNull(),
    fetchedAt: integer().notNull(),
    usedAt: integer().notNull(),
    size: integer().notNull(),
    /** Last, so that SQLite reads the other columns without paging through it. */
    body: bytesOrText().notNull(),
  },
  ({ kind, key }) => [primaryKey({ columns: [kind, key] })],
);

export type TileRow = typeof tiles.$inferSelect;
