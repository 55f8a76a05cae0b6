import type { LatLon } from '../geo/place';
import { HOUR_MS } from '../time/durations';
import { addDays, instantOf, type LocalDate, type TimeSpan } from '../time/zoned';
import { spansAbove, spansAboveSkyline } from './crossings';
import { LIGHT_FLOOR_DEG, getRiseAirlessDeg } from './light';
import { below, spansWithin } from './region';
import { createTrack } from './track';

const NOON_MS = 12 * HOUR_MS;

export interface NightEvents {
  /** Astronomical night with the moon below the horizon. */
  moonlessSpans: TimeSpan[];
  /** The parts of `moonlessSpans` in which the galactic centre is above the skyline. */
  galacticCoreSpans: TimeSpan[];
}

/** The night that starts on the evening of `date`. Without `skylineDeg`, the horizon is flat. */
export function findNightEvents(
  place: LatLon & { zone: string },
  date: LocalDate,
  skylineDeg?: ArrayLike<number>,
): NightEvents {
  const night = {
    startMs: instantOf(date, NOON_MS, place.zone),
    endMs: instantOf(addDays(date, 1), NOON_MS, place.zone),
  };
  const sun = createTrack('sun', place);
  const moon = createTrack('moon', place);
  const core = createTrack('galacticCentre', place);
  const moonriseDeg = getRiseAirlessDeg(moon.at(night.startMs).diameterDeg);

  const darkSpans = spansWithin(sun, [below(LIGHT_FLOOR_DEG.astronomical)], night);
  const moonlessSpans = darkSpans.flatMap((span) => spansWithin(moon, [below(moonriseDeg)], span));
  const galacticCoreSpans = moonlessSpans.flatMap((span) =>
    skylineDeg ? spansAboveSkyline(core, skylineDeg, span, 'centre') : spansAbove(core, 0, span),
  );
  return { moonlessSpans, galacticCoreSpans };
}
