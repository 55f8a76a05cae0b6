import { DAY_MS } from '@fellglow/core/time/durations';
import { and, eq, gt, gte, lt, ne } from 'drizzle-orm';
import type { Queryable } from './database';
import { alertEvents, type AlertEvent, type AlertSnapshot } from './schema/alertEvents';

/** Long after the key's date has passed in every zone, so that the key cannot match again. */
const RETENTION_MS = 7 * DAY_MS;

const isPending = eq(alertEvents.status, 'pending');
const isNotPending = ne(alertEvents.status, 'pending');

export function getSnapshotColumns(
  snapshot: AlertSnapshot,
): Pick<AlertEvent, 'snapshot' | 'windowEnd'> {
  return { snapshot, windowEnd: snapshot.prediction.window.endMs };
}

export function listPendingEvents(db: Queryable): Promise<AlertEvent[]> {
  return db.select().from(alertEvents).where(isPending).all();
}

/** The fired and withdrawn events that have not ended, at one spot or, without `spotId`, at all. */
export function listAnnouncedEvents(
  db: Queryable,
  nowMs: number,
  spotId?: string,
): Promise<AlertEvent[]> {
  const isAtSpot = spotId === undefined ? undefined : eq(alertEvents.spotId, spotId);
  return db
    .select()
    .from(alertEvents)
    .where(and(isAtSpot, isNotPending, gte(alertEvents.windowEnd, nowMs)))
    .all();
}

/** The events whose notification is scheduled for a time after `nowMs`. */
export function listDeferredEvents(db: Queryable, nowMs: number): Promise<AlertEvent[]> {
  return db.select().from(alertEvents).where(gt(alertEvents.firedAt, nowMs)).all();
}

/** Whether the notification has an event that is not withdrawn. */
export async function hasFiredEvent(db: Queryable, notificationKey: string): Promise<boolean> {
  const isFiredMember = and(
    eq(alertEvents.notificationKey, notificationKey),
    eq(alertEvents.status, 'fired'),
  );
  const rows = await db
    .select({ key: alertEvents.key })
    .from(alertEvents)
    .where(isFiredMember)
    .limit(1);
  return rows.length > 0;
}

/** Replaces a spot's pending events with `snapshots`, by event key. A key that has fired is ignored. */
export async function replacePendingEvents(
  db: Queryable,
  spotId: string,
  snapshots: Map<string, AlertSnapshot>,
): Promise<void> {
  await db.delete(alertEvents).where(and(eq(alertEvents.spotId, spotId), isPending));
  for (const [key, snapshot] of snapshots) {
    await db
      .insert(alertEvents)
      .values({ key, spotId, status: 'pending', ...getSnapshotColumns(snapshot) })
      .onConflictDoNothing();
  }
}

export async function updateAlertEvent(
  db: Queryable,
  key: string,
  changes: Partial<AlertEvent>,
): Promise<void> {
  await db.update(alertEvents).set(changes).where(eq(alertEvents.key, key));
}

export async function deleteAlertEvent(db: Queryable, key: string): Promise<void> {
  await db.delete(alertEvents).where(eq(alertEvents.key, key));
}

export async function deleteExpiredEvents(db: Queryable, nowMs: number): Promise<void> {
  await db.delete(alertEvents).where(lt(alertEvents.windowEnd, nowMs - RETENTION_MS));
}
