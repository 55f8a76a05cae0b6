import type { LatLon } from '@fellglow/core/geo/place';
import { getBoundsAround, sortByDistance } from '@fellglow/core/search/proximity';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { StoredPoi } from '@/db/schema/pois';
import { useSetting } from '@/hooks/useSettings';
import { useSpots } from '@/hooks/useSpots';
import type { MapViewport } from '@/map/camera';
import {
  createPoiResult,
  createSpotResult,
  excludeSavedPois,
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

function combineTiles(results: UseQueryResult<StoredPoi[]>[]) {
  return {
    tiles: results.flatMap(({ data }) => (data ? [data] : [])),
    isLoading: results.some(({ isLoading }) => isLoading),
    failedRefetches: results.filter(({ isError }) => isError).map(({ refetch }) => refetch),
  };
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
  const { tiles, isLoading, failedRefetches } = useQueries({
    queries: (tileIds ?? []).map((tile) => getPoiTileQuery(runtime, tile)),
    combine: combineTiles,
  });

  const pins = useMemo(() => {
    const allowed = excludeSavedPois(tiles.flat(), spots ?? []).filter(({ type }) =>
      isTypeAllowed(filter, type),
    );
    const points = circleCentre ? sortByDistance(allowed, circleCentre, radiusM) : allowed;
    return [...(spots ?? []).map(createSpotResult), ...points.map(createPoiResult)];
  }, [tiles, spots, filter, circleCentre, radiusM]);

  function getStatus(): Pins['status'] {
    if (!viewport || isLoading) return 'loading';
    if (!tileIds) return 'zoomedOut';
    return failedRefetches.length > 0 ? 'failed' : 'complete';
  }

  return {
    pins,
    status: getStatus(),
    retry: () => failedRefetches.forEach((refetch) => void refetch()),
  };
}
