import { vi } from 'vitest';
import { deleteAllKeys } from '@/ai/ownKeys';
import { aiKeyStore } from '../adapters/ai/keyStore.web';
import { memoryDatabase } from './memoryDatabase';
import { testRuntime } from './testRuntime';

export const API_KEY = 'secret-test-key-0123456789';
export const CONTEXT = {
  task: 'explain',
  language: 'en',
  units: 'metric',
  facts: 'Fog',
  earlierTurns: [],
};

export function createQuestion(overrides) {
  return {
    id: 'question-1',
    role: 'user',
    text: 'When?',
    contextJson: CONTEXT,
    provider: 'builtin',
    createdAt: 0,
    place: { name: null, lat: 47, lon: 0, elevationM: null, zone: 'UTC' },
    questionId: null,
    citation: null,
    ...overrides,
  };
}

/** All three own-key ids share one `provider`. Pass `recipient` to start with consent for it. */
export async function createAiRuntime(recipient) {
  const backend = { ask: vi.fn(async () => 'At dawn.') };
  const provider = { validate: vi.fn(async () => 'accepted'), ask: vi.fn(async () => 'At dusk.') };
  const aiProviders = { 'own-1': provider, 'own-2': provider, 'own-3': provider };
  const { db, sqlite } = await memoryDatabase();
  const runtime = await testRuntime(
    { backend, aiProviders, aiKeyStore, clock: { nowMs: () => 0 } },
    db,
  );
  await deleteAllKeys(runtime);
  if (recipient) await runtime.settings.update({ aiConsent: true, aiConsentRecipient: recipient });
  return { runtime, backend, provider, aiKeyStore, sqlite };
}
