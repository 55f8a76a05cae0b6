import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { numberParam } from '@/utils/placeParams';
import type { RouteParams } from '@/utils/shotParams';

/** Parses the route's search. `search` and `searchKey` change only when a parameter does. */
export function useRouteSearch<Search>(parse: (params: RouteParams) => Search | null) {
  const params = useLocalSearchParams();
  const searchKey = JSON.stringify(params);
  const search = useMemo(() => parse(JSON.parse(searchKey)), [parse, searchKey]);
  return { search, searchKey, focusTimeMs: numberParam(params.time) ?? undefined };
}
