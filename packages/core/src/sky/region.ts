import { RAD_PER_DEG } from '../math/angles';
import { mix } from '../math/scalar';
import { HOUR_MS } from '../time/durations';
import type { TimeSpan } from '../time/zoned';
import type { LocalVector } from './direction';
import { EARTH_SPIN_RAD_PER_MS } from './ephemeris';
import type { Track } from './track';

/**
 * One side of a region of the sky: it keeps the unit vectors whose dot product with its own vector
 * is at least `least`. Limits of azimuth and of elevation both take this form, so north, the poles
 * and the zenith are no special cases.
 */
export interface Side extends LocalVector {
  least: number;
}

export function above(airlessDeg: number): Side {
  return { east: 0, north: 0, up: 1, least: Math.sin(airlessDeg * RAD_PER_DEG) };
}

export function below(airlessDeg: number): Side {
  return { east: 0, north: 0, up: -1, least: -Math.sin(airlessDeg * RAD_PER_DEG) };
}

/** The half of the sky that begins at an azimuth and runs clockwise from it. */
export function clockwiseOf(azimuthDeg: number): Side {
  const azimuth = azimuthDeg * RAD_PER_DEG;
  return { east: Math.cos(azimuth), north: -Math.sin(azimuth), up: 0, least: 0 };
}

/**
 * The bound that the search rests on. The spin carries a body's unit vector round a circle of
 * radius 1 or less, so it accelerates by at most the spin rate squared; 15 % more covers the body's
 * own motion and parallax. A path with that acceleration strays from the straight line between its
 * ends by at most acceleration × duration² / 8: its sag.
 */
const MAX_SAG_PER_MS_SQUARED = (1.15 * EARTH_SPIN_RAD_PER_MS ** 2) / 8;
/** A tenth of an arcsecond. A leg that sags less, about 25 s, is taken to be straight. */
const STRAIGHT_SAG = 5e-7;
const LONGEST_LEG_MS = 8 * HOUR_MS;

/** Adds a span to a list in time order, joining it to the last if they touch. */
export function appendSpan(spans: TimeSpan[], startMs: number, endMs: number): void {
  const last = spans[spans.length - 1];
  if (last && startMs - last.endMs < 1) last.endMs = Math.max(last.endMs, endMs);
  else spans.push({ startMs, endMs });
}

/** Positive on the side's inside. */
function depthOf(vector: LocalVector, side: Side): number {
  return vector.east * side.east + vector.north * side.north + vector.up * side.up - side.least;
}

/** Where the bound proves that a whole leg lies. */
function judgeLeg(from: LocalVector, to: LocalVector, sag: number, sides: Side[]) {
  let isInside = true;
  for (let index = 0; index < sides.length; index++) {
    const first = depthOf(from, sides[index]);
    const last = depthOf(to, sides[index]);
    if (first < -sag && last < -sag) return 'outside';
    if (first < sag || last < sag) isInside = false;
  }
  return isInside ? 'inside' : 'unsure';
}

/** The shares of a straight leg at which it enters and leaves. It misses if they are out of order. */
function clipStraightLeg(from: LocalVector, to: LocalVector, sides: Side[]) {
  let enters = 0;
  let leaves = 1;
  for (const side of sides) {
    const first = depthOf(from, side);
    const last = depthOf(to, side);
    if (first < 0 && last < 0) return { enters: 1, leaves: 0 };
    if (first < 0) enters = Math.max(enters, first / (first - last));
    if (last < 0) leaves = Math.min(leaves, first / (first - last));
  }
  return { enters, leaves };
}

/**
 * Every stretch of `span` in which the body is inside all the sides, however short. The path is cut
 * into legs, and a leg is halved until it is proven outside, proven inside, or straight.
 */
export function spansWithin(track: Track, sides: Side[], span: TimeSpan): TimeSpan[] {
  const spans: TimeSpan[] = [];

  function searchLeg(startMs: number, from: LocalVector, endMs: number, to: LocalVector): void {
    const durationMs = endMs - startMs;
    const sag = MAX_SAG_PER_MS_SQUARED * durationMs * durationMs;
    const verdict = judgeLeg(from, to, sag, sides);
    if (verdict === 'outside') return;
    if (verdict === 'inside') return appendSpan(spans, startMs, endMs);
    if (sag > STRAIGHT_SAG) {
      const middleMs = startMs + durationMs / 2;
      const middle = track.sightingAt(middleMs);
      searchLeg(startMs, from, middleMs, middle);
      return searchLeg(middleMs, middle, endMs, to);
    }
    const { enters, leaves } = clipStraightLeg(from, to, sides);
    if (enters < leaves) {
      appendSpan(spans, mix(startMs, endMs, enters), mix(startMs, endMs, leaves));
    }
  }

  let from = track.sightingAt(span.startMs);
  for (let startMs = span.startMs; startMs < span.endMs; startMs += LONGEST_LEG_MS) {
    const endMs = Math.min(startMs + LONGEST_LEG_MS, span.endMs);
    const to = track.sightingAt(endMs);
    searchLeg(startMs, from, endMs, to);
    from = to;
  }
  return spans.map(({ startMs, endMs }) => ({
    startMs: Math.round(startMs),
    endMs: Math.round(endMs),
  }));
}
