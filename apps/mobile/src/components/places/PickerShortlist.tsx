import type { LatLon, Place } from '@fellglow/core/geo/place';
import { sortByDistance } from '@fellglow/core/search/proximity';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useLocate } from '@/hooks/useLocate';
import { useSpots } from '@/hooks/useSpots';
import { createSpotResult, getResultPlace } from '@/places/placeResult';
import { PlaceRow, PlaceRowLayout } from './PlaceRow';

interface PickerShortlistProps {
  origin: LatLon;
  onPick(place: Place): void;
}

/** The user's position, then the saved spots, nearest to `origin` first. */
export function PickerShortlist({ origin, onPick }: PickerShortlistProps) {
  const { t } = useTranslation();
  const { locate, isLocating } = useLocate();
  const { data: spots } = useSpots();
  const sortedSpots = useMemo(() => sortByDistance(spots ?? [], origin), [spots, origin]);

  async function pickUserPosition() {
    const place = await locate();
    if (place) onPick(place);
  }

  return (
    <FlatList
      data={sortedSpots}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <PlaceRow
          result={createSpotResult(item)}
          origin={origin}
          onPress={(result) => onPick(getResultPlace(result))}
        />
      )}
      windowSize={5}
      contentContainerClassName="py-1.5"
      ListHeaderComponent={
        <PlaceRowLayout
          glyph={LocateFixed}
          accent="green"
          title={t('position.mine')}
          disabled={isLocating}
          onPress={pickUserPosition}
        />
      }
    />
  );
}
