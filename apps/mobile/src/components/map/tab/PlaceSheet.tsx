import { positionKey } from '@fellglow/core/geo/place';
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Redirect, router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { parsePoiParams } from '@/components/spots/poiParams';
import { SpotDetail } from '@/components/spots/SpotDetail';
import { Bone, Skeleton } from '@/components/ui/Loading';
import { useRoutePlace, useSelectPlace } from '@/hooks/usePlace';
import { useSetting } from '@/hooks/useSettings';
import { getPlaceTarget } from '@/map/placeTarget';
import { links } from '@/utils/links';
import { useMapTab } from './mapTabContext';

/** The sheet's content at `/map/place`. Its place becomes the selected one, and the map moves to it. */
export function PlaceSheet() {
  const place = useRoutePlace();
  const poi = parsePoiParams(useLocalSearchParams());
  const selectPlace = useSelectPlace();
  const isFocused = useIsFocused();
  const { date, viewport, showTarget } = useMapTab();
  const placeKey = place ? positionKey(place) : null;

  const selectedPlace = useSetting('selectedPlace');
  const shownKey = useRef<string | null>(null);

  // On refocus, the camera stays where it is unless another tab has selected another place.
  const showPlace = useEffectEvent(() => {
    const isSelected = selectedPlace !== null && positionKey(selectedPlace) === placeKey;
    if (!place || (isSelected && shownKey.current === placeKey)) return;
    shownKey.current = placeKey;
    selectPlace(place);
    showTarget(getPlaceTarget(place, viewport));
  });
  useEffect(() => {
    if (isFocused) showPlace();
  }, [placeKey, isFocused]);

  if (place === null) return <Redirect href={links.map} />;
  return (
    <BottomSheetScrollView key={placeKey} keyboardShouldPersistTaps="handled">
      <View className="px-4 pb-6">
        {place ? (
          <SpotDetail
            place={place}
            poi={poi}
            date={date}
            onClose={() => router.dismissTo(links.map)}
          />
        ) : (
          <Skeleton className="gap-3">
            <Bone className="h-44" />
            <Bone className="h-14" />
          </Skeleton>
        )}
      </View>
    </BottomSheetScrollView>
  );
}
