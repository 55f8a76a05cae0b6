import type { LatLon } from '../geo/place';
import { localDaySpan, type LocalDate, type TimeSpan } from '../time/zoned';
import { elevationCrossings, spansBetween, type Crossings } from './crossings';
import { findCulminationMs } from './extremes';
import { LIGHT_FLOOR_DEG, getRiseAirlessDeg } from './light';
import { createPreciseTrack, createTrack, type Track } from './track';

/** Beyond this latitude, crossings are so shallow that suncalc's 0.015° error can exceed a minute. */
const POLAR_LATITUDE_DEG = 65;

/** A twilight "rises" at dawn and "sets" at dusk; always up means that it never gets that dark. */
export interface DayEvents {
  span: TimeSpan;
  sun: Crossings;
  moon: Crossings;
  civil: Crossings;
  nautical: Crossings;
  astronomical: Crossings;
  solarNoonMs: number;
  goldenHours: TimeSpan[];
  blueHours: TimeSpan[];
}

/** As almanacs give them: the upper limb on a sea-level horizon, whatever the terrain. */
export function risesAndSets(track: Track, span: TimeSpan): Crossings {
  const { diameterDeg } = track.at((span.startMs + span.endMs) / 2);
  return elevationCrossings(track, getRiseAirlessDeg(diameterDeg), span);
}

/** From midnight to midnight on the place's own clock. */
export function dayEvents(place: LatLon & { zone: string }, date: LocalDate): DayEvents {
  const span = localDaySpan(date, place.zone);
  const createBodyTrack =
    Math.abs(place.lat) > POLAR_LATITUDE_DEG ? createPreciseTrack : createTrack;
  const sun = createBodyTrack('sun', place);
  const { day, golden, blue, nautical, astronomical } = LIGHT_FLOOR_DEG;
  return {
    span,
    sun: risesAndSets(sun, span),
    moon: risesAndSets(createBodyTrack('moon', place), span),
    civil: elevationCrossings(sun, blue, span),
    nautical: elevationCrossings(sun, nautical, span),
    astronomical: elevationCrossings(sun, astronomical, span),
    solarNoonMs: findCulminationMs(sun, span),
    goldenHours: spansBetween(sun, golden, day, span),
    blueHours: spansBetween(sun, blue, golden, span),
  };
}
