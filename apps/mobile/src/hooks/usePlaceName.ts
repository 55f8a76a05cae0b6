import { courseBetween } from '@fellglow/core/geo/geodesy';
import { positionKey, type Place } from '@fellglow/core/geo/place';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { GAZETTEER_QUERY } from '@/places/gazetteer';
import { findLandmark } from '@/places/landmark';
import { useRuntime } from '@/runtime/context';
import { useFormat } from './useFormat';
import { useSetting } from './useSettings';

/** Beyond this distance, the name gives distance and direction from the landmark. */
const MAX_NEAR_DISTANCE_M = 2500;

type NamedPosition = Pick<Place, 'name' | 'lat' | 'lon'>;

/** The place's own name, or one relative to a landmark. Null while loading, or with no landmark. */
export function useDescriptiveName(place: NamedPosition): string | null {
  const { t } = useTranslation('map');
  const format = useFormat();
  const runtime = useRuntime();
  const language = useSetting('language');
  const { data: landmark } = useQuery({
    queryKey: ['landmark', positionKey(place), language],
    queryFn: ({ client }) => findLandmark(runtime, place, () => client.fetchQuery(GAZETTEER_QUERY)),
    enabled: place.name === null,
  });
  if (place.name !== null || !landmark) return place.name;

  const { distanceM, azimuthDeg } = courseBetween(landmark, place);
  if (distanceM <= MAX_NEAR_DISTANCE_M) return t('placeName.near', { name: landmark.name });
  const unit = format.units.distance;
  const roundedDistanceKm = unit.toMetric(Math.round(unit.fromMetric(distanceM / 1000)));
  return t('placeName.offset', {
    name: landmark.name,
    distance: format.distance(roundedDistanceKm),
    direction: format.compassPoint(azimuthDeg),
  });
}

/** As `useDescriptiveName`, with the coordinates in place of null. */
export function usePlaceName(place: NamedPosition): string {
  const format = useFormat();
  return useDescriptiveName(place) ?? format.position(place);
}
