import { MINUTE_MS } from '@fellglow/core/time/durations';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import type { HalfDay } from './dayLight';

interface SunPathMarker {
  kind: 'skyline' | 'almanac' | 'blueHour';
  timeMs: number;
  label: string;
}

/** The events of `halfDay` that occur, most important first. */
export function useSunPathMarkers(halfDay: HalfDay): SunPathMarker[] {
  const { t } = useTranslation('conditions', { keyPrefix: 'day' });
  const format = useFormat();
  const { isMorning, skylineMs, almanacMs, blueHourMs } = halfDay;

  function getSkylineLabel(timeMs: number): string {
    const event = t(isMorning ? 'firstLight' : 'lastLight');
    if (almanacMs === undefined) return event;
    // Whole minutes, so that the difference matches the two times in the table.
    const minuteCount = Math.floor(timeMs / MINUTE_MS) - Math.floor(almanacMs / MINUTE_MS);
    if (minuteCount === 0) return event;
    const duration = format.duration(Math.abs(minuteCount) * MINUTE_MS);
    return t(minuteCount > 0 ? 'later' : 'earlier', { event, duration });
  }

  const markers: SunPathMarker[] = [];
  if (skylineMs !== undefined) {
    markers.push({ kind: 'skyline', timeMs: skylineMs, label: getSkylineLabel(skylineMs) });
  }
  if (almanacMs !== undefined) {
    markers.push({
      kind: 'almanac',
      timeMs: almanacMs,
      label: t(isMorning ? 'sunrise' : 'sunset'),
    });
  }
  if (blueHourMs !== undefined) {
    markers.push({ kind: 'blueHour', timeMs: blueHourMs, label: t('blue') });
  }
  return markers;
}
