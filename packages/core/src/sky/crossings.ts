import { DEG_PER_RAD, RAD_PER_DEG } from '../math/angles';
import { profileAt } from '../terrain/profile';
import { MINUTE_MS, SECOND_MS } from '../time/durations';
import type { TimeSpan } from '../time/zoned';
import { EARTH_SPIN_RAD_PER_MS } from './ephemeris';
import { above, appendSpan, below, spansWithin } from './region';
import type { SkyPosition, Track } from './track';

/** An upper bound on any body's angular speed. */
const MAX_SPEED_DEG_PER_MS = 1.02 * EARTH_SPIN_RAD_PER_MS * DEG_PER_RAD;
const MAX_SKYLINE_STEP_MS = 5 * MINUTE_MS;

/** When the body's centre is above a geometric elevation. */
export function spansAbove(track: Track, airlessDeg: number, span: TimeSpan): TimeSpan[] {
  return spansWithin(track, [above(airlessDeg)], span);
}

/** When the body's centre is between two geometric elevations. */
export function spansBetween(
  track: Track,
  lowDeg: number,
  highDeg: number,
  span: TimeSpan,
): TimeSpan[] {
  return spansWithin(track, [above(lowDeg), below(highDeg)], span);
}

export interface Crossings {
  /** Upward. A day can have none, or two. */
  risesMs: number[];
  setsMs: number[];
  /** Which side the body stays on, when it never crosses. */
  always: 'up' | 'down' | null;
}

/** The edges of the spans in which a body is up, leaving out those where `span` cut them. */
export function crossingsOf(upSpans: TimeSpan[], span: TimeSpan): Crossings {
  const risesMs = upSpans.map((up) => up.startMs).filter((timeMs) => timeMs - span.startMs >= 1);
  const setsMs = upSpans.map((up) => up.endMs).filter((timeMs) => span.endMs - timeMs >= 1);
  const side = upSpans.length > 0 ? 'up' : 'down';
  return { risesMs, setsMs, always: risesMs.length + setsMs.length > 0 ? null : side };
}

/** When the body's centre passes a geometric elevation. */
export function elevationCrossings(track: Track, airlessDeg: number, span: TimeSpan): Crossings {
  return crossingsOf(spansAbove(track, airlessDeg, span), span);
}

function measureSkyline(skylineDeg: ArrayLike<number>) {
  const cellDeg = 360 / skylineDeg.length;
  let previousDeg = skylineDeg[skylineDeg.length - 1];
  let lowestDeg = previousDeg;
  let highestDeg = previousDeg;
  let largestStepDeg = 0;
  for (let index = 0; index < skylineDeg.length; index++) {
    const currentDeg = skylineDeg[index];
    const stepDeg = currentDeg > previousDeg ? currentDeg - previousDeg : previousDeg - currentDeg;
    if (currentDeg < lowestDeg) lowestDeg = currentDeg;
    if (currentDeg > highestDeg) highestDeg = currentDeg;
    if (stepDeg > largestStepDeg) largestStepDeg = stepDeg;
    previousDeg = currentDeg;
  }
  return { cellDeg, lowestDeg, highestDeg, steepestSlope: largestStepDeg / cellDeg };
}

/** Bisects for the instant at which `predicate` changes. It must differ at the two ends of `span`. */
export function findTransitionMs(
  predicate: (timeMs: number) => boolean,
  span: TimeSpan,
  precisionMs = SECOND_MS,
): number {
  let { startMs, endMs } = span;
  const startValue = predicate(startMs);
  while (endMs - startMs > precisionMs) {
    const middleMs = (startMs + endMs) / 2;
    if (predicate(middleMs) === startValue) startMs = middleMs;
    else endMs = middleMs;
  }
  return Math.round((startMs + endMs) / 2);
}

/**
 * When the body shows above a skyline, given as apparent elevations at evenly spaced azimuths from
 * north. It may come and go several times a day, through notches and behind peaks.
 */
export function spansAboveSkyline(
  track: Track,
  skylineDeg: ArrayLike<number>,
  span: TimeSpan,
  part: 'upperLimb' | 'centre' = 'upperLimb',
): TimeSpan[] {
  const { cellDeg, lowestDeg, highestDeg, steepestSlope } = measureSkyline(skylineDeg);
  const minStepMs = Math.min(MAX_SKYLINE_STEP_MS, cellDeg / 2 / MAX_SPEED_DEG_PER_MS);
  const limbFraction = part === 'upperLimb' ? 0.5 : 0;
  const getHeightDeg = (body: SkyPosition) => body.elevationDeg + body.diameterDeg * limbFraction;
  const getClearanceDeg = (body: SkyPosition) =>
    getHeightDeg(body) - profileAt(skylineDeg, body.azimuthDeg);
  const isUpAt = (timeMs: number) => getClearanceDeg(track.at(timeMs)) > 0;

  /** How long the body needs to reach the skyline, even if that climbs toward it at its steepest. */
  function getSafeStepMs(body: SkyPosition, clearanceDeg: number): number {
    const heightDeg = getHeightDeg(body);
    const azimuthRate = 1 / Math.cos(Math.max(heightDeg, highestDeg) * RAD_PER_DEG);
    const toSlopeDeg = Math.abs(clearanceDeg) / (1 + steepestSlope * azimuthRate);
    const freeDeg = Math.max(toSlopeDeg, lowestDeg - heightDeg, heightDeg - highestDeg);
    return Math.max(minStepMs, freeDeg / MAX_SPEED_DEG_PER_MS);
  }

  const spans: TimeSpan[] = [];
  let body = track.at(span.startMs);
  let clearanceDeg = getClearanceDeg(body);
  for (let startMs = span.startMs; startMs < span.endMs;) {
    const wasUp = clearanceDeg > 0;
    const endMs = Math.min(span.endMs, startMs + Math.round(getSafeStepMs(body, clearanceDeg)));
    body = track.at(endMs);
    clearanceDeg = getClearanceDeg(body);
    const isUp = clearanceDeg > 0;
    const changeMs = isUp === wasUp ? endMs : findTransitionMs(isUpAt, { startMs, endMs });
    if (wasUp) appendSpan(spans, startMs, changeMs);
    else if (isUp) appendSpan(spans, changeMs, endMs);
    startMs = endMs;
  }
  return spans;
}
