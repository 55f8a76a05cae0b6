import type { Place } from '@fellglow/core/geo/place';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { getSpotPlace } from '@/db/spots';
import { paramsOfPlace, placeFromParams, type PlaceParams } from '@/utils/placeParams';
import { useSetting, useUpdateSettings } from './useSettings';
import { useSpot } from './useSpots';

/** Undefined while loading; null when there is no place. */
export type MaybePlace = Place | null | undefined;

/** The saved spot at `place` as it is now. A deleted spot remains usable as an unsaved place. */
function useResolvedPlace(place: Place | null): MaybePlace {
  const { data: spot, isPending } = useSpot(place);
  return useMemo(() => {
    if (spot) return getSpotPlace(spot);
    if (!place?.spotId) return place;
    return isPending ? undefined : { ...place, spotId: undefined };
  }, [place, spot, isPending]);
}

/** The place that the tabs share. It survives a restart. */
export function useSelectedPlace(): MaybePlace {
  return useResolvedPlace(useSetting('selectedPlace'));
}

export function useSelectPlace(): (place: Place) => void {
  const updateSettings = useUpdateSettings();
  return useCallback((selectedPlace) => updateSettings({ selectedPlace }), [updateSettings]);
}

/** The place that the route names, or the selected one if it names none. A bad link gives null. */
export function useRoutePlace(): MaybePlace {
  const { lat, lon, spot, name, elevation, zone } = useLocalSearchParams<PlaceParams>();
  const selected = useSetting('selectedPlace');
  const linked = useMemo(
    () => placeFromParams({ lat, lon, spot, name, elevation, zone }),
    [lat, lon, spot, name, elevation, zone],
  );
  return useResolvedPlace(lat === undefined && lon === undefined ? selected : linked);
}

/** Moves the open screen, and the tabs with it, to another place. */
export function useChangeRoutePlace(): (place: Place) => void {
  const selectPlace = useSelectPlace();
  return (place) => {
    selectPlace(place);
    router.setParams(paramsOfPlace(place));
  };
}
