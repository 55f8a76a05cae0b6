import { describe, expect, test } from 'vitest';
import { AiError } from '@/services/ai';
import { BackendError } from '@/services/backend';
import { API_KEY, CONTEXT, createAiRuntime } from '../../test/aiFixtures';
import { checkAndSaveKey } from './ownKeys';
import { getAiFailure, requestAnswer } from './requestAnswer';

async function requestWithFailure(failure) {
  const fixture = await createAiRuntime('own-1');
  await checkAndSaveKey(fixture.runtime, 'own-1', API_KEY);
  fixture.provider.ask.mockRejectedValue(new AiError(failure));
  const request = { providerId: 'own-1', context: CONTEXT, question: 'When?' };
  await expect(requestAnswer(fixture.runtime, request)).rejects.toMatchObject({ failure });
  return fixture;
}

describe('a saved key that is rejected', () => {
  test('is deleted, which selects the built-in model', async () => {
    const { runtime, aiKeyStore } = await requestWithFailure('keyRejected');
    expect(await aiKeyStore.getKey('own-1')).toBeNull();
    expect(runtime.settings.getState().aiProvider).toBe('builtin');
  });

  test('does not forward the question to the built-in model', async () => {
    const { backend } = await requestWithFailure('keyRejected');
    expect(backend.ask).not.toHaveBeenCalled();
  });
});

test('an exceeded quota keeps the provider', async () => {
  const { runtime } = await requestWithFailure('quotaExceeded');
  expect(runtime.settings.getState().aiProvider).toBe('own-1');
});

test.each([
  ['unavailable', 'source_unconfigured', 'unconfigured'],
  ['limited', 'ai_budget_spent', 'budgetSpent'],
  ['limited', 'rate_limited', 'limited'],
])('the backend failure %s with code %s is %s', (failure, code, expected) => {
  expect(getAiFailure(new BackendError(failure, code))).toBe(expected);
});
