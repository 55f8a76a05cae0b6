import { MAX_ANSWER_TOKENS } from '@fellglow/core/ai/chatCompletion';
import { z } from 'zod';
import type { ProviderProtocol } from './httpProvider';

const contentSchema = z.array(z.object({ type: z.string(), text: z.string().optional() }));
const responseSchema = z.object({
  output: z.array(z.object({ content: contentSchema.nullish() })),
});
const errorSchema = z.object({
  error: z.object({ code: z.string().nullish() }),
});

/** The Responses API. */
export const openAiProtocol: ProviderProtocol = {
  keyCheckPath: '/models',
  getHeaders: (key) => ({ Authorization: `Bearer ${key}` }),
  buildRequest: ({ instructions, turns }, model) => ({
    url: '/responses',
    data: {
      model,
      instructions,
      input: turns.map(({ role, text }) => ({ role, content: text })),
      max_output_tokens: MAX_ANSWER_TOKENS,
      store: false,
    },
  }),
  readAnswer: (body) =>
    responseSchema
      .safeParse(body)
      .data?.output.flatMap(({ content }) => content ?? [])
      .filter(({ type }) => type === 'output_text')
      .map(({ text }) => text)
      .join(''),
  isKeyRejected: ({ status, data }) =>
    status === 401 && errorSchema.safeParse(data).data?.error.code === 'invalid_api_key',
  isKeyRestricted: ({ data }) => /Missing scopes: api\.model\.read/.test(JSON.stringify(data)),
};
