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

/** Never prompts for permission. Without it, or without a fix in time, `lastPosition` is unchanged. */
export async function updateLastPosition({ db, services, settings }: Runtime): Promise<void> {
  const writeCache = createCacheWriter(db);
  if ((await services.position.permission()) !== 'granted') return;
  const position = await raceWithTimeout(services.position.current(), POSITION_TIMEOUT_MS).catch(
    () => null,
  );
  if (!position) return;
  const lastPosition = { ...position, seenAtMs: services.clock.nowMs() };
  await writeCache(() => settings.update({ lastPosition }));
}
