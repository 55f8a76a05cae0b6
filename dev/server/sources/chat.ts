import { z } from 'zod';
import { sampleAnswer } from '../../shared/sampleAnswer';

const requestSchema = z.object({
  model: z.string(),
  messages: z.array(z.object({ content: z.string() })).min(1),
});

export async function createChatReply(request: Request): Promise<Response> {
  const { model, messages } = requestSchema.parse(await request.json());
  const asked = messages[messages.length - 1].content;
  const [, facts = '', question = asked] = /<facts>(.*)<\/facts>(.*)/s.exec(asked) ?? [];
  const message = { role: 'assistant', content: sampleAnswer(facts, question) };
  return Response.json({
    object: 'chat.completion',
    model,
    choices: [{ index: 0, message, finish_reason: 'stop' }],
  });
}
