import { wrapAzimuthDeg } from '../math/angles';
import { clamp } from '../math/scalar';
import { findMinimumTimeMs } from '../sky/extremes';
import type { TimeSpan } from '../time/zoned';
import type { Steps } from '../work/steps';
import {
  collectPasses,
  createPass,
  matchesTrend,
  roundPhase,
  type Pass,
  type SearchSky,
} from './passes';
import { ANY_MOON, type AlignmentQuery, type MoonFilters } from './query';
import {
  createAzimuthRange,
  findWindows,
  getBoxCentre,
  getBoxWidthDeg,
  getOvershoot,
  type SkyBox,
} from './skyBox';

const SEARCH_MARGINS_DEG = [1, 4, 16, 180];
/** A relaxed range extends this far past the miss, so that the pass lasts long enough to shoot. */
const RELAXED_MARGIN_DEG = 0.25;
/** For ranking misses: a wrong light or trend costs as much as this error in the lit fraction. */
const MISMATCH_COST = 0.3;

/** The pass that comes closest to a query with no results, and each limit that it violates. */
export interface NearestMiss {
  pass: Pass;
  /** Beyond the azimuth range; negative to its left. */
  rightDeg: number;
  /** Beyond the elevation range; negative below it. */
  upDeg: number;
  /** Beyond the phase range, as a lit fraction. */
  phaseGap: number;
  hasWrongTrend: boolean;
  hasWrongLight: boolean;
}

function measureMiss(query: AlignmentQuery, pass: Pass): NearestMiss {
  const { moon } = pass;
  const phase = moon ? roundPhase(moon) : query.phaseMin;
  return {
    pass,
    ...getOvershoot(query, pass.position),
    phaseGap: phase - clamp(phase, query.phaseMin, query.phaseMax),
    hasWrongTrend: moon !== null && !matchesTrend(moon, query),
    hasWrongLight: moon !== null && query.light !== 'any' && query.light !== pass.light,
  };
}

function getMissCost(miss: NearestMiss): number {
  const mismatchCount = Number(miss.hasWrongTrend) + Number(miss.hasWrongLight);
  return (
    Math.hypot(miss.rightDeg, miss.upDeg) + Math.abs(miss.phaseGap) + mismatchCount * MISMATCH_COST
  );
}

/** The box does not grow below the horizon, where a pass cannot be photographed. */
function expandBox(box: SkyBox, marginDeg: number): SkyBox {
  return {
    ...createAzimuthRange(getBoxCentre(box).azimuthDeg, getBoxWidthDeg(box) / 2 + marginDeg),
    elMin: Math.max(box.elMin - marginDeg, Math.min(box.elMin, 0)),
    elMax: Math.min(box.elMax + marginDeg, 90),
  };
}

/**
 * Tries the same box without filters, then successively wider boxes with them, then the whole sky
 * without. Null if the body never rises within `span`.
 */
export function* findNearestMiss(
  sky: SearchSky,
  query: AlignmentQuery,
  span: TimeSpan,
): Steps<NearestMiss | null> {
  function getDistanceDeg(timeMs: number): number {
    const { rightDeg, upDeg } = getOvershoot(query, sky.track.at(timeMs));
    return Math.hypot(rightDeg, upDeg);
  }
  const describeWindow = (window: TimeSpan) =>
    createPass(sky, window, findMinimumTimeMs(getDistanceDeg, window));

  const attempts: { marginDeg: number; filters: MoonFilters }[] = [
    { marginDeg: 0, filters: ANY_MOON },
    ...SEARCH_MARGINS_DEG.map((marginDeg) => ({ marginDeg, filters: query })),
    { marginDeg: 180, filters: ANY_MOON },
  ];
  for (const { marginDeg, filters } of attempts) {
    const windows = yield* findWindows(sky.track, expandBox(query, marginDeg), span);
    const { passes } = yield* collectPasses(sky, windows, filters, describeWindow, Infinity);
    const misses = passes.map((pass) => measureMiss(query, pass));
    if (misses.length > 0) return misses.sort((a, b) => getMissCost(a) - getMissCost(b))[0];
  }
  return null;
}

/** Moves only those limits of `query` that exclude `miss`. */
export function relaxQuery(query: AlignmentQuery, miss: NearestMiss): AlignmentQuery {
  const { azimuthDeg, elevationDeg } = miss.pass.position;
  const phase = miss.pass.moon ? roundPhase(miss.pass.moon) : query.phaseMin;
  const isFullCircle = getBoxWidthDeg(query) + Math.abs(miss.rightDeg) + RELAXED_MARGIN_DEG >= 360;
  return {
    ...query,
    ...(miss.rightDeg < 0 && { azMin: wrapAzimuthDeg(azimuthDeg - RELAXED_MARGIN_DEG) }),
    ...(miss.rightDeg > 0 && { azMax: wrapAzimuthDeg(azimuthDeg + RELAXED_MARGIN_DEG) }),
    ...(isFullCircle && { azMin: 0, azMax: 360 }),
    ...(miss.upDeg < 0 && { elMin: Math.max(-90, elevationDeg - RELAXED_MARGIN_DEG) }),
    ...(miss.upDeg > 0 && { elMax: Math.min(90, elevationDeg + RELAXED_MARGIN_DEG) }),
    phaseMin: Math.min(query.phaseMin, phase),
    phaseMax: Math.max(query.phaseMax, phase),
    trend: miss.hasWrongTrend ? 'any' : query.trend,
    light: miss.hasWrongLight ? 'any' : query.light,
  };
}
