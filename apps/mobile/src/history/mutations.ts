import { and, eq, lt, notInArray } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';
import type { Queryable } from '@/db/database';
import { judgements, type JudgementDraft } from '@/db/schema/judgements';
import { predictions } from '@/db/schema/predictions';
import type { Runtime } from '@/runtime/runtime';
import { findEventRecord, HISTORY_KEY, UNJUDGED_RETENTION_MS, type EventRecord } from './queries';
import { toSnapshotColumns, type Snapshot } from './snapshot';

export type RecordReason = 'opened' | 'alerted';

async function deleteExpiredPredictions(db: Queryable, nowMs: number): Promise<void> {
  const judgedIds = db.select({ id: judgements.predictionId }).from(judgements);
  const isExpired = lt(predictions.windowEnd, nowMs - UNJUDGED_RETENTION_MS);
  await db.delete(predictions).where(and(isExpired, notInArray(predictions.id, judgedIds)));
}

/** Returns the row's id. The row of a judged event is frozen, and is left as it is. */
async function upsertSnapshot(db: Queryable, snapshot: Snapshot, nowMs: number): Promise<string> {
  const columns = { ...toSnapshotColumns(snapshot), computedAt: nowMs };
  const record = await findEventRecord(db, columns.eventKey);
  if (record?.judgement) return record.prediction.id;

  const spotId = columns.spotId ?? record?.prediction.spotId;
  const row = { ...columns, spotId, id: record?.prediction.id ?? randomUUID() };
  await db.insert(predictions).values(row).onConflictDoUpdate({ target: predictions.id, set: row });
  return row.id;
}

async function upsertJudgement(
  db: Queryable,
  predictionId: string,
  draft: JudgementDraft,
  nowMs: number,
): Promise<void> {
  const changes = { ...draft, judgedAt: nowMs };
  await db
    .insert(judgements)
    .values({ ...changes, id: randomUUID(), predictionId })
    .onConflictDoUpdate({ target: judgements.predictionId, set: changes });
}

/**
 * Puts an event into "To judge" as the user saw it. A later call for the same event replaces the
 * row, unless the event is judged.
 */
export async function recordSnapshot(
  { db, services, queryClient }: Runtime,
  snapshot: Snapshot,
  reason: RecordReason,
): Promise<void> {
  const nowMs = services.clock.nowMs();
  await db.transaction(async (transaction) => {
    await deleteExpiredPredictions(transaction, nowMs);
    const id = await upsertSnapshot(transaction, snapshot, nowMs);
    if (reason === 'alerted') {
      await transaction.update(predictions).set({ alertedAt: nowMs }).where(eq(predictions.id, id));
    }
  });
  await queryClient.invalidateQueries({ queryKey: HISTORY_KEY });
}

/** Judges an event and freezes it as `snapshot`. For a judged event, only the judgement changes. */
export function judgeSnapshot(
  { db, services }: Runtime,
  { snapshot, ...draft }: JudgementDraft & { snapshot: Snapshot },
): Promise<void> {
  const nowMs = services.clock.nowMs();
  return db.transaction(async (transaction) => {
    const predictionId = await upsertSnapshot(transaction, snapshot, nowMs);
    await upsertJudgement(transaction, predictionId, draft, nowMs);
  });
}

/** Judges a recorded prediction, or changes its judgement. */
export function judgePrediction(
  { db, services }: Runtime,
  { predictionId, ...draft }: JudgementDraft & { predictionId: string },
): Promise<void> {
  return upsertJudgement(db, predictionId, draft, services.clock.nowMs());
}

/** Deletes an event's prediction and judgement. Returns them for `restoreEventRecord`. */
export function deleteEventRecord({ db }: Runtime, eventKey: string): Promise<EventRecord | null> {
  return db.transaction(async (transaction) => {
    const record = await findEventRecord(transaction, eventKey);
    await transaction.delete(predictions).where(eq(predictions.eventKey, eventKey));
    return record;
  });
}

/** Undoes `deleteEventRecord`. It replaces any row recorded for the same event since then. */
export function restoreEventRecord(
  { db }: Runtime,
  { prediction, judgement }: EventRecord,
): Promise<void> {
  return db.transaction(async (transaction) => {
    await transaction.delete(predictions).where(eq(predictions.eventKey, prediction.eventKey));
    await transaction.insert(predictions).values(prediction);
    if (judgement) await transaction.insert(judgements).values(judgement);
  });
}
