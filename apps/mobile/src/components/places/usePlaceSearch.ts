import { POI_TYPES } from '@fellglow/core/api/pois';
import { parseCoordinates } from '@fellglow/core/geo/coordinates';
import type { LatLon } from '@fellglow/core/geo/place';
import { findTowns } from '@fellglow/core/search/findTowns';
import { foldText } from '@fellglow/core/search/fold';
import { createNameIndex } from '@fellglow/core/search/nameIndex';
import { sortByDistance } from '@fellglow/core/search/proximity';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { searchPois } from '@/db/pois';
import { usePeaks } from '@/hooks/useFeatures';
import { useSetting } from '@/hooks/useSettings';
import { useSpots } from '@/hooks/useSpots';
import { GAZETTEER_QUERY, NATURE_GAZETTEER_QUERY } from '@/places/gazetteer';
import {
  createCoordinatesResult,
  createNatureResult,
  createPeakResult,
  createPoiResult,
  createSpotResult,
  createTownResult,
  createUnsavedPoiPredicate,
  type PlaceResult,
} from '@/places/placeResult';
import { getRadiusM, isTypeAllowed, type PoiFilter } from '@/places/poiFilter';
import { useRuntime } from '@/runtime/context';

const MAX_RESULTS_PER_KIND = 6;
/** Fewer, so that the towns below them stay in view. */
const MAX_NATURE_RESULT_COUNT = 2;
const MIN_TYPE_PREFIX_LENGTH = 4;

function takeNearest<Item extends LatLon>(items: Item[], origin: LatLon): Item[] {
  return sortByDistance(items, origin).slice(0, MAX_RESULTS_PER_KIND);
}

function usePoiSearch(text: string, origin: LatLon, filter: PoiFilter) {
  const { t } = useTranslation(['map', 'spots']);
  const { db } = useRuntime();
  const radiusM = getRadiusM(filter.radiusId, useSetting('units'));
  const prefix = foldText(text);
  // Most photo points have no name, so "waterfall" also matches by type.
  const matchedTypes = POI_TYPES.filter(
    (type) =>
      prefix.length >= MIN_TYPE_PREFIX_LENGTH &&
      [t(`filter.types.${type}`), t(`spots:type.${type}`)].some((label) =>
        foldText(label).startsWith(prefix),
      ),
  );
  const allowedTypes = POI_TYPES.filter((type) => isTypeAllowed(filter, type));
  const search = { text, matchedTypes, allowedTypes, origin, limit: MAX_RESULTS_PER_KIND };
  return useQuery({
    queryKey: ['poiSearch', search, radiusM],
    queryFn: async () =>
      prefix ? sortByDistance(await searchPois(db, search), origin, radiusM) : [],
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Searches coordinates, saved spots, stored photo points, peaks near `origin` and both gazetteers. */
export function usePlaceSearch(text: string, origin: LatLon, filter: PoiFilter) {
  const language = useSetting('language');
  const { data: spots } = useSpots();
  const findSpots = useMemo(() => createNameIndex(spots ?? []), [spots]);
  const peaks = usePeaks(origin);
  const findPeaks = useMemo(() => createNameIndex(peaks), [peaks]);
  const isUnsaved = useMemo(() => createUnsavedPoiPredicate(spots ?? []), [spots]);
  const { data: points, isFetching: isSearchingPois } = usePoiSearch(text, origin, filter);
  const { data: gazetteer, isLoading, isError } = useQuery(GAZETTEER_QUERY);
  const { data: nature, isLoading: isLoadingNature } = useQuery(NATURE_GAZETTEER_QUERY);

  const results = useMemo((): PlaceResult[] => {
    const position = parseCoordinates(text, language);
    const query = { text, language, near: origin, limit: MAX_RESULTS_PER_KIND };
    return [
      ...(position ? [createCoordinatesResult(position)] : []),
      ...takeNearest(findSpots(text), origin).map(createSpotResult),
      ...(points ?? []).filter(isUnsaved).map(createPoiResult),
      ...takeNearest(findPeaks(text), origin).map(createPeakResult),
      ...(nature
        ? findTowns(nature, { ...query, limit: MAX_NATURE_RESULT_COUNT }).map(createNatureResult)
        : []),
      ...(gazetteer ? findTowns(gazetteer, query).map(createTownResult) : []),
    ];
  }, [text, language, origin, findSpots, findPeaks, points, isUnsaved, nature, gazetteer]);

  return {
    results,
    isSearching: isLoading || isLoadingNature || isSearchingPois,
    hasGazetteerFailed: isError,
  };
}
