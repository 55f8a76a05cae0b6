import { OUTCOMES } from '@fellglow/core/conditions/ids';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { predictions } from './predictions';

export const judgements = sqliteTable('Judgement', {
  id: text().primaryKey(),
  predictionId: text()
    .notNull()
    .unique()
    .references(() => predictions.id, { onDelete: 'cascade' }),
  outcome: text({ enum: OUTCOMES }).notNull(),
  note: text(),
  judgedAt: integer().notNull(),
});

export type Judgement = typeof judgements.$inferSelect;
/** Without `note`, an existing note is kept. */
export type JudgementDraft = Pick<Judgement, 'outcome'> & Partial<Pick<Judgement, 'note'>>;
