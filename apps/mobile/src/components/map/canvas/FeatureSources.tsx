import { FEATURE_ZOOMS, type FeatureTile } from '@fellglow/core/api/features';
import { tileKey, tilesCovering, type TileId } from '@fellglow/core/geo/tiles';
import { MINUTE_MS } from '@fellglow/core/time/durations';
import { queryOptions, useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useStableArray } from '@/hooks/useStableArray';
import type { MapViewport } from '@/map/camera';
import { createTileCollection } from '@/map/geoJson';
import {
  createBuildingFillLayer,
  createBuildingOutlineLayer,
  createPathLayers,
  createPeakLayers,
  createWaterLayers,
} from '@/map/style/featureLayers';
import { useRuntime } from '@/runtime/context';
import type { Runtime } from '@/runtime/runtime';
import { loadFeatureTile } from '@/terrain/tileStore';
import type { MapColours } from '@/theme/mapColours';
import { useMapColours } from '../useMapColours';
import { EngineSource } from './engine';
import { assignSlot, type SlottedLayer } from './engineTypes';
import { WaterLayers } from './WaterLayers';

type TileKind = keyof typeof FEATURE_ZOOMS;

/** From these map zooms, a phone's screen overlaps at most about a dozen tiles of each kind. */
const MIN_MAP_ZOOMS: Record<TileKind, number> = { peaks: 9, land: 11.4, buildings: 13.9 };

const RETRY_INTERVAL_MS = 20_000;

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
      return [
        ...assignSlot('building-slot', [createBuildingFillLayer(id, colours)]),
        ...assignSlot('path-slot', [createBuildingOutlineLayer(id, colours)]),
      ];
  }
}

/** A tile that could not be loaded is null, and is retried on reconnect and at intervals. */
function getTileQuery(runtime: Runtime, tileId: TileId) {
  return queryOptions({
    queryKey: ['mapFeatureTile', tileKey(tileId)],
    queryFn: () => loadFeatureTile(runtime, tileId),
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    refetchInterval: ({ state }) => (state.data ? false : RETRY_INTERVAL_MS),
    refetchOnReconnect: true,
    gcTime: MINUTE_MS,
    structuralSharing: false,
  });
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

interface FeatureSourcesProps {
  kind: TileKind;
  viewport: MapViewport;
}

/** The visible features of one `kind`, from the tile store, which reads through to the server. */
export function FeatureSources({ kind, viewport: { bounds, zoom } }: FeatureSourcesProps) {
  const runtime = useRuntime();
  const tileIds = zoom >= MIN_MAP_ZOOMS[kind] ? tilesCovering(bounds, FEATURE_ZOOMS[kind]) : [];
  const results = useQueries({ queries: tileIds.map((tileId) => getTileQuery(runtime, tileId)) });
  const tiles = useStableArray(results.map(({ data }) => data ?? null));

  return (
    <>
      {kind === 'land' && <WaterLayers tileIds={tileIds} tiles={tiles} />}
      {tiles.map((tile, index) => {
        const id = `features-${tileKey(tileIds[index])}`;
        return tile && <TileSource key={id} id={id} kind={kind} tile={tile} />;
      })}
    </>
  );
}
