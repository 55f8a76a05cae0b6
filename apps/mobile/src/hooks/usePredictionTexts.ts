import { useMemo } from 'react';
import { createPredictionTexts, type PredictionTexts } from '@/forecast/predictionTexts';
import { deviceZone } from '@/i18n/deviceDefaults';
import { useSetting } from './useSettings';

/** Pass the place's zone wherever a time is shown. Without one it is the phone's. */
export function usePredictionTexts(zone?: string): PredictionTexts {
  const language = useSetting('language');
  const units = useSetting('units');
  return useMemo(
    () => createPredictionTexts({ language, units, zone: zone ?? deviceZone() }),
    [language, units, zone],
  );
}
