import { SECOND_MS } from '@fellglow/core/time/durations';
import pLimit from 'p-limit';
import { listAlertChecks } from '@/db/alertChecks';
import { deleteExpiredEvents } from '@/db/alertEvents';
import { listAlerts } from '@/db/alerts';
import { hasAccess } from '@/entitlement/checkEntitlement';
import { MAX_CONCURRENT_FORECAST_COUNT } from '@/forecast/batchLoading';
import { predictBadgesInSlices } from '@/forecast/predictBadgesInSlices';
import { getPredictions } from '@/forecast/predictionCache';
import type { Runtime } from '@/runtime/runtime';
import { loadSurroundings, readStoredSurroundings } from '@/terrain/surroundings';
import { checkSpot, type CheckStrategy } from './checkSpot';
import { deliverPendingEvents, requeueDeferredEvents } from './deliverEvents';
import { updateLastPosition } from './origin';
import { ALERTS_KEY } from './queryKeys';
import { listWatchedSpots, type WatchedSpot } from './watchedSpots';

/** Leaves time for the requests in flight and for delivery before the system ends the task. */
export const BACKGROUND_TIME_LIMIT_MS = 20 * SECOND_MS;

interface RefreshOptions extends CheckStrategy {
  /** No spot's check starts after this time. The events found until then are delivered. */
  deadlineMs?: number;
  /** Ends the refresh without delivering. The events found so far stay pending. */
  signal?: AbortSignal;
}

export interface RefreshResult {
  /** Watched spots that had no current forecast, or that the refresh did not reach. */
  uncheckedSpotCount: number;
}

/** Overlapping refreshes run in sequence, so that each sees the keys that the previous one fired. */
const runExclusively = pLimit(1);

/** Checks the least recently checked spots first. Returns the number that it could not check. */
async function checkWatchedSpots(
  runtime: Runtime,
  { deadlineMs = Infinity, signal, ...strategy }: RefreshOptions,
): Promise<number> {
  const checks = new Map((await listAlertChecks(runtime.db)).map((check) => [check.spotId, check]));
  const getCheckedAt = ({ spot }: WatchedSpot) => checks.get(spot.id)?.checkedAt ?? 0;
  const queue = (await listWatchedSpots(runtime)).sort((a, b) => getCheckedAt(a) - getCheckedAt(b));

  async function runCheck(watched: WatchedSpot): Promise<boolean> {
    if (signal?.aborted || runtime.services.clock.nowMs() > deadlineMs) return false;
    return checkSpot(runtime, watched, checks.get(watched.spot.id), strategy);
  }

  const limitConcurrency = pLimit(MAX_CONCURRENT_FORECAST_COUNT);
  // An error at one spot must not suppress the notifications of the others.
  const results = await Promise.allSettled(
    queue.map((watched) => limitConcurrency(runCheck, watched)),
  );
  return results.filter((result) => result.status === 'rejected' || !result.value).length;
}

function refreshAlerts(runtime: Runtime, options: RefreshOptions): Promise<RefreshResult> {
  return runExclusively(async () => {
    await deleteExpiredEvents(runtime.db, runtime.services.clock.nowMs());
    const uncheckedSpotCount = (await hasAccess(runtime))
      ? await checkWatchedSpots(runtime, options)
      : 0;
    if (!options.signal?.aborted) {
      await requeueDeferredEvents(runtime);
      await deliverPendingEvents(runtime);
    }
    await runtime.queryClient.invalidateQueries({ queryKey: ALERTS_KEY });
    return { uncheckedSpotCount };
  });
}

/** Needs no mounted screen. It reads no position and downloads no terrain. */
export function refreshAlertsInBackground(runtime: Runtime): Promise<RefreshResult> {
  const deadlineMs = runtime.services.clock.nowMs() + BACKGROUND_TIME_LIMIT_MS;
  return refreshAlerts(runtime, {
    getSurroundings: readStoredSurroundings,
    predictBadges: async (inputs) => getPredictions(inputs),
    deadlineMs,
  });
}

/** Also updates the position that radii are measured from, and surveys spots without surroundings. */
export async function refreshAlertsInForeground(
  runtime: Runtime,
  signal?: AbortSignal,
): Promise<RefreshResult> {
  const hasRadius = (await listAlerts(runtime.db)).some(
    ({ enabled, radiusKm }) => enabled && radiusKm !== null,
  );
  if (hasRadius && !runtime.settings.getState().home) await updateLastPosition(runtime);
  return refreshAlerts(runtime, {
    getSurroundings: loadSurroundings,
    predictBadges: predictBadgesInSlices,
    signal,
  });
}
