import { count, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { disableCacheWriters } from '@/db/cacheWriter';
import type { Database, Queryable } from '@/db/database';
import { insertRows } from '@/db/insertRows';
import { settings } from '@/db/schema/settings';
import type { Runtime } from '@/runtime/runtime';
import { backupSettingsSchema } from './settingsSchema';
import { ALL_TABLES, USER_TABLES } from './tables';

export type Row = Record<string, unknown>;
/** Keyed by table name. */
export type RowCounts = Record<string, number>;

export interface UserData {
  settings: Row;
  /** Keyed by table name, with an entry for each of `USER_TABLES`. */
  tables: Record<string, Row[]>;
}

export function getRowCounts({ tables }: UserData): RowCounts {
  return Object.fromEntries(Object.entries(tables).map(([name, rows]) => [name, rows.length]));
}

export function getTotalRowCount({ tables }: UserData): number {
  return Object.values(tables).reduce((total, rows) => total + rows.length, 0);
}

export async function countStoredRows(db: Queryable): Promise<RowCounts> {
  const rowCounts: RowCounts = {};
  for (const { table, name } of USER_TABLES) {
    const [{ rowCount }] = await db.select({ rowCount: count() }).from(table);
    rowCounts[name] = rowCount;
  }
  return rowCounts;
}

async function readBackupSettings(db: Queryable): Promise<Row> {
  const [row] = await db.select().from(settings);
  const entries = Object.entries(row).filter(([name]) => name in backupSettingsSchema.shape);
  return Object.fromEntries(entries);
}

/** Reads in one transaction, so that the tables are consistent with each other. */
export function readUserData(db: Database): Promise<UserData> {
  return db.transaction(async (transaction) => {
    const tables: UserData['tables'] = {};
    for (const { table, name } of USER_TABLES) {
      tables[name] = await transaction.select().from(table);
    }
    return { settings: await readBackupSettings(transaction), tables };
  });
}

async function clearTables(transaction: Queryable, tables: SQLiteTable[]): Promise<void> {
  // Foreign keys are then checked at the commit, so the order of `tables` does not matter.
  await transaction.run(sql`pragma defer_foreign_keys = on`);
  for (const table of tables) await transaction.delete(table);
}

/** Replaces the stored user data with `userData`. A failed write changes nothing. */
export async function replaceUserData(
  runtime: Runtime,
  userData: UserData,
  onProgress?: (progress: number) => void,
): Promise<void> {
  const totalRowCount = getTotalRowCount(userData);
  await runtime.db.transaction(async (transaction) => {
    await clearTables(
      transaction,
      USER_TABLES.map(({ table }) => table),
    );
    let insertedRowCount = 0;
    for (const { table, name } of USER_TABLES) {
      const rows = userData.tables[name];
      await insertRows(transaction, table, rows, (tableProgress) =>
        onProgress?.((insertedRowCount + tableProgress * rows.length) / totalRowCount),
      );
      insertedRowCount += rows.length;
    }
    await transaction.update(settings).set(userData.settings);
  });
  await runtime.settings.reload();
  runtime.queryClient.removeQueries({ type: 'inactive' });
  // Not awaited: some active queries call the server.
  void runtime.queryClient.invalidateQueries();
}

/** Empties every table, caches included, and resets the settings to the device's defaults. */
export async function clearDatabase(runtime: Runtime): Promise<void> {
  disableCacheWriters(runtime.db);
  await runtime.db.transaction((transaction) => clearTables(transaction, ALL_TABLES));
  // The reload unmounts the feature screens, so that the reset does not fetch their places again.
  await runtime.settings.reload();
  // Again, for the downloads that the screens started during the transaction.
  disableCacheWriters(runtime.db);
  void runtime.queryClient.resetQueries();
  // Deleted rows stay readable in the file's free pages until it is rewritten.
  await runtime.db.run(sql`vacuum`);
}
