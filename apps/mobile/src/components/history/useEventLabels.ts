import { getRowPlace } from '@/history/snapshot';
import type { PredictionSummary } from '@/history/queries';
import { useFormat } from '@/hooks/useFormat';
import { usePlaceName } from '@/hooks/usePlaceName';
import { usePredictionTexts } from '@/hooks/usePredictionTexts';

export function useEventLabels(prediction: PredictionSummary) {
  const { condition, suggestedTime, confLow, confHigh, zone } = prediction;
  const format = useFormat(zone);
  const texts = usePredictionTexts(zone);
  return {
    title: texts.getName(condition),
    placeName: usePlaceName(getRowPlace(prediction)),
    day: format.date(prediction.date, 'weekdayDay'),
    fullDate: texts.getDateLabel(prediction, 'full'),
    time: format.time(suggestedTime),
    band: format.band(confLow, confHigh),
  };
}
