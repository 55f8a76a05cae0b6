import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

export type Database = SqliteRemoteDatabase;
/** The database or an open transaction. */
export type Queryable = Omit<Database, 'batch'>;

/** Runs one statement and gives its rows as arrays of values. */
export type RunStatement = (sql: string, params: unknown[]) => Promise<unknown[][]>;

function connect(run: RunStatement): Database {
  return drizzle(async (sql, params, method) => {
    const rows = await run(sql, params);
    return { rows: method === 'get' ? rows[0] : rows };
  });
}

/**
 * All work shares one connection, so statements and whole transactions take turns: otherwise an
 * unrelated write could land inside an open transaction and be rolled back with it. Inside a
 * transaction use its own handle, since the database would wait for that transaction to end.
 */
export function createDatabase(run: RunStatement): Database {
  let lastTurn: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => undefined);
    return turn;
  }

  const direct = connect(run);
  const db = connect((sql, params) => inTurn(() => run(sql, params)));
  db.transaction = (work, config) => inTurn(() => direct.transaction(work, config));
  return db;
}
