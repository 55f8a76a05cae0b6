import { sampleRange } from '../../ar/scene/shapes';
import type { Body } from '../../sky/bodies';
import type { Crossings } from '../../sky/crossings';
import { risesAndSets } from '../../sky/dayEvents';
import { createTrack, type SkyPosition, type Track } from '../../sky/track';
import { HOUR_MS, MINUTE_MS } from '../../time/durations';
import { clockMsOf, type TimeSpan } from '../../time/zoned';
import { findSkylineEvents, getVisibility, type SkylineEvents } from '../skylineEvents';
import type { Panorama } from './panorama';

const PATH_STEP_MS = 5 * MINUTE_MS;

export interface PathPoint extends SkyPosition {
  timeMs: number;
}

/** One body's day over a panorama. */
export interface BodyPath {
  body: Body;
  track: Track;
  points: PathPoint[];
  /** The full clock hours at which the body is above the skyline. */
  hourMarks: PathPoint[];
  skyline: SkylineEvents;
  /** On a level horizon at sea level. */
  almanac: Crossings;
}

export function traceBodyPath(
  body: Body,
  panorama: Panorama,
  day: TimeSpan,
  zone: string,
): BodyPath {
  const { observer, horizonDeg } = panorama;
  const track = createTrack(body, observer);
  const skyline = findSkylineEvents(body, observer, horizonDeg, day);
  const points = sampleRange(day.startMs, day.endMs, PATH_STEP_MS)
    .map(Math.round)
    .map((timeMs) => ({ ...track.at(timeMs), timeMs }));
  const hourMarks = points.filter(
    ({ timeMs }) =>
      clockMsOf(timeMs, zone) % HOUR_MS === 0 && getVisibility(skyline, timeMs).isVisible,
  );
  return { body, track, points, hourMarks, skyline, almanac: risesAndSets(track, day) };
}
