import { positionKey, type Place } from '@fellglow/core/geo/place';
import { useQuery } from '@tanstack/react-query';
import { GAZETTEER_QUERY } from '@/places/gazetteer';
import { findLandmark, formatLandmarkName } from '@/places/landmark';
import { useRuntime } from '@/runtime/context';
import { useFormat } from './useFormat';
import { useSetting } from './useSettings';

type NamedPosition = Pick<Place, 'name' | 'lat' | 'lon'>;

/** The place's own name, or one relative to a landmark. Null while loading, or with no landmark. */
export function useDescriptiveName(place: NamedPosition): string | null {
  const format = useFormat();
  const runtime = useRuntime();
  const language = useSetting('language');
  const { data: landmark } = useQuery({
    queryKey: ['landmark', positionKey(place), language],
    queryFn: ({ client }) => findLandmark(runtime, place, () => client.fetchQuery(GAZETTEER_QUERY)),
    enabled: place.name === null,
  });
  return place.name ?? (landmark ? formatLandmarkName(landmark, place, format) : null);
}

/** As `useDescriptiveName`, with the coordinates in place of null. */
export function usePlaceName(place: NamedPosition): string {
  const format = useFormat();
  return useDescriptiveName(place) ?? format.position(place);
}
