import { courseBetween, destination } from '../geo/geodesy';
import { findTransitionMs } from '../sky/crossings';
import { createPreciseEphemeris } from '../sky/sources';
import { trackFrom } from '../sky/track';
import { heightAt, type Terrain } from '../terrain/terrain';
import { MINUTE_MS } from '../time/durations';
import type { TimeSpan } from '../time/zoned';
import { createSearchSky, getSkyState, type SkyState } from './passes';
import { createSubjectBox, getDiscElevationDeg, type Placement } from './placement';
import type { PassQuery } from './query';
import { getSite, type AlignmentSearch, type Endpoint } from './shot';
import { sightBetween, sightElevationDeg } from './sight';
import { checkVisibility, type Visibility } from './visibility';

/** The body moves 0.0004° in this time, which is 0.7 m on the ground at 100 km. */
const PRECISION_MS = 100;
const MAX_EXACT_SHIFT_MS = 30 * MINUTE_MS;

type SurveyedEndpoint = Endpoint & { elevationM: number };

export interface StandingSearch {
  subject: SurveyedEndpoint;
  eyeHeightM: number;
  maxDistanceM: number;
  placement: Placement;
  query: PassQuery;
}

/** From `photographer`, the disc sits on the subject at `timeMs`. */
export interface StandingPoint extends SkyState {
  photographer: SurveyedEndpoint;
  distanceM: number;
  timeMs: number;
  visibility: Visibility;
}

/** Null if the body does not reach the required elevation during the pass, or the ground is unknown. */
export type StandingSolver = (distanceM: number) => StandingPoint | null;

/**
 * At any instant the photographer must stand on the geodesic that leaves the subject directly away
 * from the body. For a given distance, that leaves one unknown: the time at which the body's elevation
 * equals the subject's. Without `terrain`, the ground is assumed level at `levelGroundM`.
 */
export function createStandingSolver(
  { subject, eyeHeightM, placement, query }: Omit<StandingSearch, 'maxDistanceM'>,
  pass: TimeSpan,
  terrain: Terrain | null,
  levelGroundM = subject.elevationM,
): StandingSolver {
  const ephemeris = createPreciseEphemeris(query.body);
  const subjectTrack = trackFrom(ephemeris, getSite(subject));
  const topM = subject.elevationM + subject.heightM;

  function placePhotographer(distanceM: number, timeMs: number) {
    const position = destination(subject, subjectTrack.at(timeMs).azimuthDeg + 180, distanceM);
    const elevationM = (terrain && heightAt(terrain, position)) ?? levelGroundM;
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

/** The point, at the photographer's distance from the subject, from which the pass at `nearMs` is exact. */
export function findExactPoint(
  { photographer, subject, placement, query }: AlignmentSearch,
  nearMs: number,
  terrain: Terrain | null,
): StandingPoint | null {
  if (!subject || !placement) return null;
  const { elevationM } = subject;
  if (elevationM === null || photographer.elevationM === null) return null;
  const solve = createStandingSolver(
    { subject: { ...subject, elevationM }, eyeHeightM: photographer.heightM, placement, query },
    { startMs: nearMs - MAX_EXACT_SHIFT_MS, endMs: nearMs + MAX_EXACT_SHIFT_MS },
    terrain,
    photographer.elevationM,
  );
  return solve(courseBetween(subject, photographer).distanceM);
}

/** The alignment search from `point`. `groundM`, if known, replaces the point's own ground height. */
export function createPointSearch(
  { subject, placement, query }: StandingSearch,
  point: StandingPoint,
  groundM: number | null,
): AlignmentSearch {
  const photographer = {
    ...point.photographer,
    elevationM: groundM ?? point.photographer.elevationM,
  };
  const sight = sightBetween(
    { ...photographer, altitudeM: photographer.elevationM + photographer.heightM },
    { ...subject, altitudeM: subject.elevationM + subject.heightM },
  );
  const box = createSubjectBox(sight, placement);
  return { photographer, subject, placement, query: { ...query, ...box, pageStartMs: undefined } };
}
