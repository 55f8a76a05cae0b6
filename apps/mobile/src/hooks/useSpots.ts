import { queryOptions, useQuery } from '@tanstack/react-query';
import { listSpots } from '@/db/spots';
import { useRuntime } from '@/runtime/context';
import type { Runtime } from '@/runtime/runtime';

export const SPOTS_KEY = ['spots'];

export function getSpotsQuery({ db }: Runtime) {
  return queryOptions({ queryKey: SPOTS_KEY, queryFn: () => listSpots(db) });
}

export function useSpots() {
  return useQuery(getSpotsQuery(useRuntime()));
}
