import {
  MAX_ANSWER_TOKENS,
  readChatCompletion,
  toChatMessages,
} from '@fellglow/core/ai/chatCompletion';
import { buildPrompt } from '@fellglow/core/ai/prompts';
import type { AiRequest } from '@fellglow/core/api/ai';
import { SECOND_MS } from '@fellglow/core/time/durations';
import type { Dependencies } from '../../dependencies';
import { parseJsonBody, type SourceResponse } from '../response';
import { SourceError } from '../sourceError';
import { createUpstream } from '../upstream';

function parseAnswer(response: SourceResponse): string {
  const text = readChatCompletion(parseJsonBody(response));
  if (text === null) throw new SourceError('empty');
  return text;
}

function buildCompletionsUrl(baseUrl: string): string {
  const url = new URL(baseUrl);
  url.pathname = url.pathname.replace(/\/?$/, '/chat/completions');
  return url.href;
}

/** A client for any server with an OpenAI-style chat endpoint. Answers are never cached. */
export function createChatClient(dependencies: Dependencies) {
  const { AI_URL, AI_MODEL, AI_KEY, AI_TOKEN_LIMIT_FIELD, AI_CONCURRENCY } = dependencies.config;
  const upstream = createUpstream(dependencies, {
    name: 'ai',
    baseUrl: AI_URL,
    concurrency: AI_CONCURRENCY,
    // Together below the app's timeout of 60 s.
    queueTimeoutMs: 10 * SECOND_MS,
    requestTimeoutMs: 45 * SECOND_MS,
  });
  const headers = {
    'Content-Type': 'application/json',
    ...(AI_KEY && { Authorization: `Bearer ${AI_KEY}` }),
  };

  function fetchAnswer(request: AiRequest, signal?: AbortSignal): Promise<string> {
    const body = JSON.stringify({
      model: AI_MODEL,
      messages: toChatMessages(buildPrompt(request)),
      [AI_TOKEN_LIMIT_FIELD]: MAX_ANSWER_TOKENS,
      stream: false,
    });
    return upstream.sendRequest({
      buildUrl: buildCompletionsUrl,
      init: { method: 'POST', headers, body },
      signal,
      parseResponse: parseAnswer,
    });
  }

  return { upstream, fetchAnswer };
}
