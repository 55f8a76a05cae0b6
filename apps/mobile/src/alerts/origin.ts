import type { LatLon } from '@fellglow/core/geo/place';
import { SECOND_MS } from '@fellglow/core/time/durations';
import type { Settings } from '@/db/schema/settings';
import type { Runtime } from '@/runtime/runtime';

const POSITION_TIMEOUT_MS = 8 * SECOND_MS;

/** Where distances are measured from. Null without a home and without a known position. */
export function getOrigin({ home, lastPosition }: Settings): LatLon | null {
  return home ?? lastPosition;
}

/** Never prompts for permission. Without it, or without a fix in time, `lastPosition` is unchanged. */
export async function updateLastPosition({ services, settings }: Runtime): Promise<void> {
  if ((await services.position.permission()) !== 'granted') return;
  const timeout = new Promise<null>((resolve) =>
    setTimeout(() => resolve(null), POSITION_TIMEOUT_MS),
  );
  const position = await Promise.race([services.position.current().catch(() => null), timeout]);
  if (position)
    await settings.update({ lastPosition: { ...position, seenAtMs: services.clock.nowMs() } });
}
