import { sampleRange } from '../../ar/scene/shapes';
import type { Body } from '../../sky/bodies';
import { risesAndSets } from '../../sky/dayEvents';
import { createTrack, type SkyPosition, type Track } from '../../sky/track';
import { HOUR_MS, MINUTE_MS } from '../../time/durations';
import { clockMsOf, type TimeSpan } from '../../time/zoned';
import { findSkylineEvents, getVisibility, type SkylineEvents } from '../skylineEvents';
import type { Panorama } from './panorama';

const PATH_STEP_MS = 5 * MINUTE_MS;
const MAX_ALMANAC_GAP_MS = 12 * HOUR_MS;

export interface PathPoint extends SkyPosition {
  timeMs: number;
  /** Behind the skyline, or exactly on it. */
  isHidden: boolean;
}

/** One body's day over a panorama. */
export interface BodyPath {
  body: Body;
  track: Track;
  points: PathPoint[];
  /** The full clock hours at which the body is above the skyline. */
  hourMarks: PathPoint[];
  skyline: SkylineEvents;
  /** On a level horizon at sea level, for the same passes as `clearsMs` and `leavesMs`. */
  almanac: { riseMs: number | null; setMs: number | null };
}

/** A moon that clears a ridge after midnight can have risen on the day before. */
function findAlmanacTimes(
  track: Track,
  skyline: SkylineEvents,
  day: TimeSpan,
): BodyPath['almanac'] {
  const { risesMs, setsMs } = risesAndSets(track, {
    startMs: day.startMs - MAX_ALMANAC_GAP_MS,
    endMs: day.endMs + MAX_ALMANAC_GAP_MS,
  });
  const middayMs = (day.startMs + day.endMs) / 2;
  const findNear = (timesMs: number[], targetMs: number) =>
    timesMs.find((timeMs) => Math.abs(timeMs - targetMs) < MAX_ALMANAC_GAP_MS) ?? null;
  return {
    riseMs: findNear(risesMs, skyline.clearsMs ?? middayMs),
    setMs: findNear(setsMs, skyline.leavesMs ?? middayMs),
  };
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
  const sampleTimesMs = sampleRange(day.startMs, day.endMs, PATH_STEP_MS).map(Math.round);
  const points = [...sampleTimesMs, ...skyline.risesMs, ...skyline.setsMs]
    .sort((a, b) => a - b)
    .map((timeMs) => ({
      ...track.at(timeMs),
      timeMs,
      isHidden: skyline.risesMs.includes(timeMs) || !getVisibility(skyline, timeMs).isVisible,
    }));
  const hourMarks = points.filter(
    ({ timeMs, isHidden }) => !isHidden && clockMsOf(timeMs, zone) % HOUR_MS === 0,
  );
  return {
    body,
    track,
    points,
    hourMarks,
    skyline,
    almanac: findAlmanacTimes(track, skyline, day),
  };
}
