import type { Place } from '@fellglow/core/geo/place';
import { desc } from 'drizzle-orm';
import type { Queryable } from './database';
import { spots, type Spot } from './schema/spots';

export function listSpots(db: Queryable): Promise<Spot[]> {
  return db.select().from(spots).orderBy(desc(spots.createdAt)).all();
}

export function getSpotPlace(spot: Spot): Place {
  const { id, name, lat, lon, elevationM, zone, subjectLat, subjectLon } = spot;
  const hasSubject = subjectLat !== null && subjectLon !== null;
  return {
    spotId: id,
    name,
    lat,
    lon,
    elevationM,
    zone,
    viewAzimuthDeg: spot.viewAzimuthDeg ?? undefined,
    subject: hasSubject
      ? { lat: subjectLat, lon: subjectLon, heightM: spot.subjectHeightM }
      : undefined,
  };
}
