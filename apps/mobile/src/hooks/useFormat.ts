import { useMemo } from 'react';
import { deviceZone } from '@/i18n/deviceDefaults';
import { createFormatter, type Formatter } from '@/i18n/formatter';
import { useSetting } from './useSettings';

/** Pass the place's zone wherever a time at a place is shown. Without one it is the phone's. */
export function useFormat(zone?: string): Formatter {
  const language = useSetting('language');
  const units = useSetting('units');
  return useMemo(
    () => createFormatter({ language, units, zone: zone ?? deviceZone() }),
    [language, units, zone],
  );
}
