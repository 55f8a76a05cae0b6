import type { Peak } from '@fellglow/core/api/features';
import type { SpotType } from '@fellglow/core/api/pois';
import { positionKey, type LatLon, type Place } from '@fellglow/core/geo/place';
import { placeAt } from '@fellglow/core/geo/zone';
import type { Town } from '@fellglow/core/search/towns';
import type { StoredPoi } from '@/db/schema/pois';
import type { Spot } from '@/db/schema/spots';
import { getSpotPlace } from '@/db/spots';

interface ResultBase extends LatLon {
  id: string;
  name: string | null;
}

/** A result that is also a `MapPin`. */
export type PinResult = ResultBase & { type: SpotType; elevationM: number | null } & (
    { kind: 'spot'; spot: Spot } | { kind: 'point'; poi: StoredPoi }
  );

export type PlaceResult =
  | PinResult
  | (Peak & { kind: 'peak' })
  | (ResultBase & { kind: 'town'; town: Town })
  | (ResultBase & { kind: 'nature'; town: Town })
  | (ResultBase & { kind: 'coordinates' });

export function createSpotResult(spot: Spot): PinResult {
  const { id, name, lat, lon, type, elevationM } = spot;
  return { kind: 'spot', id, name, lat, lon, type, elevationM, spot };
}

export function createPoiResult(poi: StoredPoi): PinResult {
  const { osmId, name, lat, lon, type, elevationM } = poi;
  return { kind: 'point', id: osmId, name, lat, lon, type, elevationM, poi };
}

export function createPeakResult(peak: Peak): PlaceResult {
  return { ...peak, kind: 'peak' };
}

export function createTownResult(town: Town): PlaceResult {
  const { name, lat, lon } = town;
  return { kind: 'town', id: `${name} ${positionKey(town)}`, name, lat, lon, town };
}

export function createNatureResult(entry: Town): PlaceResult {
  return { ...createTownResult(entry), kind: 'nature', town: entry };
}

export function createCoordinatesResult({ lat, lon }: LatLon): PlaceResult {
  return { kind: 'coordinates', id: positionKey({ lat, lon }), name: null, lat, lon };
}

export function getResultPlace(result: PlaceResult): Place {
  switch (result.kind) {
    case 'spot':
      return getSpotPlace(result.spot);
    case 'point': {
      const { name, elevationM, viewAzimuthDeg } = result.poi;
      return placeAt(result, { name, elevationM, viewAzimuthDeg: viewAzimuthDeg ?? undefined });
    }
    case 'peak':
      return placeAt(result, { name: result.name, elevationM: result.elevationM });
    case 'town':
    case 'nature':
      return placeAt(result, { name: result.name, zone: result.town.zone });
    case 'coordinates':
      return placeAt(result);
  }
}

/** Returns a predicate that rejects the photo points saved as one of `spots`, by id or position. */
export function createUnsavedPoiPredicate(spots: readonly Spot[]): (poi: StoredPoi) => boolean {
  const savedKeys = new Set(spots.map((spot) => spot.osmId ?? positionKey(spot)));
  return (poi) => !savedKeys.has(poi.osmId) && !savedKeys.has(positionKey(poi));
}
