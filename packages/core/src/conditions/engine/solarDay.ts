import type { Place } from '../../geo/place';
import { RAD_PER_DEG } from '../../math/angles';
import { elevationCrossings, spansAbove, spansAboveSkyline } from '../../sky/crossings';
import { SUNRISE_AIRLESS_DEG } from '../../sky/light';
import type { Track } from '../../sky/track';
import type { HorizonProfile } from '../../terrain/surroundings';
import { DAY_MS, HOUR_MS } from '../../time/durations';
import { instantOf, type LocalDate, type TimeSpan } from '../../time/zoned';
import { memoize } from '../../work/memoize';
import type { DayPart } from '../codes';

/** From one solar midnight to the next. It exists at every latitude, with or without a sunrise. */
export interface SolarDay {
  date: LocalDate;
  span: TimeSpan;
  halves: Record<DayPart, TimeSpan>;
  /** From this day's solar noon to the next. */
  night: TimeSpan;
  /** When the sun passes a geometric elevation. Null if it does not. */
  findCrossingMs(part: DayPart, airlessDeg: number): number | null;
  /** When the sun passes a geometric elevation, or else comes closest to it. */
  findClosestMs(part: DayPart, airlessDeg: number): number;
  /** Sunrise or sunset, or else the sun's closest approach to the horizon. */
  findHorizonMs(part: DayPart): number;
  /** When the sun is above the skyline, or above a flat horizon if the terrain is unknown. */
  getSunlitSpans(part: DayPart): TimeSpan[];
  /** When the sun first reaches the spot. Sunrise, if it does not before noon. */
  findFirstLightMs(): number;
}

/** From the hour angle, which unlike the highest elevation is well defined at the poles. */
function findSolarNoonMs(sun: Track, place: Place, date: LocalDate): number {
  const clockNoonMs = instantOf(date, 12 * HOUR_MS, place.zone);
  const { east, north, up } = sun.sightingAt(clockNoonMs);
  const latRad = place.lat * RAD_PER_DEG;
  const hourAngleRad = Math.atan2(-east, up * Math.cos(latRad) - north * Math.sin(latRad));
  return Math.round(clockNoonMs - (hourAngleRad / (2 * Math.PI)) * DAY_MS);
}

export function createSolarDay(
  sun: Track,
  place: Place,
  skylineDeg: HorizonProfile | undefined,
  date: LocalDate,
): SolarDay {
  const noonMs = findSolarNoonMs(sun, place, date);
  const span = { startMs: noonMs - DAY_MS / 2, endMs: noonMs + DAY_MS / 2 };
  const halves = {
    morning: { startMs: span.startMs, endMs: noonMs },
    evening: { startMs: noonMs, endMs: span.endMs },
  };
  const noonDeg = sun.at(noonMs).airlessDeg;
  const getCrossings = memoize((airlessDeg: number) => elevationCrossings(sun, airlessDeg, span));

  function findCrossingMs(part: DayPart, airlessDeg: number): number | null {
    const { risesMs, setsMs } = getCrossings(airlessDeg);
    return (part === 'morning' ? risesMs[0] : setsMs[setsMs.length - 1]) ?? null;
  }

  function findClosestMs(part: DayPart, airlessDeg: number): number {
    const midnightMs = part === 'morning' ? span.startMs : span.endMs;
    return findCrossingMs(part, airlessDeg) ?? (noonDeg < airlessDeg ? noonMs : midnightMs);
  }

  const findHorizonMs = (part: DayPart) => findClosestMs(part, SUNRISE_AIRLESS_DEG);
  const getSunlitSpans = memoize((part: DayPart) =>
    skylineDeg
      ? spansAboveSkyline(sun, skylineDeg, halves[part])
      : spansAbove(sun, SUNRISE_AIRLESS_DEG, halves[part]),
  );

  return {
    date,
    span,
    halves,
    night: { startMs: noonMs, endMs: noonMs + DAY_MS },
    findCrossingMs,
    findClosestMs,
    findHorizonMs,
    getSunlitSpans,
    findFirstLightMs: () => getSunlitSpans('morning')[0]?.startMs ?? findHorizonMs('morning'),
  };
}
