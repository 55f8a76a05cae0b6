import { searchLowPasses } from '@fellglow/core/alignment/lowPasses';
import { getSite } from '@fellglow/core/alignment/shot';
import { traceStandingLines } from '@fellglow/core/alignment/standingLine';
import type { StandingSearch } from '@fellglow/core/alignment/standingPoint';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { LiveTerrain } from '@/hooks/useTerrain';
import { runInSlices } from '@/utils/runInSlices';
import { getTerrainKey } from '../terrainKey';

/** Finds all low passes at once, then traces their lines a page at a time. */
export function useStandingLines(search: StandingSearch, liveTerrain: LiveTerrain) {
  const site = getSite(search.subject);
  const { data: lowPasses } = useQuery({
    queryKey: ['lowPasses', search.query, site],
    queryFn: ({ signal }) => runInSlices(searchLowPasses(search.query, site), { signal }),
    throwOnError: true,
  });
  const passes = lowPasses?.passes ?? [];
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['standingLines', search, getTerrainKey(liveTerrain)],
    queryFn: ({ pageParam, signal }) =>
      runInSlices(traceStandingLines(search, passes, liveTerrain.terrain, pageParam), { signal }),
    initialPageParam: 0,
    getNextPageParam: ({ nextIndex }) => nextIndex,
    enabled: lowPasses !== undefined && !liveTerrain.isLoading,
    structuralSharing: false,
    throwOnError: true,
  });
  const lines = useMemo(() => data?.pages.flatMap((page) => page.lines), [data]);
  return {
    /** Undefined until the first page is traced. */
    lines,
    hasMoreLines: hasNextPage,
    traceMoreLines: () => void fetchNextPage({ cancelRefetch: false }),
    nextPageMs: lowPasses?.nextPageMs ?? null,
  };
}
