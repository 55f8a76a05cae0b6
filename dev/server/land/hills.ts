import { applySmoothstep, noise2D } from '../noise';
import { openHeightGrid } from './heightGrid';

const WORLD = { west: 0, south: -90, east: 359.75, north: 90 };
const floors = openHeightGrid('world-floors.br', WORLD, 4);
const tops = openHeightGrid('world-tops.br', WORLD, 4);
const toEastLongitude = (lon: number) => (lon + 360) % 360;

const MIN_RELIEF_M = 120;
/** Summits stand above the 9 km means that the world grid is made from. */
const SUMMIT_GAIN = 1.25;
/** Lofoten's islands are too narrow to show in that grid at all. */
const LOFOTEN = { lat: 68.2, lon: 13.8, reliefM: 1100 };

/** In Web Mercator metres, so that ranges grow narrower and steeper toward the poles. */
const RANGE_SPACING_M = 38_000;
const BEND_SPACING_M = 23_000;
const FINEST_DETAIL_M = 250;
const MEAN_CREST = 0.65;

/** The real height of the valley floors in a region. Below zero where the sea is near. */
export function getRegionalFloorM(lat: number, lon: number): number {
  return floors(lat, toEastLongitude(lon));
}

/** How far a region's summits really stand above its valleys. */
export function getRegionalReliefM(lat: number, lon: number): number {
  const spanM = tops(lat, toEastLongitude(lon)) - Math.max(0, getRegionalFloorM(lat, lon));
  const fromLofotenDeg = Math.abs(lat - LOFOTEN.lat) + Math.abs(lon - LOFOTEN.lon) / 3;
  return Math.max(
    MIN_RELIEF_M,
    spanM * SUMMIT_GAIN,
    LOFOTEN.reliefM * applySmoothstep(fromLofotenDeg, 3, 1),
  );
}

/**
 * Made-up ranges, from 0 on a valley floor to about 1 on a summit (Musgrave's ridged multifractal).
 * Detail that a pixel could not show is left out.
 */
export function getRidgeFraction(eastM: number, southM: number, pixelM: number): number {
  const finestM = Math.max(FINEST_DETAIL_M, 2 * pixelM);
  const bend = 0.16 * noise2D(southM / BEND_SPACING_M, eastM / BEND_SPACING_M);
  let [x, y] = [eastM / RANGE_SPACING_M + bend, southM / RANGE_SPACING_M + bend];
  let total = 0;
  let roughness = 1;
  let amplitude = 0.58;
  for (let spacingM = RANGE_SPACING_M; spacingM > FINEST_DETAIL_M; spacingM /= 2) {
    const crest = spacingM >= finestM ? 1 - Math.abs(noise2D(x, y)) : MEAN_CREST;
    const rise = crest * crest * roughness;
    total += rise * amplitude;
    roughness = Math.min(1, 0.1 + 1.7 * rise);
    amplitude *= 0.46;
    // Each finer layer is also turned, or the grid of the noise would show as straight ridges.
    const turnedX = 1.6 * x - 1.2 * y;
    y = 1.2 * x + 1.6 * y;
    x = turnedX;
  }
  return total * applySmoothstep(total, -0.15, 0.8);
}
