import { extractCitation } from '@fellglow/core/ai/citation';
import type { Prediction } from '@fellglow/core/conditions/prediction';
import { getDepartureTimeMs } from '@fellglow/core/outlook/departure';
import { randomUUID } from 'expo-crypto';
import type { ChatMessage } from '@/db/schema/chatMessages';
import { findSpot } from '@/db/spots';
import type { Runtime } from '@/runtime/runtime';
import { AiError } from '@/services/ai';
import { citationSchema, type Citation } from './citation';
import { requestAnswer } from './requestAnswer';

export interface PendingQuestion {
  question: ChatMessage;
  /** The predictions that the markers in the question's context refer to. */
  listedPredictions: Prediction[];
  controller: AbortController;
}

async function createCitation(
  { db }: Runtime,
  { place, createdAt }: ChatMessage,
  prediction: Prediction,
): Promise<Citation> {
  const travelMinutes = (await findSpot(db, place))?.travelMinutes ?? null;
  const departureMs = travelMinutes === null ? null : getDepartureTimeMs(prediction, travelMinutes);
  const isInTime = departureMs !== null && departureMs > createdAt;
  return citationSchema.parse({ ...prediction, departureMs: isInTime ? departureMs : null });
}

/** The model only picks the cited prediction. Its figures come from the app. */
export async function fetchAnswerMessage(
  runtime: Runtime,
  { question, listedPredictions, controller }: PendingQuestion,
): Promise<ChatMessage> {
  const reply = await requestAnswer(runtime, {
    providerId: question.provider,
    context: question.contextJson,
    question: question.text,
    controller,
  });
  const { text, citedItem } = extractCitation(reply, listedPredictions);
  if (text === '') throw new AiError('unreadable');
  return {
    ...question,
    id: randomUUID(),
    role: 'assistant',
    text,
    createdAt: runtime.services.clock.nowMs(),
    questionId: question.id,
    citation: citedItem && (await createCitation(runtime, question, citedItem)),
  };
}
