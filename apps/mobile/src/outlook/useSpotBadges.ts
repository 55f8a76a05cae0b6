import { UNKNOWN_SURROUNDINGS } from '@fellglow/core/terrain/surroundings';
import { useQueries } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import type { Spot } from '@/db/schema/spots';
import { getSpotPlace } from '@/db/spots';
import { useCalibration } from '@/history/useCalibration';
import { useStableArray } from '@/hooks/useStableArray';
import { useRuntime } from '@/runtime/context';
import { getSpotBadgesQuery, isSurveyed, type SpotBadges } from './spotBadgesQuery';

const FAILED_RESULT: SpotBadges = {
  forecast: null,
  failure: 'unreadable',
  surroundings: UNKNOWN_SURROUNDINGS,
};

export interface LoadProgress {
  stage: 'forecasts' | 'terrain';
  doneCount: number;
  totalCount: number;
}

export interface SpotBadgesState {
  /** In the order of `spots`. Undefined while a spot is loading. */
  results: (SpotBadges | undefined)[];
  /** Null when nothing is loading for the first time. */
  progress: LoadProgress | null;
  /** Loads the spots that are missing or out of date again. */
  refresh(): void;
}

function getProgress(queries: { data?: SpotBadges; isFetching: boolean }[]): LoadProgress | null {
  const totalCount = queries.length;
  const fetching = queries.filter(({ isFetching }) => isFetching);
  const loadingCount = fetching.filter(({ data }) => !data?.forecast).length;
  if (loadingCount > 0)
    return { stage: 'forecasts', doneCount: totalCount - loadingCount, totalCount };
  const surveyCount = fetching.filter(({ data }) => data && !isSurveyed(data.surroundings)).length;
  return surveyCount > 0
    ? { stage: 'terrain', doneCount: totalCount - surveyCount, totalCount }
    : null;
}

/** Loads `spots` in their order, a few at a time. It pauses while another screen is on top. */
export function useSpotBadges(spots: Spot[]): SpotBadgesState {
  const runtime = useRuntime();
  const calibration = useCalibration();
  const isFocused = useIsFocused();
  const options = useMemo(
    () => spots.map((spot) => getSpotBadgesQuery(runtime, getSpotPlace(spot), calibration)),
    [runtime, spots, calibration],
  );
  const queries = useQueries({ queries: options, subscribed: isFocused });
  const results = useStableArray(
    queries.map(({ data, isError }) => data ?? (isError ? FAILED_RESULT : undefined)),
  );

  function refresh(): void {
    for (const query of queries) if (query.isStale) void query.refetch({ cancelRefetch: false });
  }

  return { results, progress: getProgress(queries), refresh };
}
