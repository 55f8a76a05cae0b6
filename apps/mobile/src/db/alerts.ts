import { desc, eq } from 'drizzle-orm';
import type { Queryable } from './database';
import { alerts, type Alert } from './schema/alerts';

/** Spot ids by alert id. */
export type AlertMemberships = Map<string, string[]>;

export function listAlerts(db: Queryable): Promise<Alert[]> {
  return db.select().from(alerts).orderBy(desc(alerts.createdAt)).all();
}

export async function insertAlert(db: Queryable, alert: Alert): Promise<void> {
  await db.insert(alerts).values(alert);
}

export async function updateAlert(
  db: Queryable,
  id: string,
  changes: Partial<Alert>,
): Promise<void> {
  await db.update(alerts).set(changes).where(eq(alerts.id, id));
}

export async function deleteAlert(db: Queryable, id: string): Promise<void> {
  await db.delete(alerts).where(eq(alerts.id, id));
}

/** Returns what it removed, for `restoreAlertMemberships`. */
export async function removeSpotsFromAlerts(
  db: Queryable,
  spotIds: string[],
): Promise<AlertMemberships> {
  const removedIds = new Set(spotIds);
  const memberships: AlertMemberships = new Map();
  for (const alert of await listAlerts(db)) {
    const memberIds = alert.spotIds.filter((id) => removedIds.has(id));
    if (memberIds.length === 0) continue;
    memberships.set(alert.id, memberIds);
    await updateAlert(db, alert.id, { spotIds: alert.spotIds.filter((id) => !removedIds.has(id)) });
  }
  return memberships;
}

/** Keeps any edits that were made to the alerts since `removeSpotsFromAlerts`. */
export async function restoreAlertMemberships(
  db: Queryable,
  memberships: AlertMemberships,
): Promise<void> {
  for (const { id, spotIds } of await listAlerts(db)) {
    const memberIds = memberships.get(id);
    if (memberIds) await updateAlert(db, id, { spotIds: [...new Set([...spotIds, ...memberIds])] });
  }
}
