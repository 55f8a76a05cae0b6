import { useMemo } from 'react';
import { createPredictionTexts, type PredictionTexts } from '@/forecast/predictionTexts';
import { useSetting } from './useSettings';

export function usePredictionTexts(zone: string): PredictionTexts {
  const language = useSetting('language');
  const units = useSetting('units');
  return useMemo(() => createPredictionTexts({ language, units, zone }), [language, units, zone]);
}
