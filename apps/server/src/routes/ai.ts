import { aiRequestSchema } from '@fellglow/core/api/ai';
import type { RequestHandler } from 'express';
import type { ServerContext } from '../context';
import { ApiError, parseInput } from '../http/errors';
import { SourceError, type SourceErrorCode } from '../sources/sourceError';

/** Failures in which the model generated no tokens. */
const UNBILLED_ERROR_CODES: SourceErrorCode[] = [
  'overloaded',
  'network_error',
  'rate_limited',
  'rejected',
  'server_error',
];

export function createAiHandler(context: ServerContext): RequestHandler {
  const { config, getNowMs, logger, sources, store } = context;

  /** Null if the store is unreachable. */
  function addToQuestionCount(date: string, delta: number): Promise<number | null> {
    return store.addToQuestionCount(date, delta).catch((error) => {
      logger.warn({ error }, 'question count update failed');
      return null;
    });
  }

  /** Fails closed: without the database, the daily budget cannot be enforced. */
  async function reserveBudget(date: string) {
    const questionCount = await addToQuestionCount(date, 1);
    if (questionCount === null) {
      throw new ApiError('source_unavailable', 'The AI budget cannot be checked.');
    }
    if (questionCount > config.AI_QUESTIONS_PER_DAY) {
      await addToQuestionCount(date, -1);
      throw new ApiError('ai_budget_spent', 'The daily AI budget is spent until 00:00 UTC.');
    }
  }

  return async (request, response) => {
    const aiRequest = parseInput(aiRequestSchema, request.body);
    if (!sources.chat.upstream.isConfigured) throw new SourceError('unconfigured');
    const disconnect = new AbortController();
    response.on('close', () => disconnect.abort());

    const date = new Date(getNowMs()).toISOString().slice(0, 10);
    await reserveBudget(date);
    try {
      const text = await sources.chat.fetchAnswer(aiRequest, disconnect.signal);
      response.set('Cache-Control', 'no-store').json({ text });
    } catch (error) {
      const isUnbilled = error instanceof SourceError && UNBILLED_ERROR_CODES.includes(error.code);
      if (isUnbilled && !disconnect.signal.aborted) await addToQuestionCount(date, -1);
      throw error;
    }
  };
}
