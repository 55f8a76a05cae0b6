import { max } from 'drizzle-orm';
import type { Queryable } from './database';
import { alertChecks, type AlertCheck } from './schema/alertChecks';

export function listAlertChecks(db: Queryable): Promise<AlertCheck[]> {
  return db.select().from(alertChecks).all();
}

export async function upsertAlertCheck(db: Queryable, check: AlertCheck): Promise<void> {
  await db
    .insert(alertChecks)
    .values(check)
    .onConflictDoUpdate({ target: alertChecks.spotId, set: check });
}

/** Null before the first successful check. */
export async function readLastCheckedAt(db: Queryable): Promise<number | null> {
  const [{ checkedAt }] = await db
    .select({ checkedAt: max(alertChecks.checkedAt) })
    .from(alertChecks);
  return checkedAt;
}
