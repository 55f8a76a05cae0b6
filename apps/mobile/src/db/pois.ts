import type { Poi, PoiType } from '@fellglow/core/api/pois';
import type { LatLon } from '@fellglow/core/geo/place';
import { tileKey, type TileId } from '@fellglow/core/geo/tiles';
import { RAD_PER_DEG } from '@fellglow/core/math/angles';
import { toSearchKey } from '@fellglow/core/search/nameIndex';
import { and, count, desc, eq, inArray, like, or, sql } from 'drizzle-orm';
import type { Queryable } from './database';
import { pois, type StoredPoi } from './schema/pois';
import { poiTiles } from './schema/poiTiles';

/** Keeps each statement well below SQLite's limit on bound parameters. */
const ROWS_PER_INSERT = 500;

/** Null if `tile` has never been stored. */
export async function readPoiTile(db: Queryable, tile: TileId) {
  const key = tileKey(tile);
  const row = await db.select().from(poiTiles).where(eq(poiTiles.key, key)).get();
  if (!row) return null;
  const points = await db.select().from(pois).where(eq(pois.tileKey, key)).all();
  return { fetchedAt: row.fetchedAt, points };
}

export function toStoredPoi(poi: Poi, tile: TileId): StoredPoi {
  return {
    ...poi,
    tileKey: tileKey(tile),
    searchKey: poi.name === null ? null : toSearchKey(poi.name),
    elevationM: poi.elevationM ?? null,
    viewAzimuthDeg: poi.viewAzimuthDeg ?? null,
  };
}

/** Replaces the points of `tile` atomically. */
export async function writePoiTile(
  db: Queryable,
  tile: TileId,
  points: StoredPoi[],
  fetchedAt: number,
) {
  const key = tileKey(tile);
  await db.transaction(async (tx) => {
    await tx.delete(pois).where(eq(pois.tileKey, key));
    for (let start = 0; start < points.length; start += ROWS_PER_INSERT) {
      await tx
        .insert(pois)
        .values(points.slice(start, start + ROWS_PER_INSERT))
        .onConflictDoNothing();
    }
    await tx
      .insert(poiTiles)
      .values({ key, fetchedAt })
      .onConflictDoUpdate({ target: poiTiles.key, set: { fetchedAt } });
  });
}

/** Most recently downloaded first. */
export function listPoiTileSizes(db: Queryable) {
  return db
    .select({ key: poiTiles.key, pointCount: count(pois.tileKey) })
    .from(poiTiles)
    .leftJoin(pois, eq(pois.tileKey, poiTiles.key))
    .groupBy(poiTiles.key)
    .orderBy(desc(poiTiles.fetchedAt))
    .all();
}

/** Deletes the tile and its points atomically. */
export async function deletePoiTile(db: Queryable, key: string) {
  await db.transaction(async (tx) => {
    await tx.delete(pois).where(eq(pois.tileKey, key));
    await tx.delete(poiTiles).where(eq(poiTiles.key, key));
  });
}

interface PoiSearch {
  /** Matches a prefix of any word of the name. */
  text: string;
  /** Points of these types match whatever their name. */
  matchedTypes: readonly PoiType[];
  /** Points of other types never match. */
  allowedTypes: readonly PoiType[];
  origin: LatLon;
  limit: number;
}

/** The matching points nearest to `origin`, by equirectangular distance. */
export function searchPois(
  db: Queryable,
  { text, matchedTypes, allowedTypes, origin, limit }: PoiSearch,
): Promise<StoredPoi[]> {
  const lonGap = sql`abs(${pois.lon} - ${origin.lon})`;
  const eastGap = sql`(min(${lonGap}, 360 - ${lonGap}) * ${Math.cos(origin.lat * RAD_PER_DEG)})`;
  const northGap = sql`(${pois.lat} - ${origin.lat})`;
  // `toSearchKey` removes punctuation, so `text` cannot contribute LIKE wildcards.
  const matchesName = like(pois.searchKey, `%${toSearchKey(text)}%`);
  return db
    .select()
    .from(pois)
    .where(and(inArray(pois.type, allowedTypes), or(matchesName, inArray(pois.type, matchedTypes))))
    .orderBy(sql`${eastGap} * ${eastGap} + ${northGap} * ${northGap}`)
    .limit(limit)
    .all();
}
