import { DAY_MS } from '@fellglow/core/time/durations';
import { expect, test } from 'vitest';
import { writeTile } from '@/db/tiles';
import { BackendError } from '@/services/backend';
import {
  createFullDatabase,
  createTileRuntime,
  EMPTY_FEATURE_TILE,
  GROUND_HEIGHT_M,
  rejectAsUnavailable,
} from '../../test/tileBackend';
import { loadFeatureTile, loadTerrainTile } from './tileStore';

const TILE_ID = { z: 12, x: 851, y: 1585 };
const TILE_KEY = '12/851/1585';

test('a stored tile is not downloaded again after a restart', async () => {
  const firstRun = await createTileRuntime();
  await loadTerrainTile(firstRun.runtime, TILE_ID);
  const { runtime, backend } = await createTileRuntime(firstRun.db);
  expect((await loadTerrainTile(runtime, TILE_ID)).at(-1)).toBe(GROUND_HEIGHT_M);
  expect(backend.terrainTile).not.toHaveBeenCalled();
});

test('concurrent requests share one download', async () => {
  const { runtime, backend } = await createTileRuntime();
  await Promise.all([loadTerrainTile(runtime, TILE_ID), loadTerrainTile(runtime, TILE_ID)]);
  expect(backend.terrainTile).toHaveBeenCalledOnce();
});

test('a terrain tile that was just loaded is served from memory', async () => {
  const { runtime } = await createTileRuntime();
  const tile = await loadTerrainTile(runtime, TILE_ID);
  expect(await loadTerrainTile(runtime, TILE_ID)).toBe(tile);
});

test.each([
  ['truncated', new Uint8Array(1000)],
  ['oversized', new Uint8Array(4 * 256 * 256)],
  ['text', 'x'.repeat(2 * 256 * 256)],
])('a %s terrain row is replaced by one download', async (_, body) => {
  const { runtime, backend, clock, db } = await createTileRuntime();
  await writeTile(db, { kind: 'terrain', key: TILE_KEY }, body, clock.nowMs());
  await loadTerrainTile(runtime, TILE_ID);
  runtime.queryClient.clear();
  expect((await loadTerrainTile(runtime, TILE_ID))[0]).toBe(GROUND_HEIGHT_M);
  expect(backend.terrainTile).toHaveBeenCalledOnce();
});

test.each([
  ['invalid JSON', '{"peaks":['],
  ['an older format', '{"peaks":[]}'],
])('a feature row with %s is downloaded again', async (_, body) => {
  const { runtime, clock, db } = await createTileRuntime();
  await writeTile(db, { kind: 'features', key: TILE_KEY }, body, clock.nowMs());
  expect(await loadFeatureTile(runtime, TILE_ID)).toEqual(EMPTY_FEATURE_TILE);
});

test('a stale feature tile is returned when its refresh fails', async () => {
  const { runtime, backend, clock } = await createTileRuntime();
  await loadFeatureTile(runtime, TILE_ID);
  clock.nowMs.mockReturnValue(clock.nowMs() + 100 * DAY_MS);
  backend.featureTile.mockImplementation(rejectAsUnavailable);
  expect(await loadFeatureTile(runtime, TILE_ID)).toEqual(EMPTY_FEATURE_TILE);
  expect(backend.featureTile).toHaveBeenCalledTimes(2);
});

test('a downloaded tile is returned when the disk is full', async () => {
  const { runtime } = await createTileRuntime(await createFullDatabase());
  expect((await loadTerrainTile(runtime, TILE_ID))[0]).toBe(GROUND_HEIGHT_M);
});

test('a timeout cancels the downloads queued behind it', async () => {
  const { runtime, backend } = await createTileRuntime();
  backend.terrainTile.mockImplementation(
    () => new Promise((_, reject) => setTimeout(reject, 0, new BackendError('timeout'))),
  );
  await Promise.all(
    Array.from({ length: 24 }, (_, x) => loadTerrainTile(runtime, { ...TILE_ID, x })),
  );
  expect(backend.terrainTile).toHaveBeenCalledTimes(6);
});
