import { roughDistanceM } from '@fellglow/core/geo/geodesy';
import type { LatLon } from '@fellglow/core/geo/place';
import { getBoundsAround } from '@fellglow/core/search/proximity';
import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSetting } from '@/hooks/useSettings';
import { useSpots } from '@/hooks/useSpots';
import { useStableArray } from '@/hooks/useStableArray';
import type { MapViewport } from '@/map/camera';
import {
  createPoiResult,
  createSpotResult,
  createUnsavedPoiPredicate,
  type PinResult,
} from '@/places/placeResult';
import { getRadiusM, isTypeAllowed, NO_POI_FILTER, type PoiFilter } from '@/places/poiFilter';
import { getPoiTileQuery, listPoiTiles } from '@/places/poiTiles';
import { useRuntime } from '@/runtime/context';

/** From this zoom, a phone's screen overlaps about 20 photo point tiles at most. */
export const MIN_POI_ZOOM = 7.5;

export interface Pins {
  /** Every saved spot, and the loaded photo points that pass the filter. */
  pins: PinResult[];
  status: 'zoomedOut' | 'loading' | 'failed' | 'complete';
  retry(): void;
}

/** Loads the photo points in `viewport`, or around `origin` if `filter` has a radius. */
export function usePins(
  viewport: MapViewport | null,
  filter: PoiFilter = NO_POI_FILTER,
  origin: LatLon | null = null,
): Pins {
  const runtime = useRuntime();
  const { data: spots } = useSpots();
  const radiusM = getRadiusM(filter.radiusId, useSetting('units'));
  const circleCentre = filter.radiusId === null ? null : origin;
  const visibleBounds = viewport && viewport.zoom >= MIN_POI_ZOOM ? viewport.bounds : null;
  const bounds = circleCentre ? getBoundsAround(circleCentre, radiusM) : visibleBounds;
  const tileIds = bounds && listPoiTiles(bounds);
  const results = useQueries({
    queries: (tileIds ?? []).map((tile) => getPoiTileQuery(runtime, tile)),
  });
  const tiles = useStableArray(results.flatMap(({ data }) => (data ? [data] : [])));
  const failedResults = results.filter(({ isError }) => isError);

  const spotPins = useMemo(() => spots?.map(createSpotResult) ?? [], [spots]);
  const isUnsaved = useMemo(() => createUnsavedPoiPredicate(spots ?? []), [spots]);
  const filteredPoints = useMemo(() => {
    const allowed = tiles.flat().filter((poi) => isTypeAllowed(filter, poi.type) && isUnsaved(poi));
    return circleCentre
      ? allowed.filter((poi) => roughDistanceM(circleCentre, poi) <= radiusM)
      : allowed;
  }, [tiles, isUnsaved, filter, circleCentre, radiusM]);
  // A new `pins` array makes MapLibre cluster every pin again.
  const points = useStableArray(filteredPoints);
  const pins = useMemo(() => [...spotPins, ...points.map(createPoiResult)], [spotPins, points]);

  function getStatus(): Pins['status'] {
    if (!viewport || results.some(({ isLoading }) => isLoading)) return 'loading';
    if (!tileIds) return 'zoomedOut';
    return failedResults.length > 0 ? 'failed' : 'complete';
  }

  function retry() {
    for (const result of failedResults) void result.refetch();
  }

  return { pins, status: getStatus(), retry };
}
