import type { Place } from '@fellglow/core/geo/place';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { removeSpotsFromAlerts, restoreAlertMemberships, type AlertMemberships } from './alerts';
import type { Database, Queryable } from './database';
import { insertRows } from './insertRows';
import { spots, type Spot } from './schema/spots';

export function listSpots(db: Queryable): Promise<Spot[]> {
  return db.select().from(spots).orderBy(desc(spots.createdAt)).all();
}

/** The spot with `place.spotId`, or else a spot saved at exactly the position of `place`. */
export async function findSpot(
  db: Queryable,
  { spotId, lat, lon }: Pick<Place, 'spotId' | 'lat' | 'lon'>,
): Promise<Spot | null> {
  const spotById = spotId && (await db.select().from(spots).where(eq(spots.id, spotId)).get());
  if (spotById) return spotById;
  const isAtPosition = and(eq(spots.lat, lat), eq(spots.lon, lon));
  return (await db.select().from(spots).where(isAtPosition).get()) ?? null;
}

export async function upsertSpot(db: Queryable, spot: Spot): Promise<void> {
  await db.insert(spots).values(spot).onConflictDoUpdate({ target: spots.id, set: spot });
}

/** Inserts all of `rows` or, if the write fails or the app is killed, none. */
export function insertSpots(
  db: Database,
  rows: Spot[],
  onProgress?: (progress: number) => void,
): Promise<void> {
  return db.transaction((transaction) => insertRows(transaction, spots, rows, onProgress));
}

/** Everything that `deleteSpots` removed. History and plans are not part of it: they are kept. */
export interface SpotDeletion {
  spots: Spot[];
  alertMemberships: AlertMemberships;
}

export function deleteSpots(db: Database, ids: string[]): Promise<SpotDeletion> {
  return db.transaction(async (transaction) => ({
    spots: await transaction.delete(spots).where(inArray(spots.id, ids)).returning(),
    alertMemberships: await removeSpotsFromAlerts(transaction, ids),
  }));
}

/** Undoes `deleteSpots`. The spots keep their ids, so references to them resolve again. */
export function restoreSpots(db: Database, deletion: SpotDeletion): Promise<void> {
  return db.transaction(async (transaction) => {
    await insertRows(transaction, spots, deletion.spots);
    await restoreAlertMemberships(transaction, deletion.alertMemberships);
  });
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
