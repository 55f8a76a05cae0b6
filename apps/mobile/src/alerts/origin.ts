import type { LatLon } from '@fellglow/core/geo/place';
import { SECOND_MS } from '@fellglow/core/time/durations';
import { createCacheWriter } from '@/db/cacheWriter';
import type { Settings } from '@/db/schema/settings';
import type { Runtime } from '@/runtime/runtime';
import { raceWithTimeout } from '@/utils/raceWithTimeout';

const POSITION_TIMEOUT_MS = 8 * SECOND_MS;

/** Where distances are measured from. Null without a home and without a known position. */
export function getOrigin({ home, lastPosition }: Settings): LatLon | null {
  return home ?? lastPosition;
}

/** Also stores the fix as `lastPosition`. Null without permission, for which it never prompts. */
export async function readPosition({ db, services, settings }: Runtime): Promise<LatLon | null> {
  const writeCache = createCacheWriter(db);
  if ((await services.position.permission()) !== 'granted') return null;
  const { lat, lon } = await services.position.current();
  const lastPosition = { lat, lon, seenAtMs: services.clock.nowMs() };
  await writeCache(() => settings.update({ lastPosition }));
  return { lat, lon };
}

/** Waits at most `POSITION_TIMEOUT_MS` for a fix. Without one, `lastPosition` is unchanged. */
export async function updateLastPosition(runtime: Runtime): Promise<void> {
  await raceWithTimeout(readPosition(runtime), POSITION_TIMEOUT_MS).catch(() => null);
}
