import type { LatLon } from '@fellglow/core/geo/place';
import { mix } from '@fellglow/core/math/scalar';
import { getDemoHeightM, getDemoWeight } from './demoTerrain';
import { getRegionalFloorM, getRegionalReliefM } from './hills';

const MEAN_RIDGE_SHARE = 0.25;
const OFFSETS = [-0.4, -0.2, 0, 0.2, 0.4];

/** The ground as a weather model sees it: averaged over a cell. */
export function getMeanGroundM({ lat, lon }: LatLon, cellDeg: number): number {
  const madeUpM = Math.max(
    0,
    getRegionalFloorM(lat, lon) + MEAN_RIDGE_SHARE * getRegionalReliefM(lat, lon),
  );
  const real = getDemoWeight(lat, lon);
  if (real === 0) return Math.round(madeUpM);
  const heightsM = OFFSETS.flatMap((north) =>
    OFFSETS.map((east) => getDemoHeightM(lat + north * cellDeg, lon + east * cellDeg)),
  );
  return Math.round(
    mix(madeUpM, heightsM.reduce((sum, each) => sum + each) / heightsM.length, real),
  );
}
