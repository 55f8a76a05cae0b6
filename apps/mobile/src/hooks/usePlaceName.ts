import type { Place } from '@fellglow/core/geo/place';
import { useFormat } from './useFormat';

export function usePlaceName(place: Pick<Place, 'name' | 'lat' | 'lon'>): string {
  const format = useFormat();
  return place.name ?? format.position(place);
}
