import type { Building } from '@fellglow/core/api/features';
import { positionKey, type LatLon } from '@fellglow/core/geo/place';
import { createLevelPanorama } from '@fellglow/core/terrain/panorama/panorama';
import { tracePointSkyline, type PointSkyline } from '@fellglow/core/terrain/shadows/pointSkyline';
import type { Terrain } from '@fellglow/core/terrain/terrain';
import { useMemo } from 'react';
import { useSlicedResult } from '@/hooks/useSlicedResult';

/** Null without a `point`, and while its skyline is being traced. */
export function usePointSkyline(
  point: LatLon | null,
  terrain: Terrain | null,
  buildings: Building[],
): PointSkyline | null {
  const { result } = useSlicedResult(
    useMemo(
      () => point && terrain && (() => tracePointSkyline(terrain, point, buildings)),
      [point, terrain, buildings],
    ),
  );
  return useMemo(() => {
    if (!point) return null;
    if (!terrain) return createLevelPanorama(point);
    return result && positionKey(result.observer) === positionKey(point) ? result : null;
  }, [point, terrain, result]);
}
