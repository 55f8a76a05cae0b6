import { MINUTE_MS } from '../time/durations';
import { addDays, clockMsOf, instantOf, localDateOf } from '../time/zoned';

export const MINUTES_PER_DAY = 24 * 60;

/** Minutes after 00:00 on the wall clock. The range may cross midnight, and its end is exclusive. */
export interface QuietHours {
  startMinute: number;
  endMinute: number;
}

/** `nowMs`, or the end of the quiet hours if `nowMs` is inside them. */
export function getDeliveryTimeMs(
  nowMs: number,
  quietHours: QuietHours | null,
  zone: string,
): number {
  if (!quietHours) return nowMs;
  const { startMinute, endMinute } = quietHours;
  const minute = clockMsOf(nowMs, zone) / MINUTE_MS;
  const isAfterStart = minute >= startMinute;
  const isBeforeEnd = minute < endMinute;
  const crossesMidnight = startMinute > endMinute;
  const isQuiet = crossesMidnight ? isAfterStart || isBeforeEnd : isAfterStart && isBeforeEnd;
  if (!isQuiet) return nowMs;

  const endDate = addDays(localDateOf(nowMs, zone), isBeforeEnd ? 0 : 1);
  // In the hour that repeats when the clocks go back, `instantOf` can return a past instant.
  return Math.max(nowMs, instantOf(endDate, endMinute * MINUTE_MS, zone));
}
