import { searchAlignments } from '@fellglow/core/alignment/search';
import { getSite, type AlignmentSearch } from '@fellglow/core/alignment/shot';
import { skipToken, useQuery } from '@tanstack/react-query';
import { runInSlices } from '@/utils/runInSlices';

/** Undefined while the search runs, and without `search`. */
export function useAlignmentResults(search: AlignmentSearch | null) {
  const query = search?.query;
  const site = search && getSite(search.photographer);
  return useQuery({
    queryKey: ['alignments', query, site],
    queryFn:
      query && site
        ? ({ signal }) => runInSlices(searchAlignments(query, site), { signal })
        : skipToken,
    throwOnError: true,
  }).data;
}
