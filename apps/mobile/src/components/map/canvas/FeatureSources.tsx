import { FEATURE_ZOOMS, type FeatureTile } from '@fellglow/core/api/features';
import { tileKey, tilesCovering, type TileId } from '@fellglow/core/geo/tiles';
import { MINUTE_MS } from '@fellglow/core/time/durations';
import { queryOptions, useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useFormat } from '@/hooks/useFormat';
import type { MapViewport } from '@/map/camera';
import { createTileCollection } from '@/map/geoJson';
import { createBundledLakeLayer } from '@/map/style/baseStyle';
import {
  createBuildingLayers,
  createPathLayers,
  createPeakLayers,
  createWaterLayers,
} from '@/map/style/featureLayers';
import { useRuntime } from '@/runtime/context';
import type { Runtime } from '@/runtime/runtime';
import { loadFeatureTile } from '@/terrain/tileStore';
import type { MapColours } from '@/theme/mapColours';
import { useMapColours } from '../useMapColours';
import { EngineLayer, EngineSource } from './engine';
import { assignSlot, type SlottedLayer } from './engineTypes';

type TileKind = keyof typeof FEATURE_ZOOMS;

/** From these map zooms, a phone's screen overlaps at most about a dozen tiles of each kind. */
const MIN_MAP_ZOOMS: Record<TileKind, number> = { peaks: 9, land: 11.4, buildings: 13.9 };

function createTileLayers(kind: TileKind, id: string, colours: MapColours): SlottedLayer[] {
  switch (kind) {
    case 'peaks':
      return assignSlot('feature-label-slot', createPeakLayers(id, colours));
    case 'land':
      return [
        ...assignSlot('water-slot', createWaterLayers(id, colours)),
        ...assignSlot('path-slot', createPathLayers(id, colours)),
      ];
    case 'buildings':
      return assignSlot('building-slot', createBuildingLayers(id, colours));
  }
}

/** A tile that could not be loaded is null, and is retried on reconnect and once a minute. */
function getTileQuery(runtime: Runtime, tileId: TileId) {
  return queryOptions({
    queryKey: ['mapFeatureTile', tileKey(tileId)],
    queryFn: () => loadFeatureTile(runtime, tileId),
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    refetchInterval: ({ state }) => (state.data ? false : MINUTE_MS),
    refetchOnReconnect: true,
    gcTime: MINUTE_MS,
    structuralSharing: false,
  });
}

function useVisibleTiles(kind: TileKind, { bounds, zoom }: MapViewport) {
  const runtime = useRuntime();
  const tileIds = zoom >= MIN_MAP_ZOOMS[kind] ? tilesCovering(bounds, FEATURE_ZOOMS[kind]) : [];
  const results = useQueries({ queries: tileIds.map((tileId) => getTileQuery(runtime, tileId)) });
  return results.map(({ data }, index) => ({
    id: `features-${tileKey(tileIds[index])}`,
    kind,
    tile: data,
  }));
}

function TileSource({ id, kind, tile }: { id: string; kind: TileKind; tile: FeatureTile }) {
  const colours = useMapColours();
  const format = useFormat();
  const source = useMemo(
    () => ({ type: 'geojson' as const, data: createTileCollection(tile, format.height) }),
    [tile, format],
  );
  const layers = useMemo(() => createTileLayers(kind, id, colours), [kind, id, colours]);
  return (
    source.data.features.length > 0 && <EngineSource id={id} source={source} layers={layers} />
  );
}

/** Peaks, water, paths and buildings from the device's tile store, which reads through to the server. */
export function FeatureSources({ viewport }: { viewport: MapViewport }) {
  const colours = useMapColours();
  const peaks = useVisibleTiles('peaks', viewport);
  const land = useVisibleTiles('land', viewport);
  const buildings = useVisibleTiles('buildings', viewport);
  const [bundledLakes] = useMemo(
    () => assignSlot('water-slot', [createBundledLakeLayer(colours)]),
    [colours],
  );
  // An empty tile may lie inside a large lake, whose outline Overpass then does not return.
  const hasDetailedLakes =
    land.length > 0 && land.every(({ tile }) => tile && tile.water.length + tile.paths.length > 0);

  return (
    <>
      {!hasDetailedLakes && <EngineLayer layer={bundledLakes} />}
      {[...peaks, ...land, ...buildings].map(
        ({ id, kind, tile }) => tile && <TileSource key={id} id={id} kind={kind} tile={tile} />,
      )}
    </>
  );
}
