import type { Place } from '@fellglow/core/geo/place';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useWrite } from '@/hooks/useWrite';
import type { PlaceParams } from '@/utils/placeParams';

/**
 * Stores a linked place as the selected one and clears the route's parameters. A tab keeps its
 * parameters, which would otherwise override every place selected later.
 */
export function useSelectLinkedPlace(place: Place): void {
  const isLinked = useLocalSearchParams<PlaceParams>().lat !== undefined;
  const navigation = useNavigation<{ replaceParams(params: PlaceParams): void }>();
  const { mutate: selectPlace } = useWrite(({ settings }, selectedPlace: Place) =>
    settings.update({ selectedPlace }),
  );
  useEffect(() => {
    if (isLinked) selectPlace(place, { onSuccess: () => navigation.replaceParams({}) });
  }, [isLinked, place, selectPlace, navigation]);
}
