import type { Building } from '../../api/features';
import type { LatLon } from '../../geo/place';
import { portion } from '../../work/portion';
import type { Steps } from '../../work/steps';
import { createLevelPanorama, traceTerrainView, type Panorama } from '../panorama/panorama';
import { mergeRooflines, traceRooflines } from '../panorama/rooflines';
import type { Terrain } from '../terrain';
import { RECEIVER_HEIGHT_M } from './scene';

export type PointSkyline = Pick<Panorama, 'observer' | 'hasTerrain' | 'horizonDeg'>;

/**
 * The skyline that shades a point of the shadow image: terrain from the receiver's height, and
 * buildings from the ground. Level if the ground at `position` is unknown.
 */
export function* tracePointSkyline(
  terrain: Terrain,
  position: LatLon,
  buildings: Building[],
): Steps<PointSkyline> {
  const view = yield* portion(traceTerrainView(terrain, position), 0, 0.8);
  if (!view) return createLevelPanorama(position);
  const ground = { ...view.eye, altitudeM: view.eye.altitudeM - RECEIVER_HEIGHT_M };
  const rooflines = yield* portion(traceRooflines(terrain, ground, buildings), 0.8, 1);
  return {
    observer: view.observer,
    hasTerrain: true,
    horizonDeg: mergeRooflines(view.horizonDeg, rooflines),
  };
}
