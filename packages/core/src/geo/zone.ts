import lookUpZone from '@photostructure/tz-lookup';
import type { LatLon, Place } from './place';

/** Found offline. Within a few kilometres of a border it can be the neighbour's zone. */
export function zoneAt({ lat, lon }: LatLon): string {
  return lookUpZone(lat, lon);
}

/** An unsaved place, with whatever more is known about it. */
export function placeAt(position: LatLon, known: Partial<Place> = {}): Place {
  return {
    ...known,
    lat: position.lat,
    lon: position.lon,
    name: known.name ?? null,
    elevationM: known.elevationM ?? null,
    zone: known.zone ?? zoneAt(position),
  };
}
