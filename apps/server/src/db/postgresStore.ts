import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '@fellglow/core/time/durations';
import { and, eq, inArray, lt, or, sql, type SQL } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import type { CacheStore } from '../cache/store';
import { migrateDatabase } from './migrate';
import { aiUsage, fetchLeases, sourceCache } from './schema';

/** Three queries precede a fetch. If all of them time out, the fetch still fits the deadline. */
const DEFAULT_QUERY_TIMEOUT_MS = 1.5 * SECOND_MS;
/** Keeps each delete well within the query timeout. */
const PRUNE_BATCH_SIZE = 500;

export interface PostgresStore extends CacheStore {
  /** Returns the number of cache rows deleted. */
  pruneExpiredRows(nowMs: number): Promise<number>;
  close(): Promise<void>;
}

/** Rows are always locked in key order, so that two instances cannot deadlock. */
function compareKeys(a: { key: string }, b: { key: string }): number {
  return a.key < b.key ? -1 : 1;
}

/** Migrates the database, then opens a connection pool. */
export async function openPostgresStore(
  connectionString: string,
  logger: Logger,
  queryTimeoutMs = DEFAULT_QUERY_TIMEOUT_MS,
): Promise<PostgresStore> {
  await migrateDatabase(connectionString);
  const pool = new pg.Pool({
    connectionString,
    application_name: 'fellglow',
    connectionTimeoutMillis: queryTimeoutMs,
    query_timeout: queryTimeoutMs,
  });
  pool.on('error', (error) => logger.warn({ error }, 'idle database connection lost'));
  const db = drizzle(pool);
  const instanceId = randomUUID();
  const isOwnLease = eq(fetchLeases.instanceId, instanceId);
  const isExpiredLease = lt(fetchLeases.expiresAt, sql`now()`);

  async function deleteLeases(condition: SQL | undefined) {
    const lockedKeys = db
      .select({ key: fetchLeases.key })
      .from(fetchLeases)
      .where(condition)
      .orderBy(sql`${fetchLeases.key} collate "C"`)
      .for('update');
    await db.delete(fetchLeases).where(inArray(fetchLeases.key, lockedKeys));
  }

  return {
    async readRows(keys) {
      const rows = await db.select().from(sourceCache).where(inArray(sourceCache.key, keys));
      return rows.map(({ fetchedAt, expiresAt, ...row }) => ({
        ...row,
        fetchedAtMs: fetchedAt.getTime(),
        expiresAtMs: expiresAt.getTime(),
      }));
    },

    async writeRows(rows) {
      const values = rows.map(({ fetchedAtMs, expiresAtMs, ...row }) => ({
        ...row,
        fetchedAt: new Date(fetchedAtMs),
        expiresAt: new Date(expiresAtMs),
      }));
      await db
        .insert(sourceCache)
        .values(values.sort(compareKeys))
        .onConflictDoUpdate({
          target: sourceCache.key,
          set: {
            payload: sql`excluded.payload`,
            fetchedAt: sql`excluded.fetched_at`,
            expiresAt: sql`excluded.expires_at`,
          },
        });
    },

    async acquireLeases(keys, durationMs) {
      const expiresAt = sql`now() + make_interval(secs => ${durationMs / SECOND_MS})`;
      const leases = await db
        .insert(fetchLeases)
        .values(keys.map((key) => ({ key, instanceId, expiresAt })).sort(compareKeys))
        .onConflictDoUpdate({
          target: fetchLeases.key,
          set: { instanceId, expiresAt },
          // A lease of this instance is left over from a release that failed.
          setWhere: or(isExpiredLease, isOwnLease),
        })
        .returning({ key: fetchLeases.key });
      return leases.map(({ key }) => key);
    },

    releaseLeases: (keys) => deleteLeases(and(isOwnLease, inArray(fetchLeases.key, keys))),

    async addToQuestionCount(date, delta) {
      const [{ questionCount }] = await db
        .insert(aiUsage)
        .values({ date, questionCount: delta })
        .onConflictDoUpdate({
          target: aiUsage.date,
          set: { questionCount: sql`${aiUsage.questionCount} + ${delta}` },
        })
        .returning();
      return questionCount;
    },

    async checkConnection() {
      await db.execute(sql`select 1`);
    },

    async pruneExpiredRows(nowMs) {
      await deleteLeases(isExpiredLease);
      await db.delete(aiUsage).where(lt(aiUsage.date, sql`current_date - interval '1 year'`));
      const batchKeys = db
        .select({ key: sourceCache.key })
        .from(sourceCache)
        .where(lt(sourceCache.expiresAt, new Date(nowMs)))
        .limit(PRUNE_BATCH_SIZE)
        .for('update', { skipLocked: true });
      let deletedCount = 0;
      while (true) {
        const { rowCount } = await db
          .delete(sourceCache)
          .where(inArray(sourceCache.key, batchKeys));
        if (!rowCount) return deletedCount;
        deletedCount += rowCount;
      }
    },

    async close() {
      // Other instances take over unfinished fetches now, not when the leases expire.
      await deleteLeases(isOwnLease).catch((error) =>
        logger.warn({ error }, 'lease release failed'),
      );
      await pool.end();
    },
  };
}
