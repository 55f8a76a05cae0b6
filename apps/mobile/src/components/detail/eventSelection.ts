import { DAY_PARTS } from '@fellglow/core/conditions/codes';
import { DETECTORS } from '@fellglow/core/conditions/detectors/registry';
import type { ConditionId } from '@fellglow/core/conditions/ids';
import {
  isExclusion,
  type EventRef,
  type Exclusion,
  type Prediction,
  type Predictions,
} from '@fellglow/core/conditions/prediction';
import { rankPredictions } from '@fellglow/core/conditions/ranking';
import { z } from 'zod';
import type { EventRecord } from '@/history/queries';

const eventParamsSchema = z.object({
  date: z.iso.date(),
  part: z.enum(DAY_PARTS).catch('morning'),
});

/** Null without a valid date. `part` is normalised, so that one event has one key. */
export function parseEventRef(condition: ConditionId, params: unknown): EventRef | null {
  const { data } = eventParamsSchema.safeParse(params);
  if (!data) return null;
  const hasParts = DETECTORS[condition].schedule === 'twiceDaily';
  return { condition, date: data.date, part: hasParts ? data.part : null };
}

/** The best event of `condition`, however unlikely, or the reason that it has none. */
export function findBestResult(
  { badges, absences }: Predictions,
  condition: ConditionId,
): Prediction | Exclusion {
  const absence = absences.find((item) => item.condition === condition);
  if (absence) return absence.reason === 'unlikely' ? absence.best : absence;
  return rankPredictions(badges.filter((badge) => badge.condition === condition))[0];
}

/**
 * Whether to show the stored prediction in place of `liveResult`, which is null without a forecast.
 * A past event is shown as the user last saw it, because a later forecast already knows the outcome.
 */
export function isRecordPreferred(
  { prediction, judgement }: EventRecord,
  liveResult: Prediction | Exclusion | null,
  nowMs: number,
): boolean {
  if (judgement || !liveResult) return true;
  if (!isExclusion(liveResult) && liveResult.window.endMs >= nowMs) return false;
  return !isExclusion(liveResult) || prediction.windowEnd < nowMs;
}
