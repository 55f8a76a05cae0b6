import { RAD_PER_DEG } from '../math/angles';
import type { SkyTarget } from './bodies';

/** One turn in a sidereal day. */
export const EARTH_SPIN_RAD_PER_MS = 7.2921158553e-8;

/** A body as seen from the Earth's centre: the point that it stands over, and how far away it is. */
export interface Overhead {
  declinationDeg: number;
  lon: number;
  distanceKm: number;
}

/** Kilometres from the Earth's centre, with z to the north pole, on axes that don't spin with it. */
export interface SpaceVector {
  x: number;
  y: number;
  z: number;
}

/** Says where a body is at any instant. One ephemeris serves every place. */
export interface Ephemeris {
  target: SkyTarget;
  vectorAt(timeMs: number): SpaceVector;
}

export interface Sampling {
  stepMs: number;
  /** How many samples around an instant its polynomial passes through. Even. */
  points: number;
}

function withoutSpin({ declinationDeg, lon, distanceKm }: Overhead, timeMs: number): SpaceVector {
  const angle = lon * RAD_PER_DEG + EARTH_SPIN_RAD_PER_MS * timeMs;
  const fromAxisKm = distanceKm * Math.cos(declinationDeg * RAD_PER_DEG);
  return {
    x: fromAxisKm * Math.cos(angle),
    y: fromAxisKm * Math.sin(angle),
    z: distanceKm * Math.sin(declinationDeg * RAD_PER_DEG),
  };
}

/**
 * Nearly all of a body's motion across the sky is the Earth's spin. With that taken out, what is
 * left is so slow and smooth that a polynomial through a few costly samples gives every instant
 * between them. Samples are taken when first needed, and kept.
 */
export function interpolatedEphemeris(
  target: SkyTarget,
  overheadAt: (timeMs: number) => Overhead,
  { stepMs, points }: Sampling,
): Ephemeris {
  /** For each sample, Newton's divided differences over it and the next 0, 1, 2, … samples. */
  const table = new Map<number, SpaceVector[]>();

  function differencesFrom(index: number, count: number): SpaceVector[] {
    let row = table.get(index);
    if (!row) table.set(index, (row = [withoutSpin(overheadAt(index * stepMs), index * stepMs)]));
    if (row.length >= count) return row;
    const nextRow = differencesFrom(index + 1, count - 1);
    for (let order = row.length; order < count; order++) {
      const from = row[order - 1];
      const to = nextRow[order - 1];
      row.push({
        x: (to.x - from.x) / order,
        y: (to.y - from.y) / order,
        z: (to.z - from.z) / order,
      });
    }
    return row;
  }

  const samplesBefore = points / 2 - 1;

  function vectorAt(timeMs: number): SpaceVector {
    const position = timeMs / stepMs;
    const first = Math.floor(position) - samplesBefore;
    const differences = differencesFrom(first, points);
    const offset = position - first;
    let { x, y, z } = differences[points - 1];
    for (let order = points - 2; order >= 0; order--) {
      const term = differences[order];
      const factor = offset - order;
      x = x * factor + term.x;
      y = y * factor + term.y;
      z = z * factor + term.z;
    }
    return { x, y, z };
  }

  return { target, vectorAt };
}
