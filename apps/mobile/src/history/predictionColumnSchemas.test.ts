import { expect, test, vi } from 'vitest';
import { readBackup } from '@/userData/readBackup';
import { serializeBackup } from '@/userData/serializeBackup';
import { readUserData, replaceUserData } from '@/userData/userData';
import {
  createAfterglowSnapshot,
  createHistoryRuntime,
  NIGHT_MS,
} from '../../test/historyFixtures';
import { judgeSnapshot } from './mutations';

vi.mock('expo-crypto', () => import('node:crypto'));

async function createJudgedUserData() {
  const runtime = await createHistoryRuntime(NIGHT_MS);
  await judgeSnapshot(runtime, { snapshot: createAfterglowSnapshot(), outcome: 'yes', note: '🌅' });
  return readUserData(runtime.db);
}

async function writeAndReadBackup(userData) {
  const text = await serializeBackup({ createdAt: 0, ...userData });
  return readBackup({ sizeBytes: text.length, readText: async () => text });
}

test('a judged prediction survives a backup and a restore', async () => {
  const userData = await createJudgedUserData();
  const runtime = await createHistoryRuntime(NIGHT_MS);
  await replaceUserData(runtime, await writeAndReadBackup(userData));
  expect((await readUserData(runtime.db)).tables).toEqual(userData.tables);
});

test('a backup with a ray path that cannot be drawn is refused', async () => {
  const userData = await createJudgedUserData();
  userData.tables.Prediction[0].evidence.models = [];
  await expect(writeAndReadBackup(userData)).rejects.toThrow();
});
