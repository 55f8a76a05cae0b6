import { seededRandom } from '@fellglow/core/math/random';
import { clamp } from '@fellglow/core/math/scalar';
import { createNoise2D, createNoise3D } from 'simplex-noise';

/** Smooth and repeatable, from -1 to 1, changing over about one unit. */
export const noise2D = createNoise2D(seededRandom('land'));
export const noise3D = createNoise3D(seededRandom('air'));

/** 0 at `from` and 1 at `to`, level at both ends. `from` may be the larger. */
export function applySmoothstep(value: number, from: number, to: number): number {
  const share = clamp((value - from) / (to - from), 0, 1);
  return share * share * (3 - 2 * share);
}
