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
  PinResult | (ResultBase & { kind: 'town'; town: Town }) | (ResultBase & { kind: 'coordinates' });

export function createSpotResult(spot: Spot): PinResult {
  const { id, name, lat, lon, type, elevationM } = spot;
  return { kind: 'spot', id, name, lat, lon, type, elevationM, spot };
}

export function createPoiResult(poi: StoredPoi): PinResult {
  const { osmId, name, lat, lon, type, elevationM } = poi;
  return { kind: 'point', id: osmId, name, lat, lon, type, elevationM, poi };
}

export function createTownResult(town: Town): PlaceResult {
  const { name, lat, lon } = town;
  return { kind: 'town', id: `${name} ${positionKey(town)}`, name, lat, lon, town };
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
    case 'town':
      return placeAt(result, { name: result.name, zone: result.town.zone });
    case 'coordinates':
      return placeAt(result);
  }
}

/** A saved photo point is shown once, as its spot. */
export function excludeSavedPois(
  points: readonly StoredPoi[],
  spots: readonly Spot[],
): StoredPoi[] {
  const savedIds = new Set(spots.map(({ osmId }) => osmId));
  return points.filter(({ osmId }) => !savedIds.has(osmId));
}
