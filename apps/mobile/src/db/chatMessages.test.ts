import { expect, test } from 'vitest';
import { readBackup } from '@/userData/readBackup';
import { serializeBackup } from '@/userData/serializeBackup';
import { clearDatabase, readUserData, replaceUserData } from '@/userData/userData';
import { createAiRuntime, createQuestion } from '../../test/aiFixtures';
import { listExchanges, saveChatMessage } from './chatMessages';

const FIRST = createQuestion({ id: 'z', createdAt: 300 });
const FIRST_ANSWER = { ...FIRST, id: 'y', role: 'assistant', questionId: 'z' };
const SECOND = createQuestion({ id: 'a', createdAt: 100 });
const EXCHANGES = [
  { question: FIRST, answer: FIRST_ANSWER },
  { question: SECOND, answer: null },
];

async function createRuntimeWithChat() {
  const { runtime } = await createAiRuntime();
  for (const message of [FIRST, FIRST_ANSWER, SECOND]) await saveChatMessage(runtime.db, message);
  return runtime;
}

test('lists exchanges in insertion order, also after the clock was set back', async () => {
  const { db } = await createRuntimeWithChat();
  expect(await listExchanges(db, 2)).toEqual({ exchanges: EXCHANGES, hasEarlier: false });
});

test('a page holds the newest exchanges', async () => {
  const { db } = await createRuntimeWithChat();
  expect(await listExchanges(db, 1)).toEqual({ exchanges: [EXCHANGES[1]], hasEarlier: true });
});

test('a resent question replaces its row', async () => {
  const { db } = await createRuntimeWithChat();
  await saveChatMessage(db, { ...SECOND, provider: 'own-1' });
  const { exchanges } = await listExchanges(db, 5);
  expect(exchanges.map(({ question }) => question.provider)).toEqual(['builtin', 'own-1']);
});

test('the chat survives a backup and restore', async () => {
  const runtime = await createRuntimeWithChat();
  const text = await serializeBackup({ createdAt: 0, ...(await readUserData(runtime.db)) });
  await clearDatabase(runtime);
  await replaceUserData(
    runtime,
    await readBackup({ sizeBytes: text.length, readText: async () => text }),
  );
  expect((await listExchanges(runtime.db, 5)).exchanges).toEqual(EXCHANGES);
});
