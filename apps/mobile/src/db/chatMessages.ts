import { desc, eq, inArray, sql } from 'drizzle-orm';
import type { Queryable } from './database';
import { chatMessages, type ChatMessage } from './schema/chatMessages';

export interface Exchange {
  question: ChatMessage;
  answer: ChatMessage | null;
}

/** The last `maxCount` exchanges in insertion order, which a clock change cannot disturb. */
export async function listExchanges(db: Queryable, maxCount: number) {
  const newestQuestions = await db
    .select()
    .from(chatMessages)
    .where(eq(chatMessages.role, 'user'))
    .orderBy(desc(sql`rowid`))
    .limit(maxCount + 1);
  const questions = newestQuestions.slice(0, maxCount).reverse();
  const questionIds = questions.map(({ id }) => id);
  const answers = await db
    .select()
    .from(chatMessages)
    .where(inArray(chatMessages.questionId, questionIds));

  const exchanges = questions.map((question): Exchange => ({
    question,
    answer: answers.find(({ questionId }) => questionId === question.id) ?? null,
  }));
  return { exchanges, hasEarlier: newestQuestions.length > maxCount };
}

/** Replaces the message with the same id, as when a question is sent again. */
export async function saveChatMessage(db: Queryable, message: ChatMessage): Promise<void> {
  await db
    .insert(chatMessages)
    .values(message)
    .onConflictDoUpdate({ target: chatMessages.id, set: message });
}

export async function deleteChatMessages(db: Queryable): Promise<void> {
  await db.delete(chatMessages);
}
