import { DETECTORS } from '../conditions/detectors/registry';
import { createSolarDay } from '../conditions/engine/solarDay';
import type { Prediction } from '../conditions/prediction';
import type { Place } from '../geo/place';
import { createTrack, type Track } from '../sky/track';
import { addDays, localDateOf, type LocalDate, type TimeSpan } from '../time/zoned';

export const PERIOD_KINDS = ['dawn', 'day', 'dusk', 'night'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

const DAY_COUNT = 3;
/** Dawn and dusk last while the sun is within this angle of the horizon. */
const LOW_SUN_DEG = 12;

export interface Period extends TimeSpan {
  /** A night is dated by its evening. */
  date: LocalDate;
  kind: PeriodKind;
}

export function getPeriodKey({ date, kind }: Pick<Period, 'date' | 'kind'>): string {
  return `${date}/${kind}`;
}

export function getMidpointMs({ startMs, endMs }: TimeSpan): number {
  return (startMs + endMs) / 2;
}

function listDayPeriods(sun: Track, place: Place, date: LocalDate): Period[] {
  const day = createSolarDay(sun, place, undefined, date);
  const nextDay = createSolarDay(sun, place, undefined, addDays(date, 1));
  const boundariesMs = [
    day.findClosestMs('morning', -LOW_SUN_DEG),
    day.findClosestMs('morning', LOW_SUN_DEG),
    day.findClosestMs('evening', LOW_SUN_DEG),
    day.findClosestMs('evening', -LOW_SUN_DEG),
    nextDay.findClosestMs('morning', -LOW_SUN_DEG),
  ];
  return PERIOD_KINDS.map((kind, index) => ({
    date,
    kind,
    startMs: boundariesMs[index],
    endMs: boundariesMs[index + 1],
  }));
}

/**
 * The 12 periods at `place` from the one that contains `nowMs`. Near the poles a period can have
 * zero length. It is still listed, because spots at other latitudes have events in it.
 */
export function listPeriods(place: Place, nowMs: number): Period[] {
  const sun = createTrack('sun', place);
  const yesterday = addDays(localDateOf(nowMs, place.zone), -1);
  return Array.from({ length: DAY_COUNT + 3 }, (_, index) => addDays(yesterday, index))
    .flatMap((date) => listDayPeriods(sun, place, date))
    .filter(({ endMs }) => endMs > nowMs)
    .slice(0, DAY_COUNT * PERIOD_KINDS.length);
}

/** The index of the first dawn or dusk whose midpoint, about sunrise or sunset, is after `nowMs`. */
export function findNextTwilightIndex(periods: Period[], nowMs: number): number {
  return periods.findIndex(
    (period) => (period.kind === 'dawn' || period.kind === 'dusk') && getMidpointMs(period) > nowMs,
  );
}

/** `sun` is the track at the event's own place. */
export function getEventPeriodKind(
  sun: Track,
  { condition, part, suggestedTime }: Prediction,
): PeriodKind {
  if (DETECTORS[condition].schedule === 'nightly') return 'night';
  if (part === 'morning' || condition === 'colourfulDawn') return 'dawn';
  if (part === 'evening' || condition === 'afterglow') return 'dusk';
  const { airlessDeg, azimuthDeg } = sun.at(suggestedTime);
  if (airlessDeg > LOW_SUN_DEG) return 'day';
  return azimuthDeg < 180 ? 'dawn' : 'dusk';
}
