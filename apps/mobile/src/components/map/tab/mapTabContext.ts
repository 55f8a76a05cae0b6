import type { LatLon } from '@fellglow/core/geo/place';
import type { LocalDate } from '@fellglow/core/time/zoned';
import { createContext, use } from 'react';
import type { Pins } from '@/components/places/usePins';
import type { CameraTarget, MapViewport } from '@/map/camera';
import type { PoiFilter } from '@/places/poiFilter';

/** What the map shares with the routes inside its sheet. */
export interface MapTabState extends Pins {
  viewport: MapViewport;
  /** Distances are measured from here: the user's position if it is in view, else the map's centre. */
  origin: LatLon;
  isOriginUser: boolean;
  date: LocalDate;
  filter: PoiFilter;
  setFilter(filter: PoiFilter): void;
  /** Moves the sheet to its middle stop and the camera to `target`. */
  showTarget(target: CameraTarget): void;
}

export const MapTabContext = createContext<MapTabState | null>(null);

export function useMapTab(): MapTabState {
  const state = use(MapTabContext);
  if (!state) throw new Error('useMapTab must be called from a route inside MapTab.');
  return state;
}
