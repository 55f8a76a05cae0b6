import { destination } from '../geo/geodesy';
import { clamp } from '../math/scalar';
import { DAY_MS, HOUR_MS } from '../time/durations';
import type { TimeSpan } from '../time/zoned';
import type { Steps } from '../work/steps';
import type { Body, Observer } from './bodies';
import { findTransitionMs, spansAbove } from './crossings';
import type { Ephemeris } from './ephemeris';
import { findMinimumTimeMs } from './extremes';
import { SUNRISE_AIRLESS_DEG } from './light';
import { computeOverlap, type Overlap } from './overlap';
import { createPreciseEphemeris, findNextGlobalEclipse, type GlobalEclipse } from './sources';
import { trackFrom, type SkyPosition } from './track';

export const LAST_ECLIPSE_YEAR = 2030;
/** The lunar limb's relief moves a path's edge by up to 3 km, and the ephemeris adds about 2 km. */
export const PATH_EDGE_KM = 5;

/** Every contact on Earth lies within this interval of greatest eclipse. */
const MAX_HALF_DURATION_MS = 4 * HOUR_MS;
const PRECISION_MS = 50;
const GRADIENT_STEP_KM = 1;

export interface EclipseMoment extends Overlap {
  timeMs: number;
  sun: SkyPosition;
  moon: SkyPosition;
}

export interface LocalEclipse {
  /** The maximum while the sun is up: the kind and coverage to show. Null if it is down throughout. */
  visible: EclipseMoment | null;
  /** The maximum, even if the sun is below the horizon. */
  peak: EclipseMoment;
  /** First to fourth contact, whether or not the sun is up. */
  partial: TimeSpan;
  /** Second to third contact: totality or annularity. */
  central: TimeSpan | null;
  /** Within `PATH_EDGE_KM` of the edge of the total or annular path, so `kind` is uncertain. */
  isNearPathEdge: boolean;
}

export interface Eclipse extends GlobalEclipse {
  /** Null where the discs never overlap. */
  local: LocalEclipse | null;
}

type Ephemerides = Record<Body, Ephemeris>;
type EclipseSampler = (timeMs: number) => EclipseMoment;

function createEphemerides(): Ephemerides {
  return { sun: createPreciseEphemeris('sun'), moon: createPreciseEphemeris('moon') };
}

/** Gives both discs' positions, apparent sizes and overlap at any instant. Reuse it: it caches. */
export function createEclipseSampler(
  observer: Observer,
  ephemerides = createEphemerides(),
): EclipseSampler {
  const sunTrack = trackFrom(ephemerides.sun, observer);
  const moonTrack = trackFrom(ephemerides.moon, observer);
  return (timeMs) => {
    const sun = sunTrack.at(timeMs);
    const moon = moonTrack.at(timeMs);
    return { timeMs, sun, moon, ...computeOverlap(sun, moon) };
  };
}

function findPeak(sample: EclipseSampler, span: TimeSpan): EclipseMoment {
  return sample(findMinimumTimeMs((timeMs) => sample(timeMs).separationDeg, span, PRECISION_MS));
}

/** Positive while one disc lies wholly within the other. At the peak it is zero on the path's edge. */
function getCentralMarginDeg({ sunDiameterDeg, moonDiameterDeg, separationDeg }: Overlap): number {
  return Math.abs(sunDiameterDeg - moonDiameterDeg) / 2 - separationDeg;
}

/** Extrapolates the central margin to zero along its gradient over the ground. */
function estimateEdgeDistanceKm(observer: Observer, ephemerides: Ephemerides, span: TimeSpan) {
  const getMarginDeg = (site: Observer) =>
    getCentralMarginDeg(findPeak(createEclipseSampler(site, ephemerides), span));
  const marginDeg = getMarginDeg(observer);
  const gradient = [0, 90].map((azimuthDeg) => {
    const position = destination(observer, azimuthDeg, GRADIENT_STEP_KM * 1000);
    return (getMarginDeg({ ...observer, ...position }) - marginDeg) / GRADIENT_STEP_KM;
  });
  return Math.abs(marginDeg) / Math.hypot(...gradient);
}

/** The local circumstances of the eclipse that is greatest at about `greatestMs`. */
export function findLocalEclipse(observer: Observer, greatestMs: number): LocalEclipse | null {
  const span = {
    startMs: greatestMs - MAX_HALF_DURATION_MS,
    endMs: greatestMs + MAX_HALF_DURATION_MS,
  };
  const ephemerides = createEphemerides();
  const sample = createEclipseSampler(observer, ephemerides);
  const peak = findPeak(sample, span);
  if (peak.kind === 'none') return null;

  function findContacts(isInPhase: (overlap: Overlap) => boolean): TimeSpan {
    const predicate = (timeMs: number) => isInPhase(sample(timeMs));
    return {
      startMs: findTransitionMs(predicate, { ...span, endMs: peak.timeMs }, PRECISION_MS),
      endMs: findTransitionMs(predicate, { ...span, startMs: peak.timeMs }, PRECISION_MS),
    };
  }

  const partial = findContacts(({ kind }) => kind !== 'none');
  const sunTrack = trackFrom(ephemerides.sun, observer);
  const [visible = null] = spansAbove(sunTrack, SUNRISE_AIRLESS_DEG, partial)
    .map((daylight) => sample(clamp(peak.timeMs, daylight.startMs, daylight.endMs)))
    .sort((a, b) => b.coverage - a.coverage);
  return {
    visible,
    peak,
    partial,
    central: peak.kind === 'partial' ? null : findContacts(({ kind }) => kind === peak.kind),
    isNearPathEdge:
      peak.sun.airlessDeg > SUNRISE_AIRLESS_DEG &&
      estimateEdgeDistanceKm(observer, ephemerides, span) <= PATH_EDGE_KM,
  };
}

/** Every solar eclipse from `fromMs` through `LAST_ECLIPSE_YEAR`, including one in progress. */
export function* listEclipses(observer: Observer, fromMs: number): Steps<Eclipse[]> {
  const endMs = Date.UTC(LAST_ECLIPSE_YEAR + 1, 0, 1);
  const eclipses: Eclipse[] = [];
  let next = findNextGlobalEclipse(fromMs - MAX_HALF_DURATION_MS);
  while (next.greatestMs < endMs) {
    eclipses.push({ ...next, local: findLocalEclipse(observer, next.greatestMs) });
    yield Math.max(0, (next.greatestMs - fromMs) / (endMs - fromMs));
    next = findNextGlobalEclipse(next.greatestMs + DAY_MS);
  }
  return eclipses;
}
