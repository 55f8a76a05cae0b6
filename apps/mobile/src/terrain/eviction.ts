import { tileKey } from '@fellglow/core/geo/tiles';
import type { Queryable } from '@/db/database';
import { plans } from '@/db/schema/plans';
import { listSpots } from '@/db/spots';
import { deleteSurvey, listSurveyKeys, surveyKey } from '@/db/surroundings';
import { deleteTile, listTileSizes } from '@/db/tiles';
import { tilesOfPlace } from './placeTiles';

/** Besides what saved spots and plans need: room for about 30 places that lie far apart. */
const MAX_SPARE_TILE_BYTES = 96 * 2 ** 20;
const MAX_SPARE_SURVEYS = 200;

async function keptTileKeys(db: Queryable) {
  const standpoint = { lat: plans.photographerLat, lon: plans.photographerLon };
  const places = [...(await listSpots(db)), ...(await db.select(standpoint).from(plans).all())];
  const needed = places.map(tilesOfPlace);
  return {
    terrain: new Set(needed.flatMap(({ terrain }) => terrain.map(tileKey))),
    features: new Set(needed.flatMap(({ features }) => features.map(tileKey))),
  };
}

/** Deletes the least recently used tiles that no saved spot or plan needs. */
export async function evictSpareTiles(db: Queryable, maxSpareBytes = MAX_SPARE_TILE_BYTES) {
  const stored = await listTileSizes(db);
  if (stored.reduce((bytes, { size }) => bytes + size, 0) <= maxSpareBytes) return;
  const kept = await keptTileKeys(db);
  let spareBytes = 0;
  for (const tile of stored.filter(({ kind, key }) => !kept[kind].has(key))) {
    spareBytes += tile.size;
    if (spareBytes > maxSpareBytes) await deleteTile(db, tile);
  }
}

/** Deletes the oldest summaries of places that are not saved. */
export async function evictSpareSurveys(db: Queryable, maxSpare = MAX_SPARE_SURVEYS) {
  const stored = await listSurveyKeys(db);
  if (stored.length <= maxSpare) return;
  const kept = new Set((await listSpots(db)).map(surveyKey));
  for (const key of stored.filter((each) => !kept.has(each)).slice(maxSpare)) {
    await deleteSurvey(db, key);
  }
}
