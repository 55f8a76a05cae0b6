import { z } from 'zod';
import type { Prompt } from './prompts';

/** Hidden reasoning counts against the cap, so a small one can leave no room for the answer. */
export const MAX_ANSWER_TOKENS = 2000;

const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string().nullish() }) })),
});

/** Some servers leave reasoning in the text, without its opening tag or cut off before its end. */
function stripReasoning(content: string): string {
  const afterReasoning = content.split('</think>').pop() ?? '';
  return afterReasoning.split('<think>')[0].trim();
}

/** The `messages` of an OpenAI-style `POST /chat/completions`. */
export function toChatMessages({ instructions, turns }: Prompt) {
  return [
    { role: 'system', content: instructions },
    ...turns.map(({ role, text }) => ({ role, content: text })),
  ];
}

/** The answer in a chat completion, or null if it holds none. */
export function readChatCompletion(reply: unknown): string | null {
  const content = completionSchema.safeParse(reply).data?.choices[0]?.message.content;
  return stripReasoning(content ?? '') || null;
}
