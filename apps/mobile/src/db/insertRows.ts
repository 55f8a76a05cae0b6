import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Queryable } from './database';

/** Keeps one statement far below SQLite's 32,766 parameters, and quick to build on a phone. */
const BATCH_SIZE = 100;

/**
 * Inserts `rows` in batches. Pass a transaction as `db` to make the insert atomic. `onProgress`
 * receives the fraction of rows inserted so far.
 */
export async function insertRows<Table extends SQLiteTable>(
  db: Queryable,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
  onProgress?: (progress: number) => void,
): Promise<void> {
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    onProgress?.(start / rows.length);
    await db.insert(table).values(rows.slice(start, start + BATCH_SIZE));
  }
}
