import { describe, expect, test, vi } from 'vitest';
import { saveChatMessage } from '@/db/chatMessages';
import { deleteEverything } from '@/userData/deleteEverything';
import { serializeBackup } from '@/userData/serializeBackup';
import { readUserData } from '@/userData/userData';
import { API_KEY, createAiRuntime, createQuestion } from '../../test/aiFixtures';
import { fetchAnswerMessage } from './fetchAnswerMessage';
import { checkAndSaveKey, deleteKey } from './ownKeys';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('@/userData/deleteUserFiles', () => ({ deleteUserFiles: vi.fn() }));

test('an accepted key is saved and selects its provider', async () => {
  const { runtime, aiKeyStore } = await createAiRuntime('own-2');
  await checkAndSaveKey(runtime, 'own-2', API_KEY);
  expect(await aiKeyStore.getKey('own-2')).toBe(API_KEY);
  expect(runtime.settings.getState().aiProvider).toBe('own-2');
});

test.each(['rejected', 'unchecked'])('a key that is %s is not saved', async (keyCheck) => {
  const { runtime, provider, aiKeyStore } = await createAiRuntime('own-1');
  provider.validate.mockResolvedValue(keyCheck);
  await checkAndSaveKey(runtime, 'own-1', API_KEY);
  expect(await aiKeyStore.getKey('own-1')).toBeNull();
  expect(runtime.settings.getState().aiProvider).toBe('builtin');
});

test('a rejected replacement selects the built-in model and keeps the saved key', async () => {
  const { runtime, provider, aiKeyStore } = await createAiRuntime('own-1');
  await checkAndSaveKey(runtime, 'own-1', API_KEY);
  provider.validate.mockResolvedValue('rejected');
  await checkAndSaveKey(runtime, 'own-1', 'mistyped');
  expect(runtime.settings.getState().aiProvider).toBe('builtin');
  expect(await aiKeyStore.getKey('own-1')).toBe(API_KEY);
});

test('a key is not checked without consent for its provider', async () => {
  const { runtime, provider } = await createAiRuntime('builtin');
  expect(await checkAndSaveKey(runtime, 'own-1', API_KEY)).toBe('unchecked');
  expect(provider.validate).not.toHaveBeenCalled();
});

test('deleting the selected key selects the built-in model', async () => {
  const { runtime } = await createAiRuntime('own-1');
  await checkAndSaveKey(runtime, 'own-1', API_KEY);
  await deleteKey(runtime, 'own-1');
  expect(runtime.settings.getState().aiProvider).toBe('builtin');
});

test('deleteEverything deletes the keys', async () => {
  const { runtime, aiKeyStore } = await createAiRuntime('own-3');
  await checkAndSaveKey(runtime, 'own-3', API_KEY);
  runtime.services.notifier = { cancelAll: vi.fn() };
  await deleteEverything(runtime);
  expect(await aiKeyStore.getKey('own-3')).toBeNull();
});

describe('after an answer with a saved key', () => {
  async function storeExchange() {
    const { runtime, sqlite } = await createAiRuntime('own-1');
    await checkAndSaveKey(runtime, 'own-1', API_KEY);
    const question = createQuestion({ provider: 'own-1' });
    await saveChatMessage(runtime.db, question);
    await saveChatMessage(
      runtime.db,
      await fetchAnswerMessage(runtime, { question, listedPredictions: [] }),
    );
    return { db: runtime.db, sqlite };
  }

  test('the database file holds the answer but not the key', async () => {
    const fileText = Buffer.from((await storeExchange()).sqlite.export()).toString();
    expect(fileText).toContain('At dusk.');
    expect(fileText).not.toContain(API_KEY);
  });

  test('a backup holds the answer but not the key', async () => {
    const userData = await readUserData((await storeExchange()).db);
    const backupText = await serializeBackup({ createdAt: 0, ...userData });
    expect(backupText).toContain('At dusk.');
    expect(backupText).not.toContain(API_KEY);
  });
});
