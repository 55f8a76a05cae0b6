import { tzOffset } from '@date-fns/tz';
import { memoize } from '../work/memoize';
import { DAY_MS, MINUTE_MS } from './durations';

/** A calendar date without a zone, as `YYYY-MM-DD`. Sorts as text. */
export type LocalDate = string;

function lookUpOffsetMs(zone: string, timeMs: number): number {
  return tzOffset(zone, new Date(timeMs)) * MINUTE_MS;
}

/** For each zone, the offset at the start of a day, by its number of days since the epoch. */
const getDayOffsetReader = memoize((zone: string) =>
  memoize((utcDay: number) => lookUpOffsetMs(zone, utcDay * DAY_MS)),
);

/** East of UTC is positive. Intl is slow on phones, so it is asked only on clock-change days. */
export function zoneOffsetMs(timeMs: number, zone: string): number {
  const utcDay = Math.floor(timeMs / DAY_MS);
  const readDayOffsetMs = getDayOffsetReader(zone);
  const offsetMs = readDayOffsetMs(utcDay);
  return offsetMs === readDayOffsetMs(utcDay + 1) ? offsetMs : lookUpOffsetMs(zone, timeMs);
}

/** Memoized, because building an Intl format is too slow on a phone to do for each row of a file. */
export const isKnownZone = memoize((zone: string): boolean => {
  try {
    new Intl.DateTimeFormat('en', { timeZone: zone });
    return true;
  } catch {
    return false;
  }
});

function formatUtcDate(timeMs: number): LocalDate {
  return new Date(timeMs).toISOString().slice(0, 10);
}

export function localDateOf(timeMs: number, zone: string): LocalDate {
  return formatUtcDate(timeMs + zoneOffsetMs(timeMs, zone));
}

/** What the wall clock reads, in milliseconds after 00:00. */
export function clockMsOf(timeMs: number, zone: string): number {
  return (((timeMs + zoneOffsetMs(timeMs, zone)) % DAY_MS) + DAY_MS) % DAY_MS;
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return formatUtcDate(Date.parse(date) + days * DAY_MS);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/**
 * The instant at which the wall clock reads `clockMs` on `date`. A reading that occurs twice gives
 * the first; one that a clock change skips moves forward by the length of the gap.
 */
export function instantOf(date: LocalDate, clockMs: number, zone: string): number {
  const wallMs = Date.parse(date) + clockMs;
  const byEarlierOffset = wallMs - zoneOffsetMs(wallMs - DAY_MS, zone);
  const byLaterOffset = wallMs - zoneOffsetMs(wallMs + DAY_MS, zone);
  const matchesWallClock = (timeMs: number) => timeMs + zoneOffsetMs(timeMs, zone) === wallMs;
  return [byEarlierOffset, byLaterOffset].find(matchesWallClock) ?? byEarlierOffset;
}

export interface TimeSpan {
  startMs: number;
  endMs: number;
}

/** Local midnight to the next: 23 or 25 hours when the clocks change. The end is exclusive. */
export function localDaySpan(date: LocalDate, zone: string): TimeSpan {
  return { startMs: instantOf(date, 0, zone), endMs: instantOf(addDays(date, 1), 0, zone) };
}
