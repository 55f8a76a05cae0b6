import type { Place } from '@fellglow/core/geo/place';
import { router, usePathname } from 'expo-router';
import type { PoiParams } from '@/components/spots/poiParams';
import { getResultPlace, type PlaceResult } from '@/places/placeResult';
import { links } from '@/utils/links';

/** Navigates inside the sheet. One detail replaces another, so Back always leads to the list. */
export function useSheetNavigation() {
  const isListOpen = usePathname() === links.map;

  function openPlace(place: Place, poi?: PoiParams) {
    const link = links.spotDetail(place, poi);
    if (isListOpen) router.push(link);
    else router.replace(link);
  }

  function openResult(result: PlaceResult) {
    openPlace(getResultPlace(result), result.kind === 'point' ? result.poi : undefined);
  }

  function openList() {
    if (!isListOpen) router.dismissTo(links.map);
  }

  return { openPlace, openResult, openList };
}
