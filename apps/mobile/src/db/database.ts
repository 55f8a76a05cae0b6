import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';

export type Database = SqliteRemoteDatabase;
/** The database or an open transaction. */
export type Queryable = Omit<Database, 'batch'>;

/** Runs one statement and gives its rows as arrays of values. */
export type RunStatement = (sql: string, params: unknown[]) => Promise<unknown[][]>;

function createClient(run: RunStatement): Database {
  return drizzle(async (sql, params, method) => {
    const rows = await run(sql, params);
    return { rows: method === 'get' ? rows[0] : rows };
  });
}

/**
 * All work shares one connection, so statements and whole transactions run serially: otherwise an
 * unrelated write could land inside an open transaction and be rolled back with it. Inside a
 * transaction use its own handle, since the database would wait for that transaction to end.
 */
export function createDatabase(run: RunStatement): Database {
  const runExclusively = pLimit(1);

  const direct = createClient(run);
  const db = createClient((sql, params) => runExclusively(() => run(sql, params)));
  db.transaction = (work, config) => runExclusively(() => direct.transaction(work, config));
  return db;
}
