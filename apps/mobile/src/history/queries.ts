import { BADGE_MIN_CONF_HIGH, type Prediction } from '@fellglow/core/conditions/prediction';
import { positionKey } from '@fellglow/core/geo/place';
import { DAY_MS } from '@fellglow/core/time/durations';
import { and, desc, eq, getTableColumns, gte, isNotNull, isNull, or } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { judgements, type Judgement } from '@/db/schema/judgements';
import { predictions, type PredictionRow } from '@/db/schema/predictions';
import { getRowSnapshot } from './snapshot';

/** The prefix of every query key that reads the Prediction or Judgement table. */
export const HISTORY_KEY = ['history'];

/** How long after its end an unjudged event stays in "To judge". */
export const UNJUDGED_RETENTION_MS = 7 * DAY_MS;

// Lists leave the JSON columns out, which are most of a row's size.
const { details, evidence, ...summaryColumns } = getTableColumns(predictions);
const isJudgementOfPrediction = eq(judgements.predictionId, predictions.id);

export type PredictionSummary = Omit<PredictionRow, 'details' | 'evidence'>;

export interface JudgedEntry {
  prediction: PredictionSummary;
  judgement: Judgement;
}

export interface EventRecord {
  prediction: PredictionRow;
  judgement: Judgement | null;
}

export async function findEventRecord(
  db: Queryable,
  eventKey: string,
): Promise<EventRecord | null> {
  const record = await db
    .select({ prediction: predictions, judgement: judgements })
    .from(predictions)
    .leftJoin(judgements, isJudgementOfPrediction)
    .where(eq(predictions.eventKey, eventKey))
    .get();
  return record ?? null;
}

/** The latest event first. */
export function listJudgedEntries(db: Queryable): Promise<JudgedEntry[]> {
  return db
    .select({ prediction: summaryColumns, judgement: judgements })
    .from(predictions)
    .innerJoin(judgements, isJudgementOfPrediction)
    .orderBy(desc(predictions.suggestedTime))
    .all();
}

/** The latest event first. A condition that was only opened under "Not expected" is left out. */
export function listUnjudgedPredictions(
  db: Queryable,
  nowMs: number,
): Promise<PredictionSummary[]> {
  return db
    .select(summaryColumns)
    .from(predictions)
    .leftJoin(judgements, isJudgementOfPrediction)
    .where(
      and(
        isNull(judgements.id),
        gte(predictions.windowEnd, nowMs - UNJUDGED_RETENTION_MS),
        or(gte(predictions.confHigh, BADGE_MIN_CONF_HIGH), isNotNull(predictions.alertedAt)),
      ),
    )
    .orderBy(desc(predictions.suggestedTime))
    .all();
}

/** The judged predictions whose window has not ended by `nowMs`, grouped by `positionKey`. */
export async function listFrozenPredictions(
  db: Queryable,
  nowMs: number,
): Promise<Partial<Record<string, Prediction[]>>> {
  const rows = await db
    .select(getTableColumns(predictions))
    .from(predictions)
    .innerJoin(judgements, isJudgementOfPrediction)
    .where(gte(predictions.windowEnd, nowMs));
  const predictionsByPosition: Partial<Record<string, Prediction[]>> = {};
  for (const row of rows) {
    const key = positionKey(row);
    predictionsByPosition[key] = [
      ...(predictionsByPosition[key] ?? []),
      getRowSnapshot(row).prediction,
    ];
  }
  return predictionsByPosition;
}
