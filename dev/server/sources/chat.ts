import { LANGUAGE_NAMES } from '@fellglow/core/ai/prompts';
import { LANGUAGES } from '@fellglow/core/api/ai';
import { z } from 'zod';
import { createSampleAnswer } from '../../shared/sampleAnswer';

const turnSchema = z.object({ role: z.enum(['user', 'assistant']), content: z.string() });
const requestSchema = z.object({
  model: z.string(),
  messages: z.tuple(
    [z.object({ role: z.literal('system'), content: z.string() }), turnSchema],
    turnSchema,
  ),
});

/** An OpenAI-style chat server. It recovers the context from the prompt that the real route built. */
export async function createChatReply(request: Request): Promise<Response> {
  const { model, messages } = requestSchema.parse(await request.json());
  const [{ content: instructions }, ...turns] = messages;
  const [, facts = '', question = ''] =
    /<facts>(.*?)<\/facts>(.*)/s.exec(turns[turns.length - 1].content) ?? [];
  const content = createSampleAnswer(
    {
      task: instructions.includes('JSON') ? 'alignment' : 'explain',
      language: LANGUAGES.find((code) => instructions.includes(LANGUAGE_NAMES[code])) ?? 'en',
      facts,
      earlierTurns: turns.slice(0, -1).map((turn) => ({ role: turn.role, text: turn.content })),
    },
    question,
  );
  return Response.json({
    object: 'chat.completion',
    model,
    choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' }],
  });
}
