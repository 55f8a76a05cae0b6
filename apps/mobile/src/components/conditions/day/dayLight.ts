import type { Place } from '@fellglow/core/geo/place';
import { dayEvents, type DayEvents } from '@fellglow/core/sky/dayEvents';
import { findSkylineEvents, type SkylineEvents } from '@fellglow/core/terrain/skylineEvents';
import type { Relief } from '@fellglow/core/terrain/surroundings';
import { HOUR_MS, MINUTE_MS } from '@fellglow/core/time/durations';
import { addDays, localDateOf, type LocalDate, type TimeSpan } from '@fellglow/core/time/zoned';

const MIN_CHART_MARGIN_MS = 12 * MINUTE_MS;
const CHART_MARGIN_FRACTION = 0.2;
const POLAR_CHART_MARGIN_MS = 4 * HOUR_MS;

export interface DayLight extends DayEvents {
  /** The sun against the terrain. Null while the terrain is unknown. */
  skyline: SkylineEvents | null;
}

export function computeDayLight(place: Place, relief: Relief | null, date: LocalDate): DayLight {
  const events = dayEvents(place, date);
  const skyline =
    relief &&
    findSkylineEvents(
      'sun',
      { ...place, elevationM: relief.groundM },
      relief.horizonDeg,
      events.span,
    );
  return { ...events, skyline };
}

/** Today until its evening civil twilight ends, and tomorrow after that. */
export function getUpcomingLightDate(place: Place, nowMs: number): LocalDate {
  const today = localDateOf(nowMs, place.zone);
  const { civil, solarNoonMs } = dayEvents(place, today);
  const hasEnded = civil.setsMs.some((duskMs) => duskMs > solarNoonMs && duskMs < nowMs);
  return hasEnded ? addDays(today, 1) : today;
}

/** The morning or the evening of a day. A time is undefined where the event does not occur. */
export interface HalfDay {
  isMorning: boolean;
  /** Covers the three times with a margin, or surrounds noon if there are none. */
  span: TimeSpan;
  blueHourMs?: number;
  /** Sunrise or sunset on a flat horizon. */
  almanacMs?: number;
  /** First or last light over the terrain. */
  skylineMs?: number;
}

/** The morning until solar noon, and the evening after it. */
export function getUpcomingHalfDay(light: DayLight, nowMs: number): HalfDay {
  const { solarNoonMs, blueHours, sun, skyline } = light;
  const isMorning = nowMs < solarNoonMs;
  const isInHalf = (timeMs: number) => timeMs < solarNoonMs === isMorning;

  const times = {
    blueHourMs: blueHours.map(({ startMs, endMs }) => (startMs + endMs) / 2).findLast(isInHalf),
    almanacMs: (isMorning ? sun.risesMs : sun.setsMs).find(isInHalf),
    skylineMs: (isMorning ? skyline?.clearsMs : skyline?.leavesMs) ?? undefined,
  };
  const timesMs = Object.values(times).filter((timeMs) => timeMs !== undefined);
  if (timesMs.length === 0) {
    const span = {
      startMs: solarNoonMs - POLAR_CHART_MARGIN_MS,
      endMs: solarNoonMs + POLAR_CHART_MARGIN_MS,
    };
    return { isMorning, span };
  }
  const firstMs = Math.min(...timesMs);
  const lastMs = Math.max(...timesMs);
  const marginMs = Math.max(MIN_CHART_MARGIN_MS, (lastMs - firstMs) * CHART_MARGIN_FRACTION);
  return { isMorning, span: { startMs: firstMs - marginMs, endMs: lastMs + marginMs }, ...times };
}
