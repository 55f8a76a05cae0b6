import type { FeatureTile } from '@fellglow/core/api/features';
import { tileBounds, type TileId } from '@fellglow/core/geo/tiles';
import { useMemo } from 'react';
import { buildSeaPolygons } from '@/map/seaPolygons';
import { createWaterFillLayer } from '@/map/style/baseStyle';
import { useMapColours } from '../useMapColours';
import { EngineLayer, EngineSource } from './engine';
import { assignSlot, type EngineSourceProps } from './engineTypes';

const SEA_SOURCE_ID = 'detailed-sea';
const WORLD_TILE = { z: 0, x: 0, y: 0 };

function BundledWaterLayer({ name }: { name: 'sea' | 'lakes' }) {
  const colours = useMapColours();
  const [layer] = useMemo(
    () =>
      assignSlot('water-slot', [
        { ...createWaterFillLayer(name, 'water', colours), 'source-layer': name },
      ]),
    [name, colours],
  );
  return <EngineLayer layer={layer} />;
}

interface WaterLayersProps {
  /** The land tiles in view, row by row from the north-west. */
  tileIds: TileId[];
  /** In the same order. A tile that is not loaded is null. */
  tiles: (FeatureTile | null)[];
}

function useSeaSource({ tileIds, tiles }: WaterLayersProps): EngineSourceProps['source'] | null {
  const { west, north } = tileBounds(tileIds.at(0) ?? WORLD_TILE);
  const { east, south } = tileBounds(tileIds.at(-1) ?? WORLD_TILE);
  return useMemo(() => {
    const crossesDateLine = east < west;
    if (crossesDateLine || !tiles.every((tile) => tile !== null)) return null;
    const coastlines = tiles.flatMap((tile) => tile.coastlines);
    const coordinates = buildSeaPolygons(coastlines, { west, south, east, north });
    return coordinates && { type: 'geojson', data: { type: 'MultiPolygon', coordinates } };
  }, [tiles, west, south, east, north]);
}

/** The bundled shorelines are too coarse for a tripod position, so loaded tiles replace them. */
export function WaterLayers({ tileIds, tiles }: WaterLayersProps) {
  const colours = useMapColours();
  const seaSource = useSeaSource({ tileIds, tiles });
  const seaLayers = useMemo(
    () => assignSlot('water-slot', [createWaterFillLayer(SEA_SOURCE_ID, SEA_SOURCE_ID, colours)]),
    [colours],
  );
  // An empty tile may lie inside a large lake, whose outline Overpass then does not return.
  const hasDetailedLakes =
    tiles.length > 0 && tiles.every((tile) => tile && tile.water.length + tile.paths.length > 0);
  return (
    <>
      {seaSource ? (
        <EngineSource id={SEA_SOURCE_ID} source={seaSource} layers={seaLayers} />
      ) : (
        <BundledWaterLayer name="sea" />
      )}
      {!hasDetailedLakes && <BundledWaterLayer name="lakes" />}
    </>
  );
}
