import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Entitlement } from '@/services/entitlements';

/** One row: the last answer of `Entitlements`. It is not the user's data, and is in no backup. */
export const entitlement = sqliteTable('Entitlement', {
  id: integer().primaryKey(),
  status: text().$type<Entitlement['status']>().notNull(),
  trialStart: integer().notNull(),
  expiresAt: integer(),
});
