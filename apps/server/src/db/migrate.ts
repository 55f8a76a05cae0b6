import { fileURLToPath } from 'node:url';
import { SECOND_MS } from '@fellglow/core/time/durations';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));
const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;

/** An advisory lock serialises instances that start together. Closing the connection releases it. */
export async function migrateDatabase(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // A lost connection also rejects the running query, which reports it.
  client.on('error', () => {});
  await client.connect();
  try {
    const db = drizzle(client);
    await db.execute(sql`select pg_advisory_lock(hashtext('fellglow migrations'))`);
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}
