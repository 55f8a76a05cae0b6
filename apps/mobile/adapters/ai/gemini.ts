import { MAX_ANSWER_TOKENS } from '@fellglow/core/ai/chatCompletion';
import { z } from 'zod';
import type { ProviderProtocol } from './httpProvider';

const partSchema = z.object({ text: z.string().optional(), thought: z.boolean().optional() });
const responseSchema = z.object({
  candidates: z.array(z.object({ content: z.object({ parts: z.array(partSchema) }) })),
});
const errorSchema = z.object({
  error: z.object({ details: z.array(z.object({ reason: z.string().optional() })).default([]) }),
});

/** The generateContent API. */
export const geminiProtocol: ProviderProtocol = {
  keyCheckPath: '/models?pageSize=1',
  getHeaders: (key) => ({ 'x-goog-api-key': key }),
  buildRequest: ({ instructions, turns }, model) => ({
    url: `/models/${model}:generateContent`,
    data: {
      systemInstruction: { parts: [{ text: instructions }] },
      contents: turns.map(({ role, text }) => ({
        role: role === 'assistant' ? 'model' : 'user',
        parts: [{ text }],
      })),
      generationConfig: { maxOutputTokens: MAX_ANSWER_TOKENS },
    },
  }),
  readAnswer: (body) =>
    responseSchema
      .safeParse(body)
      .data?.candidates[0]?.content.parts.filter(({ thought }) => !thought)
      .map(({ text }) => text)
      .join(''),
  isKeyRejected({ status, data }) {
    const error = errorSchema.safeParse(data).data?.error;
    if (!error) return false;
    // An unknown key gets a 400, which only its reason tells apart from other bad requests.
    return (
      status === 401 ||
      status === 403 ||
      error.details.some(({ reason }) => reason === 'API_KEY_INVALID')
    );
  },
};
