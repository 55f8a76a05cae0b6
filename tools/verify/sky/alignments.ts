import { createSearchSky } from '@fellglow/core/alignment/passes';
import { findWindows, getBoxWidthDeg, type SkyBox } from '@fellglow/core/alignment/skyBox';
import type { LatLon } from '@fellglow/core/geo/place';
import { azimuthGapDeg, RAD_PER_DEG } from '@fellglow/core/math/angles';
import { mix } from '@fellglow/core/math/scalar';
import type { Body } from '@fellglow/core/sky/bodies';
import type { Direction } from '@fellglow/core/sky/direction';
import type { TimeSpan } from '@fellglow/core/time/zoned';
import { runToEnd } from '@fellglow/core/work/steps';
import { measureMatches, type Measurement } from './measurement';
import { getObserver } from './positions';

const EDGE_LIMIT_S = 5;
/** The ephemeris tolerance: a pass this close to the border can fall on either side of it. */
const GRAZING_DEG = 0.005;
const NEAR_MISS_TOLERANCE_MS = 60_000;

interface AlignmentCase {
  query: SkyBox & LatLon & { body: Body; heightM: number; from: string; to: string };
  windows: { start: string; end: string; depthDeg: number }[];
  nearMisses?: string[];
}

function parseSpan(startUtc: string, endUtc: string): TimeSpan {
  return { startMs: Date.parse(startUtc), endMs: Date.parse(endUtc) };
}

function overlapsAny(span: TimeSpan, others: TimeSpan[], toleranceMs = EDGE_LIMIT_S * 1000) {
  return others.some(
    ({ startMs, endMs }) =>
      span.startMs <= endMs + toleranceMs && startMs <= span.endMs + toleranceMs,
  );
}

function getBorderDistanceDeg(box: SkyBox, { azimuthDeg, elevationDeg }: Direction): number {
  const azimuthLimits = getBoxWidthDeg(box) === 360 ? [] : [box.azMin, box.azMax];
  const azimuthScale = Math.cos(elevationDeg * RAD_PER_DEG);
  return Math.min(
    ...azimuthLimits.map((limitDeg) => azimuthGapDeg(azimuthDeg, limitDeg) * azimuthScale),
    ...[box.elMin, box.elMax].map((limitDeg) => Math.abs(elevationDeg - limitDeg)),
  );
}

function compareWindows({ query, windows, nearMisses = [] }: AlignmentCase) {
  const { track } = createSearchSky(query.body, getObserver(query));
  const actual = runToEnd(findWindows(track, query, parseSpan(query.from, query.to)));
  const expected = windows.map(({ start, end }) => parseSpan(start, end));
  const nearMissSpans = nearMisses.map((utc) => parseSpan(utc, utc));
  const required = windows.filter(({ depthDeg }) => depthDeg >= GRAZING_DEG);
  const startsMs = actual.map(({ startMs }) => startMs);
  const endsMs = actual.map(({ endMs }) => endMs);

  /** `errorDeg` is the furthest that the path gets from the border between the two edge times. */
  function compareEdge(timesMs: number[], expectedUtc: string) {
    const expectedMs = Date.parse(expectedUtc);
    const getErrorMs = (timeMs: number) => Math.abs(timeMs - expectedMs);
    const [actualMs] = [...timesMs].sort((a, b) => getErrorMs(a) - getErrorMs(b));
    if (actualMs === undefined) return { errorS: Infinity, errorDeg: Infinity };
    const distancesDeg = [0, 0.25, 0.5, 0.75, 1].map((fraction) =>
      getBorderDistanceDeg(query, track.at(mix(expectedMs, actualMs, fraction))),
    );
    return { errorS: getErrorMs(actualMs) / 1000, errorDeg: Math.max(...distancesDeg) };
  }

  return {
    areFound: required.map(({ start, end }) => overlapsAny(parseSpan(start, end), actual)),
    areExpected: actual.map(
      (span) =>
        overlapsAny(span, expected) || overlapsAny(span, nearMissSpans, NEAR_MISS_TOLERANCE_MS),
    ),
    edges: required.flatMap(({ start, end }) => [
      compareEdge(startsMs, start),
      compareEdge(endsMs, end),
    ]),
  };
}

export function measureAlignments(cases: AlignmentCase[]): Measurement[] {
  const comparisons = cases.map(compareWindows);
  const edges = comparisons.flatMap((comparison) => comparison.edges);
  // Where the path runs almost along the border, time is ill-conditioned and the angle is checked.
  const grazingEdges = edges.filter(
    ({ errorS, errorDeg }) => errorS > EDGE_LIMIT_S && errorDeg <= GRAZING_DEG,
  );
  const timeErrors = edges
    .filter((edge) => !grazingEdges.includes(edge))
    .map(({ errorS }) => errorS);
  const angleErrors = grazingEdges.map(({ errorDeg }) => errorDeg);
  const areFound = comparisons.flatMap((comparison) => comparison.areFound);
  const areExpected = comparisons.flatMap((comparison) => comparison.areExpected);
  return [
    measureMatches('Windows missed', areFound),
    measureMatches('Windows invented', areExpected),
    { name: 'Window edges', unit: ' s', limit: EDGE_LIMIT_S, errors: timeErrors },
    { name: 'Grazing window edges', unit: '°', limit: GRAZING_DEG, errors: angleErrors },
  ];
}
