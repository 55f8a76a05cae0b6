import { seededRandom } from '@fellglow/core/math/random';
import { clamp, mix } from '@fellglow/core/math/scalar';
import { profileAt } from '@fellglow/core/terrain/profile';
import type { HorizonProfile, Relief } from '@fellglow/core/terrain/surroundings';
import { cragNoise, either, rollNoise, type Random } from './noise';
import { series } from './shapes';

/** Evenly spaced from left to right, from 0 at a ridge's foot to about 1 at its greatest height. */
export type Heights = number[];

export interface Skyline {
  far: Heights;
  /** Three ridges, the farthest first. */
  nearer: Heights[];
  ground: 'hills' | 'plain' | 'sea';
}

export interface View {
  relief: Relief | null;
  azimuthDeg: number | null;
  seed: string;
}

const NEARER_RIDGES = 3;
/** A skyline that rises less than this is drawn lower, so that a plain never turns into alps. */
const FULL_RISE_DEG = 2;
const PLAIN_BELOW_HEIGHT = 0.25;
const SEA_HORIZON_BELOW_DEG = 0.02;

function madeUpSkyline(random: Random, samples: number, breadth: number): Skyline {
  const middle = 0.55 + 0.1 * either(random);
  const summits = series(7, (_, index) => ({
    across: middle + ((index - 3) * 0.135 + 0.035 * either(random)) / breadth,
    height: index === 3 ? 1 : mix(0.86, 1.04, random()) - 0.17 * Math.abs(index - 3),
  }));
  const crags = cragNoise(random, 20 * breadth, 3);
  const far = series(samples, (share) => {
    const flanks = summits.map(
      ({ across, height }) => height * Math.exp(-Math.abs(share - across) * 5.6 * breadth),
    );
    return Math.max(...flanks) * (1 + 0.06 * crags(share));
  });
  const nearer = series(NEARER_RIDGES, (nearness) => {
    const roll = rollNoise(random, mix(1.5, 0.6, nearness));
    const knolls = cragNoise(random, 9, 3);
    return series(
      samples,
      (share) => 0.5 + 0.4 * roll(share) + mix(0.2, 0.08, nearness) * knolls(share),
    );
  });
  return { far, nearer, ground: 'hills' };
}

function toHeights(elevationsDeg: number[]): Heights {
  const lowDeg = Math.min(...elevationsDeg);
  const highDeg = Math.max(...elevationsDeg);
  // In a valley even the lowest notch stands well above the level, and is drawn so.
  const footDeg = lowDeg - clamp(lowDeg, 0, 0.3 * Math.max(highDeg - lowDeg, lowDeg));
  const riseDeg = Math.max(highDeg - footDeg, FULL_RISE_DEG);
  return elevationsDeg.map((elevationDeg) => (elevationDeg - footDeg) / riseDeg);
}

function highestAzimuthDeg(horizonDeg: HorizonProfile): number {
  return (horizonDeg.indexOf(Math.max(...horizonDeg)) / horizonDeg.length) * 360;
}

function facesSea(relief: Relief, azimuthDeg: number): boolean {
  return (
    relief.groundM >= 0 &&
    profileAt(relief.lowestVisibleM, azimuthDeg) <= 0 &&
    profileAt(relief.horizonDeg, azimuthDeg) < SEA_HORIZON_BELOW_DEG
  );
}

/**
 * What a place sees toward an azimuth, or toward its highest summit. `breadth` is 1 for a wide
 * picture and less for an upright one. Without relief the range is made up from the seed.
 */
export function skylineOf(
  { relief, azimuthDeg, seed }: View,
  samples: number,
  breadth: number,
): Skyline {
  const random = seededRandom(seed);
  if (!relief) return madeUpSkyline(random, samples, breadth);

  const towardDeg = azimuthDeg ?? highestAzimuthDeg(relief.horizonDeg);
  // A long lens for a distant range, and a wide one under a wall.
  const fieldDeg = breadth * clamp(34 + 4 * profileAt(relief.horizonDeg, towardDeg), 44, 130);
  const crop = (profile: HorizonProfile) =>
    toHeights(series(samples, (share) => profileAt(profile, towardDeg + (share - 0.5) * fieldDeg)));

  // The stored profiles are coarser than the picture, so a little texture is added.
  const crags = cragNoise(random, 40 * breadth, 2);
  const textured = (heights: Heights) =>
    heights.map((height, index) => height * (1 + 0.025 * crags(index / samples)));

  const far = textured(crop(relief.horizonDeg));
  const nearer = series(NEARER_RIDGES, (_, index) => {
    const heights = textured(crop(relief.ridgeBandsDeg[NEARER_RIDGES - 1 - index]));
    const roll = rollNoise(random, 0.7);
    const slack = 0.18 * (1 - Math.max(...heights));
    return heights.map((height, sample) => height + slack * (1.6 + roll(sample / samples)));
  });
  const land = Math.max(...far) < PLAIN_BELOW_HEIGHT ? 'plain' : 'hills';
  return { far, nearer, ground: facesSea(relief, towardDeg) ? 'sea' : land };
}
