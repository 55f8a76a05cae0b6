import type { Body, Observer } from '../sky/bodies';
import { daysBetween, localDaySpan, type LocalDate, type TimeSpan } from '../time/zoned';
import type { SkyBox } from './skyBox';

export const MAX_SEARCH_DAYS = 366;
export const MAX_RESULT_COUNT = 200;

export const MOON_TRENDS = ['any', 'waxing', 'waning'] as const;
export const LIGHT_FILTERS = ['any', 'twilight', 'night'] as const;

/** Ignored when the body is the sun. */
export interface MoonFilters {
  /** Lit fractions, 0 to 1. */
  phaseMin: number;
  phaseMax: number;
  trend: (typeof MOON_TRENDS)[number];
  light: (typeof LIGHT_FILTERS)[number];
}

export const ANY_MOON: MoonFilters = { phaseMin: 0, phaseMax: 1, trend: 'any', light: 'any' };

/** In the site's time zone. Both days are included. */
export interface DateRange {
  dateFrom: LocalDate;
  dateTo: LocalDate;
}

export interface PassQuery extends DateRange, MoonFilters {
  body: Body;
  /** Skips everything earlier. The `nextPageMs` of a truncated list continues that list. */
  pageStartMs?: number;
}

export interface AlignmentQuery extends PassQuery, SkyBox {}

export interface Site extends Observer {
  zone: string;
}

export function countDays({ dateFrom, dateTo }: DateRange): number {
  return daysBetween(dateFrom, dateTo) + 1;
}

export function isValidDateRange(range: DateRange): boolean {
  return countDays(range) >= 1 && countDays(range) <= MAX_SEARCH_DAYS;
}

export function getSearchSpan(query: PassQuery, zone: string): TimeSpan {
  const { dateFrom, dateTo, pageStartMs = -Infinity } = query;
  if (!isValidDateRange(query)) {
    throw new RangeError(
      `dateFrom ${dateFrom} to dateTo ${dateTo} must cover 1 to ${MAX_SEARCH_DAYS} days.`,
    );
  }
  return {
    startMs: Math.max(pageStartMs, localDaySpan(dateFrom, zone).startMs),
    endMs: localDaySpan(dateTo, zone).endMs,
  };
}
