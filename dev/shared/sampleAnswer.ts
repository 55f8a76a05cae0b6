import type { AiContext } from '@fellglow/core/api/ai';
import { describeAlignment } from './sampleAi/describeAlignment';
import { explainForecast } from './sampleAi/explainForecast';

/** Stands in for a language model. Like one, it knows only the context and the question. */
export function createSampleAnswer(context: Omit<AiContext, 'units'>, question: string): string {
  return context.task === 'alignment'
    ? describeAlignment(context.facts, question)
    : explainForecast(context, question);
}
