import { UNKNOWN_SURROUNDINGS } from '@fellglow/core/terrain/surroundings';
import { expect, test, vi } from 'vitest';
import { surroundings } from '@/db/schema/surroundings';
import { tiles } from '@/db/schema/tiles';
import { clearDatabase } from '@/userData/userData';
import {
  createFullDatabase,
  createTileRuntime,
  EMPTY_FEATURE_TILE,
  GROUND_HEIGHT_M,
  rejectAsPending,
  rejectAsUnavailable,
  skipDelays,
} from '../../test/tileBackend';
import { groundHeightAt } from './groundHeight';
import { keepForOffline } from './offline';
import { loadSurroundings, readStoredSurroundings } from './surroundings';

const PLACE = { lat: 46.5, lon: 9.8 };
const EXPECTED = { relief: { groundM: GROUND_HEIGHT_M }, waterside: { water: null, coast: null } };

test('a survey is stored for background work', async () => {
  const { runtime } = await createTileRuntime();
  await loadSurroundings(runtime, PLACE);
  expect(await readStoredSurroundings(runtime, PLACE)).toMatchObject(EXPECTED);
});

test('one missing terrain tile leaves the relief unknown', async () => {
  const { runtime, backend } = await createTileRuntime();
  backend.terrainTile.mockImplementationOnce(rejectAsUnavailable);
  expect(await loadSurroundings(runtime, PLACE)).toEqual({ ...EXPECTED, relief: null });
});

test('missing map features leave the water unknown, not absent', async () => {
  const { runtime, backend } = await createTileRuntime();
  backend.featureTile.mockImplementation(rejectAsUnavailable);
  expect(await loadSurroundings(runtime, PLACE)).toMatchObject({ ...EXPECTED, waterside: null });
});

test('a partial survey is completed by downloading only the missing tile', async () => {
  const { runtime, backend } = await createTileRuntime();
  backend.terrainTile.mockImplementationOnce(rejectAsUnavailable);
  await loadSurroundings(runtime, PLACE);
  expect(await loadSurroundings(runtime, PLACE)).toMatchObject(EXPECTED);
  expect(backend.terrainTile).toHaveBeenCalledTimes(25);
});

test.each([
  ['damaged', { summary: '{"relief":{"groundM"' }],
  ['older', { version: 0, summary: JSON.stringify(UNKNOWN_SURROUNDINGS) }],
])('a %s survey row is recomputed', async (_, changes) => {
  const firstRun = await createTileRuntime();
  await loadSurroundings(firstRun.runtime, PLACE);
  await firstRun.db.update(surroundings).set(changes);
  const { runtime } = await createTileRuntime(firstRun.db);
  expect(await loadSurroundings(runtime, PLACE)).toMatchObject(EXPECTED);
});

test('the surroundings of a pole are unknown', async () => {
  const { runtime } = await createTileRuntime();
  expect(await loadSurroundings(runtime, { lat: -90, lon: 0 })).toEqual(UNKNOWN_SURROUNDINGS);
});

test('the ground height is null, not 0, without terrain', async () => {
  const { runtime, backend } = await createTileRuntime();
  backend.terrainTile.mockImplementation(rejectAsUnavailable);
  expect(await groundHeightAt(runtime, PLACE)).toBeNull();
});

test('keepForOffline reports success only when every tile has arrived', async () => {
  const { runtime, backend } = await createTileRuntime();
  await backend.featureTile.withImplementation(rejectAsUnavailable, async () => {
    expect(await keepForOffline(runtime, PLACE)).toBe(false);
  });
  expect(await keepForOffline(runtime, PLACE)).toBe(true);
});

test('keepForOffline reports failure when the disk is full', async () => {
  const { runtime } = await createTileRuntime(await createFullDatabase());
  expect(await keepForOffline(runtime, PLACE)).toBe(false);
});

/** Makes every feature request wait until the returned function is called. */
function blockFeatureRequests(backend) {
  let resolveReply;
  const reply = new Promise((resolve) => (resolveReply = resolve));
  backend.featureTile.mockReturnValue(reply);
  return () => resolveReply(EMPTY_FEATURE_TILE);
}

test('slow map features do not delay the relief', async () => {
  const { runtime, backend } = await createTileRuntime();
  const unblockRequests = blockFeatureRequests(backend);
  skipDelays();
  const summary = await loadSurroundings(runtime, PLACE);
  unblockRequests();
  expect(summary).toMatchObject({ ...EXPECTED, waterside: null });
});

test('a spot is stored for offline use although a tile was pending at first', async () => {
  const { runtime, backend } = await createTileRuntime();
  backend.featureTile.mockImplementationOnce(rejectAsPending);
  skipDelays();
  expect(await keepForOffline(runtime, PLACE)).toBe(true);
});

test('a download that is in flight stores nothing after the database was cleared', async () => {
  const { runtime, backend, db } = await createTileRuntime();
  const unblockRequests = blockFeatureRequests(backend);
  const work = Promise.allSettled([
    loadSurroundings(runtime, PLACE),
    keepForOffline(runtime, PLACE),
  ]);
  await vi.waitFor(() => expect(backend.featureTile).toHaveBeenCalled());
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'] });
  await clearDatabase(runtime);
  unblockRequests();
  await work;
  await vi.runAllTimersAsync();
  vi.useRealTimers();
  expect(await db.select({ key: surroundings.key }).from(surroundings)).toEqual([]);
  expect(await db.select({ key: tiles.key }).from(tiles)).toEqual([]);
});
