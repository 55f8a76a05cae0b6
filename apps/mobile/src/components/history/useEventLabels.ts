import { getRowPlace } from '@/history/snapshot';
import type { PredictionSummary } from '@/history/queries';
import { useFormat } from '@/hooks/useFormat';
import { usePlaceName } from '@/hooks/usePlaceName';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';

export function useEventLabels(prediction: PredictionSummary) {
  const { condition, suggestedTime, confLow, confHigh, zone } = prediction;
  const format = useFormat(zone);
  return {
    title: usePredictionTexts(zone).getName(condition),
    placeName: usePlaceName(getRowPlace(prediction)),
    day: format.date(suggestedTime, 'weekdayDay'),
    fullDate: format.date(suggestedTime, 'full'),
    time: format.time(suggestedTime),
    band: format.band(confLow, confHigh),
  };
}
