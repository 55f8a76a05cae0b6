import { planNotifications, type PlannedNotification } from '@fellglow/core/alerts/delivery';
import { isMatch } from '@fellglow/core/alerts/rules';
import {
  deleteAlertEvent,
  listDeferredEvents,
  listPendingEvents,
  updateAlertEvent,
} from '@/db/alertEvents';
import { updateAlert } from '@/db/alerts';
import { checkEntitlement } from '@/entitlement/checkEntitlement';
import { recordSnapshot } from '@/history/mutations';
import type { Snapshot } from '@/history/snapshot';
import { deviceZone } from '@/i18n/deviceDefaults';
import type { Runtime } from '@/runtime/runtime';
import { createNotificationContent } from './notificationContent';
import { listWatchedSpots, type WatchedSpot } from './watchedSpots';

/** A pending event, with the alerts that match it. */
interface MatchedEvent extends Snapshot, WatchedSpot {
  key: string;
}

/** Matches the outbox against the current alerts, which may have changed since a spot's check. */
async function listMatchedEvents(runtime: Runtime): Promise<MatchedEvent[]> {
  const watchedSpots = await listWatchedSpots(runtime);
  const watchedById = new Map(watchedSpots.map((watched) => [watched.spot.id, watched]));
  return (await listPendingEvents(runtime.db)).flatMap(({ key, spotId, snapshot }) => {
    const watched = watchedById.get(spotId);
    if (!watched) return [];
    const alerts = watched.alerts.filter((alert) => isMatch(alert, snapshot.prediction));
    return alerts.length > 0 ? { ...snapshot, key, spot: watched.spot, alerts } : [];
  });
}

async function fireNotification(
  runtime: Runtime,
  { key, deliverAtMs, events }: PlannedNotification<MatchedEvent>,
): Promise<void> {
  const { db, services, settings } = runtime;
  const firedAt = deliverAtMs ?? services.clock.nowMs();
  const content = createNotificationContent(events, settings.getState(), firedAt);
  // Idempotent, so it comes first: an interruption then leaves no fired event unrecorded.
  for (const event of events) await recordSnapshot(runtime, event, 'alerted');

  await db.transaction(async (transaction) => {
    for (const event of events) {
      await updateAlertEvent(transaction, event.key, {
        status: 'fired',
        firedAt,
        notificationKey: key,
        minConfidence: Math.min(...event.alerts.map((alert) => alert.minConfidence)),
      });
      for (const { id } of event.alerts)
        await updateAlert(transaction, id, { lastFiredEventKey: event.key });
    }
    // Last in the transaction: a failed write schedules nothing, and a rejection rolls back.
    await services.notifier.schedule({ key, deliverAtMs, ...content });
  });
}

/** Cancels the notifications that quiet hours still defer, so that they can be planned again. */
export async function requeueDeferredEvents({ db, services }: Runtime): Promise<void> {
  await db.transaction(async (transaction) => {
    const events = await listDeferredEvents(transaction, services.clock.nowMs());
    for (const { key, status } of events) {
      if (status === 'withdrawn') {
        // It was never delivered, so its key may still fire.
        await deleteAlertEvent(transaction, key);
      } else {
        await updateAlertEvent(transaction, key, {
          status: 'pending',
          firedAt: null,
          notificationKey: null,
          minConfidence: null,
        });
      }
    }
    const notificationKeys = new Set(
      events.flatMap(({ notificationKey }) => notificationKey ?? []),
    );
    for (const key of notificationKeys) await services.notifier.cancel(key);
  });
}

/** Without the permission or an entitlement, events stay pending. */
export async function deliverPendingEvents(runtime: Runtime): Promise<void> {
  const { services, settings } = runtime;
  const entitlement = await checkEntitlement(runtime);
  if (!entitlement || entitlement.status === 'expired') return;
  if ((await services.notifier.getPermission()) !== 'granted') return;

  const notifications = planNotifications(await listMatchedEvents(runtime), {
    nowMs: services.clock.nowMs(),
    quietHours: settings.getState().quietHours,
    zone: deviceZone(),
    accessExpiresAtMs: entitlement.expiresAt,
  });
  for (const notification of notifications) await fireNotification(runtime, notification);
}
