import type { AiContext } from '@fellglow/core/api/ai';
import type { Place } from '@fellglow/core/geo/place';
import { integer, sqliteTable, text, type AnySQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Citation } from '@/ai/citation';
import { AI_PROVIDER_IDS } from './settings';

export const chatMessages = sqliteTable('ChatMessage', {
  id: text().primaryKey(),
  role: text({ enum: ['user', 'assistant'] }).notNull(),
  text: text().notNull(),
  /** Exactly what was sent with the question. */
  contextJson: text({ mode: 'json' }).$type<AiContext>().notNull(),
  provider: text({ enum: AI_PROVIDER_IDS }).notNull(),
  createdAt: integer().notNull(),
  /** The place that was selected. It is never sent. */
  place: text({ mode: 'json' }).$type<Place>().notNull(),
  /** Set on an answer. */
  questionId: text()
    .unique()
    .references((): AnySQLiteColumn => chatMessages.id, { onDelete: 'cascade' }),
  citation: text({ mode: 'json' }).$type<Citation>(),
});

export type ChatMessage = typeof chatMessages.$inferSelect;
