import { RAD_PER_DEG } from '../math/angles';
import { mix } from '../math/scalar';
import { HOUR_MS } from '../time/durations';
import type { TimeSpan } from '../time/zoned';
import type { LocalVector } from './direction';
import { EARTH_SPIN_RAD_PER_MS } from './ephemeris';
import type { Track } from './track';

/**
 * One side of a region of the sky: the half-space of unit vectors whose dot product with this normal
 * is at least `offset`. Azimuth and elevation limits both take this form, so north, the poles and
 * the zenith are not special cases.
 */
export interface Side extends LocalVector {
  offset: number;
}

export function above(airlessDeg: number): Side {
  return { east: 0, north: 0, up: 1, offset: Math.sin(airlessDeg * RAD_PER_DEG) };
}

export function below(airlessDeg: number): Side {
  return { east: 0, north: 0, up: -1, offset: -Math.sin(airlessDeg * RAD_PER_DEG) };
}

/** The half of the sky that begins at an azimuth and runs clockwise from it. */
export function clockwiseOf(azimuthDeg: number): Side {
  const azimuth = azimuthDeg * RAD_PER_DEG;
  return { east: Math.cos(azimuth), north: -Math.sin(azimuth), up: 0, offset: 0 };
}

/**
 * The bound that makes the search complete. The Earth's rotation moves a body's unit vector on a
 * circle of radius 1 or less, so its acceleration is at most the rotation rate squared; 15 % more
 * covers orbital motion and parallax. A path with that acceleration deviates from the chord between
 * its endpoints by at most acceleration × duration² / 8.
 */
const MAX_DEVIATION_PER_MS_SQUARED = (1.15 * EARTH_SPIN_RAD_PER_MS ** 2) / 8;
/** 0.1 arcsecond. A segment that deviates less, about 25 s long, is treated as its chord. */
const LINEAR_DEVIATION = 5e-7;
const MAX_SEGMENT_MS = 8 * HOUR_MS;

/** Adds a span to a list in time order, merging it with the last if they touch. */
export function appendSpan(spans: TimeSpan[], startMs: number, endMs: number): void {
  const last = spans[spans.length - 1];
  if (last && startMs - last.endMs < 1) last.endMs = Math.max(last.endMs, endMs);
  else spans.push({ startMs, endMs });
}

/** Positive inside `side`. */
function getSignedDistance(vector: LocalVector, side: Side): number {
  return vector.east * side.east + vector.north * side.north + vector.up * side.up - side.offset;
}

/** Where a whole segment lies, given its endpoints and its maximum `deviation` from the chord. */
function classifySegment(from: LocalVector, to: LocalVector, deviation: number, sides: Side[]) {
  let isInside = true;
  for (let index = 0; index < sides.length; index++) {
    const first = getSignedDistance(from, sides[index]);
    const last = getSignedDistance(to, sides[index]);
    if (first < -deviation && last < -deviation) return 'outside';
    if (first < deviation || last < deviation) isInside = false;
  }
  return isInside ? 'inside' : 'undecided';
}

/** The fractions of a chord at which it enters and exits the region. `entry >= exit` is a miss. */
function clipChord(from: LocalVector, to: LocalVector, sides: Side[]) {
  let entry = 0;
  let exit = 1;
  for (const side of sides) {
    const first = getSignedDistance(from, side);
    const last = getSignedDistance(to, side);
    if (first < 0 && last < 0) return { entry: 1, exit: 0 };
    if (first < 0) entry = Math.max(entry, first / (first - last));
    if (last < 0) exit = Math.min(exit, first / (first - last));
  }
  return { entry, exit };
}

/**
 * Every interval of `span` in which the body is inside all `sides`, however short. The path is cut
 * into segments, and each is bisected until it is provably outside, provably inside, or linear.
 */
export function spansWithin(track: Track, sides: Side[], span: TimeSpan): TimeSpan[] {
  const spans: TimeSpan[] = [];

  function searchSegment(startMs: number, from: LocalVector, endMs: number, to: LocalVector): void {
    const durationMs = endMs - startMs;
    const deviation = MAX_DEVIATION_PER_MS_SQUARED * durationMs * durationMs;
    const location = classifySegment(from, to, deviation, sides);
    if (location === 'outside') return;
    if (location === 'inside') return appendSpan(spans, startMs, endMs);
    if (deviation > LINEAR_DEVIATION) {
      const middleMs = startMs + durationMs / 2;
      const middle = track.sightingAt(middleMs);
      searchSegment(startMs, from, middleMs, middle);
      return searchSegment(middleMs, middle, endMs, to);
    }
    const { entry, exit } = clipChord(from, to, sides);
    if (entry < exit) appendSpan(spans, mix(startMs, endMs, entry), mix(startMs, endMs, exit));
  }

  let from = track.sightingAt(span.startMs);
  for (let startMs = span.startMs; startMs < span.endMs; startMs += MAX_SEGMENT_MS) {
    const endMs = Math.min(startMs + MAX_SEGMENT_MS, span.endMs);
    const to = track.sightingAt(endMs);
    searchSegment(startMs, from, endMs, to);
    from = to;
  }
  return spans.map(({ startMs, endMs }) => ({
    startMs: Math.round(startMs),
    endMs: Math.round(endMs),
  }));
}
