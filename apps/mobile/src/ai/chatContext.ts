import {
  buildForecastFacts,
  type ForecastFactsInputs,
} from '@fellglow/core/ai/facts/forecastFacts';
import { MAX_EARLIER_TURNS, MAX_TURN_CHARS, type AiContext } from '@fellglow/core/api/ai';
import type { Prediction } from '@fellglow/core/conditions/prediction';
import { positionKey, type Place } from '@fellglow/core/geo/place';
import { addDays, localDateOf } from '@fellglow/core/time/zoned';
import { computeDayLight } from '@/components/conditions/day/dayLight';
import type { Exchange } from '@/db/chatMessages';
import type { ChatMessage } from '@/db/schema/chatMessages';
import type { AiProviderId } from '@/db/schema/settings';
import { createFactTexts, type Locale } from './factTexts';

/** The 72 predicted hours touch four dates. */
const SKY_DAY_COUNT = 4;

interface ChatContextInputs extends Omit<ForecastFactsInputs, 'days'> {
  locale: Locale;
  providerId: AiProviderId;
  exchanges: Exchange[];
}

export interface ChatContext {
  context: AiContext;
  /** The predictions that the context's markers refer to. */
  listedPredictions: Prediction[];
}

/** A conversation is about one place on one day: an older "tomorrow" would name the wrong date. */
export function isInConversation(message: ChatMessage, place: Place, timeMs: number): boolean {
  return (
    positionKey(message.place) === positionKey(place) &&
    localDateOf(message.createdAt, place.zone) === localDateOf(timeMs, place.zone)
  );
}

/** A provider is never sent a message that went to another one. */
function selectEarlierTurns({ exchanges, providerId, place, nowMs }: ChatContextInputs) {
  return exchanges
    .filter(
      ({ question }) =>
        question.provider === providerId && isInConversation(question, place, nowMs),
    )
    .flatMap(({ question, answer }) => (answer ? [question, answer] : []))
    .slice(-MAX_EARLIER_TURNS)
    .map(({ role, text }) => ({ role, text: text.slice(0, MAX_TURN_CHARS) }));
}

export function buildChatContext(inputs: ChatContextInputs): ChatContext {
  const { locale, place, surroundings, nowMs } = inputs;
  const today = localDateOf(nowMs, place.zone);
  const days = Array.from({ length: SKY_DAY_COUNT }, (_, index) =>
    computeDayLight(place, surroundings.relief, addDays(today, index)),
  );
  const { text: facts, listedPredictions } = buildForecastFacts(
    { ...inputs, days },
    createFactTexts(locale, place, nowMs),
  );
  return {
    context: { task: 'explain', ...locale, facts, earlierTurns: selectEarlierTurns(inputs) },
    listedPredictions,
  };
}
