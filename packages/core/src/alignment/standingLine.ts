import { destination } from '../geo/geodesy';
import { findTransitionMs } from '../sky/crossings';
import { createPreciseEphemeris } from '../sky/sources';
import { trackFrom } from '../sky/track';
import { heightAt, type Terrain } from '../terrain/terrain';
import type { TimeSpan } from '../time/zoned';
import type { Steps } from '../work/steps';
import { createSearchSky, getSkyState, type SkyState } from './passes';
import { getDiscElevationDeg, type Placement } from './placement';
import type { PassQuery } from './query';
import { getSite, type Endpoint } from './shot';
import { sightElevationDeg } from './sight';
import { checkVisibility, isHidden, type Visibility } from './visibility';

export const LINE_POINT_COUNT = 60;
/** The body moves 0.0004° in this time, which is 0.7 m on the ground at 100 km. */
const PRECISION_MS = 100;

export interface StandingSearch {
  subject: Endpoint & { elevationM: number };
  eyeHeightM: number;
  maxDistanceM: number;
  placement: Placement;
  query: PassQuery;
}

/** From `photographer`, the disc sits on the subject at `timeMs`. */
export interface StandingPoint extends SkyState {
  photographer: Endpoint;
  distanceM: number;
  timeMs: number;
  visibility: Visibility;
}

/** Consecutive points, nearest to the subject first, that are all hidden or all not. */
export interface StandingSegment {
  isHidden: boolean;
  points: StandingPoint[];
}

/** Null if the body does not reach the required elevation during the pass, or the ground is unknown. */
export type StandingSolver = (distanceM: number) => StandingPoint | null;

/**
 * At any instant the photographer must stand on the geodesic that leaves the subject directly away
 * from the body. For a given distance, that leaves one unknown: the time at which the body's elevation
 * equals the subject's. Without `terrain`, the ground is assumed level with the subject's base.
 */
export function createStandingSolver(
  { subject, eyeHeightM, placement, query }: StandingSearch,
  pass: TimeSpan,
  terrain: Terrain | null,
): StandingSolver {
  const ephemeris = createPreciseEphemeris(query.body);
  const subjectTrack = trackFrom(ephemeris, getSite(subject));
  const topM = subject.elevationM + subject.heightM;

  function placePhotographer(distanceM: number, timeMs: number) {
    const position = destination(subject, subjectTrack.at(timeMs).azimuthDeg + 180, distanceM);
    const elevationM = (terrain && heightAt(terrain, position)) ?? subject.elevationM;
    return { ...position, elevationM, heightM: eyeHeightM, name: null, zone: subject.zone };
  }

  function isDiscTooHigh(distanceM: number, timeMs: number): boolean {
    const photographer = placePhotographer(distanceM, timeMs);
    const topDeg = sightElevationDeg(distanceM, photographer.elevationM + eyeHeightM, topM);
    const body = trackFrom(ephemeris, getSite(photographer)).at(timeMs);
    return body.elevationDeg > getDiscElevationDeg(topDeg, placement);
  }

  return (distanceM) => {
    const predicate = (timeMs: number) => isDiscTooHigh(distanceM, timeMs);
    if (predicate(pass.startMs) === predicate(pass.endMs)) return null;
    const timeMs = findTransitionMs(predicate, pass, PRECISION_MS);
    const photographer = placePhotographer(distanceM, timeMs);
    if (terrain && heightAt(terrain, photographer) === null) return null;
    const sky = getSkyState(createSearchSky(query.body, getSite(photographer), ephemeris), timeMs);
    const visibility = checkVisibility(terrain, { photographer, subject }, sky.position);
    return { ...sky, photographer, distanceM, timeMs, visibility };
  };
}

/** Samples the standing line of `pass` at evenly spaced distances up to `search.maxDistanceM`. */
export function* traceStandingLine(
  search: StandingSearch,
  pass: TimeSpan,
  terrain: Terrain | null,
): Steps<StandingSegment[]> {
  const solve = createStandingSolver(search, pass, terrain);
  const segments: StandingSegment[] = [];
  let previous: StandingPoint | null = null;
  for (let index = 1; index <= LINE_POINT_COUNT; index++) {
    const point = solve((search.maxDistanceM * index) / LINE_POINT_COUNT);
    if (point && previous && isHidden(point.visibility) === isHidden(previous.visibility)) {
      segments[segments.length - 1].points.push(point);
    } else if (point) {
      segments.push({ isHidden: isHidden(point.visibility), points: [point] });
    }
    previous = point;
    yield index / LINE_POINT_COUNT;
  }
  return segments;
}

/** The middle of the longest segment with a clear view, or of the longest hidden one if none has. */
export function suggestStandingPoint(segments: StandingSegment[]): StandingPoint | null {
  const [best] = [...segments].sort(
    (a, b) => Number(a.isHidden) - Number(b.isHidden) || b.points.length - a.points.length,
  );
  return best ? best.points[Math.floor(best.points.length / 2)] : null;
}
