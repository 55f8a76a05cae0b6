import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';
import { createDatabase, type Database } from './database';
import { migrate } from './migrate';
import { becomeSoleUser } from './soleUser';

export class DatabaseInUseError extends Error {}

export async function openDatabase(): Promise<Database> {
  if (!(await becomeSoleUser())) throw new DatabaseInUseError();
  const connection = await openDatabaseAsync('fellglow.db');

  const db = createDatabase(async (sql, params) => {
    const statement = await connection.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync(params as SQLiteBindValue[]);
      return (await result.getAllAsync()) as unknown[][];
    } finally {
      // Finalising repeats a failed statement's error, which would hide the original.
      await statement.finalizeAsync().catch(() => undefined);
    }
  });
  await migrate(db);
  return db;
}
