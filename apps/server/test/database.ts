import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { describe, onTestFinished } from 'vitest';
import { openPostgresStore } from '../src/db/postgresStore';
import { createLogger } from '../src/logger';

const DATABASE_URL = process.env.DATABASE_URL ?? '';
/** Long enough that a busy machine cannot make a working database miss it. */
const QUERY_TIMEOUT_MS = 60_000;

/** Skips the suite with a notice when DATABASE_URL is not set. Under CI, that is a failure. */
export function describeWithDatabase(name: string, defineTests: () => void) {
  if (!DATABASE_URL) {
    if (process.env.CI) throw new Error(`DATABASE_URL is required under CI for "${name}".`);
    process.stderr.write(`Skipping "${name}": DATABASE_URL is not set.\n`);
  }
  describe.skipIf(!DATABASE_URL)(name, defineTests);
}

export async function runQuery(connectionString: string, query: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(query)).rows;
  } finally {
    await client.end();
  }
}

/** Returns the URL of an empty database, which is dropped when the test ends. */
export async function createTestDatabase(): Promise<string> {
  const name = `fellglow_test_${randomUUID().replaceAll('-', '')}`;
  await runQuery(DATABASE_URL, `create database ${name} template template0`);
  onTestFinished(async () => {
    await runQuery(DATABASE_URL, `drop database ${name} with (force)`);
  });
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
}

export async function openTestStore(databaseUrl: string) {
  const store = await openPostgresStore(databaseUrl, createLogger('silent'), QUERY_TIMEOUT_MS);
  onTestFinished(store.close);
  return store;
}
