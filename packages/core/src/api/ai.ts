import { z } from 'zod';

export const LANGUAGES = ['en', 'de', 'fr', 'es', 'it'] as const;
export type Language = (typeof LANGUAGES)[number];

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const MAX_QUESTION_CHARS = 1000;
export const MAX_FACTS_CHARS = 8000;
export const MAX_EARLIER_TURNS = 4;
export const MAX_TURN_CHARS = 1000;

export const aiContextSchema = z.object({
  /** Picks the fixed prompt: explain the forecast, or fill in the alignment form. */
  task: z.enum(['explain', 'alignment']),
  language: z.enum(LANGUAGES),
  units: z.enum(UNIT_SYSTEMS),
  /** The app's own findings, as compact text. */
  facts: z.string().max(MAX_FACTS_CHARS),
  /** The end of the conversation, so that a follow-up question makes sense. */
  earlierTurns: z
    .array(z.object({ role: z.enum(['user', 'assistant']), text: z.string().max(MAX_TURN_CHARS) }))
    .max(MAX_EARLIER_TURNS),
});
export type AiContext = z.infer<typeof aiContextSchema>;

export const aiRequestSchema = z.object({
  context: aiContextSchema,
  question: z.string().trim().min(1).max(MAX_QUESTION_CHARS),
});
export type AiRequest = z.infer<typeof aiRequestSchema>;

export const aiReplySchema = z.object({ text: z.string().min(1) });
