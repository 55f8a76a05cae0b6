import { localDateOf, localDaySpan, type TimeSpan } from '@fellglow/core/time/zoned';
import { useMemo } from 'react';

/** Midnight to midnight around a time. It stays the same object while the time moves within it. */
export function useLocalDay(timeMs: number, zone: string): TimeSpan {
  const date = localDateOf(timeMs, zone);
  return useMemo(() => localDaySpan(date, zone), [date, zone]);
}
