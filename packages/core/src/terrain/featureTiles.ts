import { FEATURE_ZOOMS } from '../api/features';
import type { LatLon } from '../geo/place';
import { tileWidthM, type TileId } from '../geo/tiles';
import { blockAround, hasTiles, tilesOfBlock } from './blocks';
import { COAST_WITHIN_M } from './waterside';

export type FeatureKind = keyof typeof FEATURE_ZOOMS;

export const FEATURE_REACH_M: Record<FeatureKind, number> = {
  peaks: 50_000,
  land: COAST_WITHIN_M,
  buildings: 600,
};

/** The tiles that hold a place's features of one kind. Near the poles they stop at 3 × 3. */
export function featureTilesAround(place: LatLon, kind: FeatureKind): TileId[] {
  if (!hasTiles(place)) return [];
  const z = FEATURE_ZOOMS[kind];
  const radiusM = Math.min(FEATURE_REACH_M[kind], tileWidthM(place.lat, z));
  return tilesOfBlock(blockAround(place, z, radiusM));
}
