import { positionKey, type Place } from '@fellglow/core/geo/place';
import {
  buildPanorama,
  createLevelPanorama,
  traceTerrainView,
  type Panorama,
} from '@fellglow/core/terrain/panorama/panorama';
import { useMemo } from 'react';
import { useBuildings, usePeaks, type LiveBuildings } from './useFeatures';
import { useSlicedResult } from './useSlicedResult';
import { useTerrain, type LiveTerrain } from './useTerrain';

export interface LivePanorama {
  /** Null while it is loading. Without terrain it is a level horizon. */
  panorama: Panorama | null;
  terrain: LiveTerrain;
  buildings: LiveBuildings;
}

/** The terrain's skyline comes first; buildings and peak names join it as their tiles arrive. */
export function usePanorama(place: Place): LivePanorama {
  const { lat, lon, elevationM, subject } = place;
  const standpoint = useMemo(() => ({ lat, lon, elevationM }), [lat, lon, elevationM]);
  const liveTerrain = useTerrain(place);
  const liveBuildings = useBuildings(place);
  const peaks = usePeaks(place);
  const { terrain, isLoading } = liveTerrain;
  const { buildings } = liveBuildings;

  const { result: view } = useSlicedResult(
    useMemo(() => terrain && (() => traceTerrainView(terrain, standpoint)), [terrain, standpoint]),
  );
  const { result: traced } = useSlicedResult(
    useMemo(
      () => (view ? () => buildPanorama(view, { buildings, peaks, subject }) : null),
      [view, buildings, peaks, subject],
    ),
  );

  const isGroundUnknown = terrain ? view === null : !isLoading;
  const panorama = useMemo(() => {
    if (isGroundUnknown) return createLevelPanorama(standpoint, subject);
    return traced && positionKey(traced.observer) === positionKey(standpoint) ? traced : null;
  }, [isGroundUnknown, traced, standpoint, subject]);
  return { panorama, terrain: liveTerrain, buildings: liveBuildings };
}
