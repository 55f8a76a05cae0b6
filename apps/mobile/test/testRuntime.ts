import { createRuntime } from '@/runtime/runtime';
import { memoryDatabase } from './memoryDatabase';

/** The app without its screens. Pass the `db` of an earlier one to stand for a restart. */
export async function testRuntime(services, db) {
  const defaults = { language: 'en', units: 'metric' };
  return createRuntime(services, db ?? (await memoryDatabase()).db, defaults);
}
