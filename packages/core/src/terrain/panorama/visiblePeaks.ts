import { sightBetween, type PointInAir, type Sight } from '../../alignment/sight';
import type { Peak } from '../../api/features';
import type { Steps } from '../../work/steps';
import { HORIZON_REACH_M } from '../blocks';
import { profileAt } from '../profile';
import { traceLineOfSight } from '../sightLine';
import { heightAt, type Terrain } from '../terrain';

/** The summit that the viewer stands on gets no label. */
const MIN_DISTANCE_M = 150;
/** Coarse cells spread a summit's height to its shoulders, which must not hide it. */
const SUMMIT_TOLERANCE_M = 15;
const SKYLINE_TOLERANCE_DEG = 0.15;

/** The direction is that of the summit in the terrain data, so a label meets the drawn ridge. */
export interface VisiblePeak extends Sight {
  id: string;
  name: string;
  /** Surveyed where the map gives it, otherwise from the terrain. */
  elevationM: number;
  isOnSkyline: boolean;
}

/** Those on the skyline come first, then the highest. */
export function* findVisiblePeaks(
  terrain: Terrain,
  eye: PointInAir,
  horizonDeg: Float32Array,
  peaks: Peak[],
): Steps<VisiblePeak[]> {
  const visiblePeaks: VisiblePeak[] = [];
  for (const [index, { id, name, lat, lon, elevationM }] of peaks.entries()) {
    yield index / peaks.length;
    const groundM = heightAt(terrain, { lat, lon });
    if (groundM === null) continue;
    const sight = sightBetween(eye, { lat, lon, altitudeM: groundM });
    if (sight.distanceM < MIN_DISTANCE_M || sight.distanceM > HORIZON_REACH_M) continue;
    const summit = { lat, lon, altitudeM: groundM + SUMMIT_TOLERANCE_M };
    if (!traceLineOfSight(terrain, eye, summit)?.isClear) continue;
    const belowSkylineDeg = profileAt(horizonDeg, sight.azimuthDeg) - sight.elevationDeg;
    visiblePeaks.push({
      ...sight,
      id,
      name,
      elevationM: elevationM ?? Math.round(groundM),
      isOnSkyline: belowSkylineDeg < SKYLINE_TOLERANCE_DEG,
    });
  }
  return visiblePeaks.sort(
    (a, b) => Number(b.isOnSkyline) - Number(a.isOnSkyline) || b.elevationM - a.elevationM,
  );
}
