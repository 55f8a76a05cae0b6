import type { Place } from '@fellglow/core/geo/place';
import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { findSpot, listSpots } from '@/db/spots';
import { useRuntime } from '@/runtime/context';
import type { Runtime } from '@/runtime/runtime';

export const SPOTS_KEY = ['spots'];

export function getSpotsQuery({ db }: Runtime) {
  return queryOptions({ queryKey: SPOTS_KEY, queryFn: () => listSpots(db) });
}

export function useSpots() {
  return useQuery(getSpotsQuery(useRuntime()));
}

/** The saved spot that `place` refers to. Its data is null when there is none. */
export function useSpot(place: Place | null) {
  const { db } = useRuntime();
  return useQuery({
    queryKey: [...SPOTS_KEY, place?.spotId, place?.lat, place?.lon],
    queryFn: place ? () => findSpot(db, place) : skipToken,
  });
}
