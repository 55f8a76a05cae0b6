import type { ConditionId } from '@fellglow/core/conditions/ids';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const alerts = sqliteTable('Alert', {
  id: text().primaryKey(),
  name: text().notNull(),
  spotIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  conditions: text({ mode: 'json' }).$type<ConditionId[]>().notNull(),
  minConfidence: integer().notNull(),
  radiusKm: real(),
  enabled: integer({ mode: 'boolean' }).notNull(),
  /** The newest key only. Deduplication uses `AlertEvent`, which holds every key of every alert. */
  lastFiredEventKey: text(),
  createdAt: integer().notNull(),
});

export type Alert = typeof alerts.$inferSelect;
export type AlertDraft = Omit<Alert, 'id' | 'enabled' | 'lastFiredEventKey' | 'createdAt'>;
