import { tileKey } from '@fellglow/core/geo/tiles';
import { UNKNOWN_SURROUNDINGS } from '@fellglow/core/terrain/surroundings';
import { expect, test } from 'vitest';
import { spots } from '@/db/schema/spots';
import { listSurveyKeys, surveyKey, writeSurvey } from '@/db/surroundings';
import { listTileSizes, writeTile } from '@/db/tiles';
import { memoryDatabase } from '../../test/memoryDatabase';
import { evictSurveys, evictTiles } from './eviction';
import { getPlaceTiles } from './placeTiles';

const SPOT = {
  id: 'spot-1',
  name: 'Ridge',
  type: 'other',
  lat: 46.5,
  lon: 9.8,
  zone: 'UTC',
  createdAt: 0,
};
const TILE_BODY = new Uint8Array(100);

async function createDatabaseWithSpot() {
  const { db } = await memoryDatabase();
  await db.insert(spots).values(SPOT);
  return db;
}

const listTileKeys = async (db) => (await listTileSizes(db)).map(({ key }) => key);

test('the least recently used tiles are evicted down to the limit', async () => {
  const db = await createDatabaseWithSpot();
  for (const usedAt of [2, 3, 1, 4]) {
    await writeTile(db, { kind: 'terrain', key: `12/0/${usedAt}` }, TILE_BODY, usedAt);
  }
  await evictTiles(db, 250);
  expect(await listTileKeys(db)).toEqual(['12/0/4', '12/0/3']);
});

test.each(['terrain', 'features'])('a saved spot’s %s tiles are never evicted', async (kind) => {
  const db = await createDatabaseWithSpot();
  const keys = getPlaceTiles(SPOT)[kind].map(tileKey);
  for (const key of [...keys, '12/0/0']) await writeTile(db, { kind, key }, TILE_BODY, 0);
  await evictTiles(db, 0);
  expect(new Set(await listTileKeys(db))).toEqual(new Set(keys));
});

test('the newest surveys and those of saved spots are kept', async () => {
  const db = await createDatabaseWithSpot();
  const places = [SPOT, { lat: 1, lon: 1 }, { lat: 2, lon: 2 }];
  for (const [computedAt, place] of places.entries()) {
    await writeSurvey(db, place, { summary: UNKNOWN_SURROUNDINGS, missingTiles: 0 }, computedAt);
  }
  await evictSurveys(db, 1);
  expect(await listSurveyKeys(db)).toEqual([surveyKey(places[2]), surveyKey(SPOT)]);
});
