import type { Standpoint } from '@fellglow/core/terrain/skyline';
import { UNKNOWN_SURROUNDINGS, type Surroundings } from '@fellglow/core/terrain/surroundings';
import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/runtime/context';
import { getSurroundingsQuery } from '@/terrain/surroundings';

export interface LiveSurroundings {
  /** Its parts are null until they are known. */
  surroundings: Surroundings;
  isLoading: boolean;
}

export function useSurroundings(place: Standpoint): LiveSurroundings {
  const { data, isPending } = useQuery(getSurroundingsQuery(useRuntime(), place));
  return { surroundings: data?.summary ?? UNKNOWN_SURROUNDINGS, isLoading: isPending };
}
