import type { AiRequest } from '@fellglow/core/api/ai';
import type { AiProviderId } from '@/db/schema/settings';
import type { Runtime } from '@/runtime/runtime';
import { AiError, type AiFailure } from '@/services/ai';
import { BackendError } from '@/services/backend';
import { runWithConsent } from './consent';
import { deleteKey } from './ownKeys';

export interface AnswerRequest extends AiRequest {
  providerId: AiProviderId;
  /** Lets the caller cancel the request. */
  controller?: AbortController;
}

export function getAiFailure(error: unknown): AiFailure {
  if (error instanceof AiError) return error.failure;
  if (!(error instanceof BackendError)) return 'unreadable';
  if (error.code === 'source_unconfigured') return 'unconfigured';
  return error.code === 'ai_budget_spent' ? 'budgetSpent' : error.failure;
}

/** Asks one provider. A rejected key is deleted, but the question is never sent on to another. */
export async function requestAnswer(
  runtime: Runtime,
  { providerId, context, question, controller }: AnswerRequest,
): Promise<string> {
  const { backend, aiProviders, aiKeyStore } = runtime.services;
  if (providerId === 'builtin') {
    const askBackend = (signal: AbortSignal) => backend.ask({ context, question }, signal);
    return runWithConsent(runtime, providerId, askBackend, controller);
  }

  const key = await aiKeyStore.getKey(providerId);
  if (key === null) throw new AiError('keyMissing');
  const askProvider = (signal: AbortSignal) =>
    aiProviders[providerId].ask(context, question, { key, signal });
  try {
    return await runWithConsent(runtime, providerId, askProvider, controller);
  } catch (error) {
    if (getAiFailure(error) === 'keyRejected') await deleteKey(runtime, providerId);
    throw error;
  }
}
