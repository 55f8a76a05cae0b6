import { MAX_ANSWER_TOKENS } from '@fellglow/core/ai/chatCompletion';
import { z } from 'zod';
import type { ProviderProtocol } from './httpProvider';

const API_VERSION = '2026-10-21';

const messageSchema = z.object({
  content: z.array(z.object({ type: z.string(), text: z.string().optional() })),
});
const errorSchema = z.object({ error: z.object({ type: z.string(), message: z.string() }) });

/** The Messages API. */
export const anthropicProtocol: ProviderProtocol = {
  keyCheckPath: '/models?limit=1',
  getHeaders: (key) => ({
    'x-api-key': key,
    'anthropic-version': API_VERSION,
    // Enables CORS for the browser build. The key is the user's own.
    'anthropic-dangerous-direct-browser-access': 'true',
  }),
  buildRequest: ({ instructions, turns }, model) => ({
    url: '/messages',
    data: {
      model,
      max_tokens: MAX_ANSWER_TOKENS,
      system: instructions,
      messages: turns.map(({ role, text }) => ({ role, content: text })),
    },
  }),
  readAnswer: (body) =>
    messageSchema
      .safeParse(body)
      .data?.content.filter(({ type }) => type === 'text')
      .map(({ text }) => text)
      .join(''),
  isKeyRejected({ status, data }) {
    const error = errorSchema.safeParse(data).data?.error;
    // An organization that forbids browser requests gets the same status and type for a valid key.
    return (
      status === 401 && error?.type === 'authentication_error' && !error.message.startsWith('CORS')
    );
  },
};
