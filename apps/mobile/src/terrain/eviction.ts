import { tileKey } from '@fellglow/core/geo/tiles';
import type { Queryable } from '@/db/database';
import { plans } from '@/db/schema/plans';
import { listSpots } from '@/db/spots';
import { deleteSurvey, listSurveyKeys, surveyKey } from '@/db/surroundings';
import { deleteTile, listTileSizes } from '@/db/tiles';
import { getPlaceTiles } from './placeTiles';

/** On top of the tiles that saved spots and plans pin: about 30 places that share no tiles. */
const MAX_UNPINNED_TILE_BYTES = 96 * 2 ** 20;
const MAX_UNPINNED_SURVEY_COUNT = 200;

async function listPinnedTileKeys(db: Queryable) {
  const planPosition = { lat: plans.photographerLat, lon: plans.photographerLon };
  const places = [...(await listSpots(db)), ...(await db.select(planPosition).from(plans).all())];
  const placeTiles = places.map(getPlaceTiles);
  return {
    terrain: new Set(placeTiles.flatMap(({ terrain }) => terrain.map(tileKey))),
    features: new Set(placeTiles.flatMap(({ features }) => features.map(tileKey))),
  };
}

/** Deletes the least recently used unpinned tiles until at most `maxBytes` of them remain. */
export async function evictTiles(db: Queryable, maxBytes = MAX_UNPINNED_TILE_BYTES) {
  const storedTiles = await listTileSizes(db);
  if (storedTiles.reduce((bytes, { size }) => bytes + size, 0) <= maxBytes) return;
  const pinnedKeys = await listPinnedTileKeys(db);
  let unpinnedBytes = 0;
  for (const tile of storedTiles.filter(({ kind, key }) => !pinnedKeys[kind].has(key))) {
    unpinnedBytes += tile.size;
    if (unpinnedBytes > maxBytes) await deleteTile(db, tile);
  }
}

/** Deletes the oldest surveys of unsaved places until at most `maxCount` of them remain. */
export async function evictSurveys(db: Queryable, maxCount = MAX_UNPINNED_SURVEY_COUNT) {
  const storedKeys = await listSurveyKeys(db);
  if (storedKeys.length <= maxCount) return;
  const pinnedKeys = new Set((await listSpots(db)).map(surveyKey));
  const unpinnedKeys = storedKeys.filter((key) => !pinnedKeys.has(key));
  for (const key of unpinnedKeys.slice(maxCount)) await deleteSurvey(db, key);
}
