import initSqlJs from 'sql.js';
import { createDatabase } from '@/db/database';
import { migrate } from '@/db/migrate';

/** Real SQLite in memory. `beforeStatement` may throw, to stand for a full disk. */
export async function memoryDatabase({ bytes, beforeStatement } = {}) {
  const sqlite = new (await initSqlJs()).Database(bytes);
  const db = createDatabase(async (sql, params) => {
    await beforeStatement?.(sql, params);
    return sqlite.exec(sql, params)[0]?.values ?? [];
  });
  await migrate(db);
  return { db, sqlite };
}
