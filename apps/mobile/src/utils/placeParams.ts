import { positionSchema } from '@fellglow/core/api/position';
import type { Place } from '@fellglow/core/geo/place';
import { placeAt } from '@fellglow/core/geo/zone';
import { isKnownZone } from '@fellglow/core/time/zoned';

export type PlaceParams = Partial<
  Record<'lat' | 'lon' | 'spot' | 'name' | 'elevation' | 'zone', string>
>;

/** Null for a parameter that is absent, empty or not a number. */
export function numberParam(text: unknown): number | null {
  const value = typeof text === 'string' && text.trim() !== '' ? Number(text) : NaN;
  return Number.isFinite(value) ? value : null;
}

/** Every key is present, so that setting these on a route leaves nothing of the place before. */
export function paramsOfPlace(place: Place): PlaceParams {
  return {
    lat: String(place.lat),
    lon: String(place.lon),
    spot: place.spotId,
    name: place.name ?? undefined,
    elevation: place.elevationM?.toString(),
    zone: place.zone,
  };
}

export function placeFromParams({
  lat,
  lon,
  spot,
  name,
  elevation,
  zone,
}: PlaceParams): Place | null {
  const position = positionSchema.safeParse({ lat: numberParam(lat), lon: numberParam(lon) });
  if (!position.success) return null;
  return placeAt(position.data, {
    spotId: spot || undefined,
    name: name || null,
    elevationM: numberParam(elevation),
    zone: zone && isKnownZone(zone) ? zone : undefined,
  });
}
