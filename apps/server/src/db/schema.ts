import {
  customType,
  date,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Parsed source data, gzipped, keyed by grid cell or tile. No row belongs to a user. */
export const sourceCache = pgTable(
  'source_cache',
  {
    key: text('key').primaryKey(),
    payload: bytea('payload').notNull(),
    fetchedAt: timestamp('fetched_at', { withTimezone: true }).notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('source_cache_expires_at').on(table.expiresAt)],
);

/** Which server instance is fetching a key. Unlike an advisory lock, it holds no connection. */
export const fetchLeases = pgTable('fetch_leases', {
  key: text('key').primaryKey(),
  instanceId: uuid('instance_id').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});

/** Questions sent to the built-in model by all users together, per UTC date. */
export const aiUsage = pgTable('ai_usage', {
  date: date('date').primaryKey(),
  questionCount: integer('question_count').notNull(),
});
