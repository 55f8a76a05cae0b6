import type { Place } from '@fellglow/core/geo/place';
import { skipToken, useQuery } from '@tanstack/react-query';
import { eq } from 'drizzle-orm';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { spots } from '@/db/schema/spots';
import { getSpotPlace } from '@/db/spots';
import { useRuntime } from '@/runtime/context';
import { paramsOfPlace, placeFromParams, type PlaceParams } from '@/utils/placeParams';
import { useSetting, useUpdateSettings } from './useSettings';
import { SPOTS_KEY } from './useSpots';

/** Undefined while loading; null when there is no place. */
export type MaybePlace = Place | null | undefined;

/** A saved spot as it is now. Once deleted, it lives on as an unsaved place. */
function useUpToDate(place: Place | null): MaybePlace {
  const { db } = useRuntime();
  const spotId = place?.spotId;
  const { data: found, isPending } = useQuery({
    queryKey: [...SPOTS_KEY, 'place', spotId],
    queryFn: spotId ? () => db.select().from(spots).where(eq(spots.id, spotId)).all() : skipToken,
  });
  return useMemo(() => {
    if (!place?.spotId) return place;
    if (isPending) return undefined;
    return found?.[0] ? getSpotPlace(found[0]) : { ...place, spotId: undefined };
  }, [place, found, isPending]);
}

/** The place that the tabs share. It survives a restart. */
export function useSelectedPlace(): MaybePlace {
  return useUpToDate(useSetting('selectedPlace'));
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
  return useUpToDate(lat === undefined && lon === undefined ? selected : linked);
}

/** Moves the open screen, and the tabs with it, to another place. */
export function useChangeRoutePlace(): (place: Place) => void {
  const selectPlace = useSelectPlace();
  return (place) => {
    selectPlace(place);
    router.setParams(paramsOfPlace(place));
  };
}
