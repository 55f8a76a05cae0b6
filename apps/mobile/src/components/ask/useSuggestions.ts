import type { Predictions } from '@fellglow/core/conditions/prediction';
import { rankPredictions } from '@fellglow/core/conditions/ranking';
import type { Place } from '@fellglow/core/geo/place';
import { useTranslation } from 'react-i18next';
import { isInConversation } from '@/ai/chatContext';
import type { Exchange } from '@/db/chatMessages';
import { useNowMs } from '@/hooks/useNow';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';

/** Questions that the predictions can answer, without those already asked here today. */
export function useSuggestions(
  place: Place,
  predictions: Predictions | null,
  exchanges: Exchange[],
): string[] {
  const { t } = useTranslation('ask');
  const { getName } = usePredictionTexts();
  const nowMs = useNowMs();
  const bestBadge = rankPredictions(predictions?.badges ?? []).at(0);
  const absence = predictions?.absences.find(({ reason }) => reason === 'unlikely');
  const askedTexts = exchanges
    .filter(({ question, answer }) => answer && isInConversation(question, place, nowMs))
    .map(({ question }) => question.text);

  const suggestions: (string | undefined)[] = [
    (bestBadge ?? absence) && t('suggestion.tomorrow'),
    bestBadge && t('suggestion.cold'),
    bestBadge && t('suggestion.lens'),
    bestBadge && t('suggestion.risk', { name: getName(bestBadge.condition) }),
    absence && t('suggestion.absent', { name: getName(absence.condition) }),
    t('suggestion.blueHour'),
  ];
  return suggestions
    .filter((text) => text !== undefined)
    .filter((text) => !askedTexts.includes(text));
}
