import { onTestFinished, vi } from 'vitest';
import { BackendError } from '@/services/backend';
import { memoryDatabase } from './memoryDatabase';
import { testRuntime } from './testRuntime';

export const EMPTY_FEATURE_TILE = {
  peaks: [],
  water: [],
  coastlines: [],
  paths: [],
  buildings: [],
};
export const GROUND_HEIGHT_M = 1234;

export const rejectAsUnavailable = () => Promise.reject(new BackendError('unavailable'));
export const rejectAsPending = () =>
  Promise.reject(new BackendError('unavailable', 'source_pending'));

/** For the rest of the test, timers fire in their order without waiting. */
export function skipDelays() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }).setTimerTickMode('nextTimerAsync');
  onTestFinished(() => vi.useRealTimers());
}

/** A runtime whose backend serves level, empty tiles. Pass an existing `db` to simulate a restart. */
export async function createTileRuntime(db) {
  const backend = {
    terrainTile: vi.fn(async () => new Int16Array(256 * 256).fill(GROUND_HEIGHT_M)),
    featureTile: vi.fn(async () => EMPTY_FEATURE_TILE),
  };
  const clock = { nowMs: vi.fn(() => Date.parse('2027-10-21')) };
  const runtime = await testRuntime({ backend, clock }, db);
  return { runtime, backend, clock, db: runtime.db };
}

/** A database that rejects every tile write. */
export async function createFullDatabase() {
  const { db } = await memoryDatabase({
    beforeStatement(sql) {
      if (sql.startsWith('insert into "Tile"')) throw new Error('database or disk is full');
    },
  });
  return db;
}
