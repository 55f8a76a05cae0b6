import { POI_TILE_ZOOM } from '@fellglow/core/api/pois';
import { tileAt, tileKey } from '@fellglow/core/geo/tiles';
import { expect, test } from 'vitest';
import { listPoiTileSizes, toStoredPoi, writePoiTile } from '@/db/pois';
import { pois } from '@/db/schema/pois';
import { insertSpots } from '@/db/spots';
import { memoryDatabase } from '../../test/memoryDatabase';
import { createSpot } from '../../test/spotFixtures';
import { evictPoiTiles } from './eviction';

/** One for each tile, in download order. */
const POINTS = [10, 11, 12].map((lon) => ({
  osmId: `node/${lon}`,
  name: null,
  lat: 47,
  lon,
  type: 'viewpoint',
}));
const TILES = POINTS.map((point) => tileAt(point, POI_TILE_ZOOM));

async function createDatabaseWithTiles() {
  const { db } = await memoryDatabase();
  for (const [index, tile] of TILES.entries()) {
    await writePoiTile(db, tile, [toStoredPoi(POINTS[index], tile)], index);
  }
  return db;
}

const listTileKeys = async (db) => (await listPoiTileSizes(db)).map(({ key }) => key);

test.each([
  { tileCount: 2, pointCount: 10 },
  { tileCount: 10, pointCount: 2 },
])('the oldest tile is evicted for the limits %j', async (limits) => {
  const db = await createDatabaseWithTiles();
  await evictPoiTiles(db, limits);
  expect(await listTileKeys(db)).toEqual([tileKey(TILES[2]), tileKey(TILES[1])]);
});

test('the points of evicted tiles are deleted', async () => {
  const db = await createDatabaseWithTiles();
  await evictPoiTiles(db, { tileCount: 1, pointCount: 10 });
  expect(await db.select().from(pois)).toMatchObject([POINTS[2]]);
});

test('the tile of a saved spot is never evicted', async () => {
  const db = await createDatabaseWithTiles();
  await insertSpots(db, [createSpot({ lat: 47, lon: 10 })]);
  await evictPoiTiles(db, { tileCount: 0, pointCount: 0 });
  expect(await listTileKeys(db)).toEqual([tileKey(TILES[0])]);
});
