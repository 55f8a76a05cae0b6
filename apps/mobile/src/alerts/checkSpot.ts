import { listDataGaps } from '@fellglow/core/alerts/dataGaps';
import { findMatches, hasCollapsed } from '@fellglow/core/alerts/rules';
import { predictEvent } from '@fellglow/core/conditions/predict';
import {
  isExclusion,
  type PredictInputs,
  type Prediction,
  type Predictions,
} from '@fellglow/core/conditions/prediction';
import type { Place } from '@fellglow/core/geo/place';
import { hashText } from '@fellglow/core/math/random';
import type { Surroundings } from '@fellglow/core/terrain/surroundings';
import { upsertAlertCheck } from '@/db/alertChecks';
import {
  getSnapshotColumns,
  hasFiredEvent,
  listAnnouncedEvents,
  replacePendingEvents,
  updateAlertEvent,
} from '@/db/alertEvents';
import type { Queryable } from '@/db/database';
import type { AlertCheck } from '@/db/schema/alertChecks';
import type { AlertEvent, AlertSnapshot } from '@/db/schema/alertEvents';
import { findSpot, getSpotPlace } from '@/db/spots';
import { loadForecastInBatch, readFreshForecastTimeMs } from '@/forecast/batchLoading';
import { loadCalibration } from '@/history/calibration';
import { createSnapshot } from '@/history/snapshot';
import type { Runtime } from '@/runtime/runtime';
import type { Notifier } from '@/services/notifier';
import type { WatchedSpot } from './watchedSpots';

/** What differs between a foreground and a background check. */
export interface CheckStrategy {
  getSurroundings(runtime: Runtime, place: Place): Promise<Surroundings>;
  predictBadges(inputs: PredictInputs): Promise<Pick<Predictions, 'badges'>>;
}

function createAlertSnapshot(inputs: PredictInputs, prediction: Prediction): AlertSnapshot {
  return { ...createSnapshot(inputs, prediction), dataGaps: listDataGaps(inputs, prediction) };
}

/**
 * Stores the event's latest prediction, and withdraws the event if it has collapsed. It changes
 * nothing while an input of the stored prediction is missing.
 */
async function reviewAnnouncedEvent(
  db: Queryable,
  notifier: Notifier,
  { key, status, snapshot, minConfidence, notificationKey }: AlertEvent,
  inputs: PredictInputs,
): Promise<void> {
  const latest = predictEvent(inputs, snapshot.prediction);
  if (!isExclusion(latest)) {
    const hasNewGap = listDataGaps(inputs, latest).some((gap) => !snapshot.dataGaps?.includes(gap));
    if (hasNewGap) return;
    await updateAlertEvent(db, key, getSnapshotColumns(createAlertSnapshot(inputs, latest)));
  }
  if (status !== 'fired' || minConfidence === null || notificationKey === null) return;
  if (!hasCollapsed(latest, minConfidence)) return;

  await updateAlertEvent(db, key, { status: 'withdrawn' });
  // A digest stays until all of its events are withdrawn.
  if (!(await hasFiredEvent(db, notificationKey))) await notifier.cancel(notificationKey);
}

/**
 * Queues the spot's matching events and withdraws its collapsed ones, in one transaction.
 * Returns false, and changes nothing, if no current forecast is available.
 */
export async function checkSpot(
  runtime: Runtime,
  { spot, alerts }: WatchedSpot,
  previousCheck: AlertCheck | undefined,
  { getSurroundings, predictBadges }: CheckStrategy,
): Promise<boolean> {
  const { db, services } = runtime;
  const place = getSpotPlace(spot);
  const surroundings = await getSurroundings(runtime, place);
  const calibration = await loadCalibration(runtime);
  const criteria = alerts.map(({ conditions, minConfidence }) => ({ conditions, minConfidence }));
  // The reply that completes a provisional forecast has the same `forecastTimeMs`.
  const createCheck = (forecastTimeMs: number, isProvisional = false): AlertCheck => ({
    spotId: spot.id,
    checkedAt: services.clock.nowMs(),
    inputsHash: hashText(
      JSON.stringify([forecastTimeMs, isProvisional, place, surroundings, calibration, criteria]),
    ),
  });

  const storedTimeMs = await readFreshForecastTimeMs(runtime, spot);
  const storedCheck = storedTimeMs === null ? null : createCheck(storedTimeMs);
  if (storedCheck && storedCheck.inputsHash === previousCheck?.inputsHash) {
    await upsertAlertCheck(db, storedCheck);
    return true;
  }

  const { forecast, failure } = await loadForecastInBatch(runtime, spot);
  if (!forecast || failure) return false;

  const inputs = { place, forecast, surroundings, calibration, nowMs: services.clock.nowMs() };
  const { badges } = await predictBadges(inputs);
  const matches = [...findMatches(alerts, spot.id, badges, inputs.nowMs)];
  const snapshots = new Map(
    matches.map(([key, match]) => [key, createAlertSnapshot(inputs, match)]),
  );
  await db.transaction(async (transaction) => {
    // The spot may have been deleted while its forecast was loading.
    if (!(await findSpot(transaction, place))) return;
    for (const event of await listAnnouncedEvents(transaction, inputs.nowMs, spot.id)) {
      await reviewAnnouncedEvent(transaction, services.notifier, event, inputs);
    }
    await replacePendingEvents(transaction, spot.id, snapshots);
    await upsertAlertCheck(transaction, createCheck(forecast.fetchedAtMs, forecast.isProvisional));
  });
  return true;
}
