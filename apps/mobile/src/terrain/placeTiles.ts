import type { LatLon } from '@fellglow/core/geo/place';
import type { TileId } from '@fellglow/core/geo/tiles';
import { ringBlocks, tilesOfBlock } from '@fellglow/core/terrain/blocks';
import { featureTilesAround } from '@fellglow/core/terrain/featureTiles';

const FEATURE_KINDS = ['land', 'peaks', 'buildings'] as const;

/** Every tile that the terrain screens need to work at a place with no signal. */
export function getPlaceTiles(place: LatLon): { terrain: TileId[]; features: TileId[] } {
  return {
    terrain: ringBlocks(place).flatMap(tilesOfBlock),
    features: FEATURE_KINDS.flatMap((kind) => featureTilesAround(place, kind)),
  };
}
