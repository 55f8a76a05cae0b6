import type { Terrain } from '../terrain/terrain';
import type { TimeSpan } from '../time/zoned';
import type { Steps } from '../work/steps';
import type { LowPass } from './lowPasses';
import { createStandingSolver, type StandingPoint, type StandingSearch } from './standingPoint';
import { isHidden } from './visibility';

export const LINE_POINT_COUNT = 60;
const LINES_PER_PAGE = 8;

/** Consecutive points, nearest to the subject first, that are all hidden or all not. */
export interface StandingSegment {
  isHidden: boolean;
  points: StandingPoint[];
}

export interface StandingLine {
  pass: LowPass;
  segments: StandingSegment[];
  suggestedPoint: StandingPoint;
}

export interface StandingLinePage {
  lines: StandingLine[];
  /** The index of the first pass that is not traced yet, or null after the last. */
  nextIndex: number | null;
}

/** Samples the standing line of `pass` at evenly spaced distances up to `search.maxDistanceM`. */
function* traceSegments(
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
function suggestPoint(segments: StandingSegment[]): StandingPoint | null {
  const [best] = [...segments].sort(
    (a, b) => Number(a.isHidden) - Number(b.isHidden) || b.points.length - a.points.length,
  );
  return best ? best.points[Math.floor(best.points.length / 2)] : null;
}

/** Traces one page of `passes` from `startIndex`, omitting passes with no point within reach. */
export function* traceStandingLines(
  search: StandingSearch,
  passes: LowPass[],
  terrain: Terrain | null,
  startIndex = 0,
): Steps<StandingLinePage> {
  const lines: StandingLine[] = [];
  for (let index = startIndex; index < passes.length; index++) {
    if (lines.length === LINES_PER_PAGE) return { lines, nextIndex: index };
    const segments = yield* traceSegments(search, passes[index], terrain);
    const suggestedPoint = suggestPoint(segments);
    if (suggestedPoint) lines.push({ pass: passes[index], segments, suggestedPoint });
  }
  return { lines, nextIndex: null };
}

/** The point of `line` at `distanceM`, or its nearest sampled point if it has none there. */
export function findLinePoint(
  search: StandingSearch,
  line: StandingLine,
  terrain: Terrain | null,
  distanceM: number,
): StandingPoint {
  const getGapM = (point: StandingPoint) => Math.abs(point.distanceM - distanceM);
  const [nearest] = line.segments
    .flatMap(({ points }) => points)
    .sort((a, b) => getGapM(a) - getGapM(b));
  return createStandingSolver(search, line.pass, terrain)(distanceM) ?? nearest;
}
