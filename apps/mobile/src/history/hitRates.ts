import { computeHitRate } from '@fellglow/core/conditions/calibration';
import { CONDITION_IDS, type ConditionId, type Outcome } from '@fellglow/core/conditions/ids';
import type { JudgedEntry } from './queries';

export interface HitRate {
  /** (yes + half of partly) ÷ judged, 0 to 100. */
  ratePct: number;
  judgedCount: number;
  outcomeCounts: Record<Outcome, number>;
}

export type ConditionHitRate = HitRate & { condition: ConditionId };

/** Null without entries. */
export function getHitRate(entries: JudgedEntry[]): HitRate | null {
  const outcomes = entries.map(({ judgement }) => judgement.outcome);
  const rate = computeHitRate(outcomes);
  if (rate === null) return null;
  const outcomeCounts = { yes: 0, partly: 0, no: 0 };
  for (const outcome of outcomes) outcomeCounts[outcome]++;
  return { ratePct: 100 * rate, judgedCount: outcomes.length, outcomeCounts };
}

/** One for each judged condition, the highest rate first. */
export function listConditionHitRates(entries: JudgedEntry[]): ConditionHitRate[] {
  return CONDITION_IDS.flatMap((condition) => {
    const hitRate = getHitRate(entries.filter((entry) => entry.prediction.condition === condition));
    return hitRate ? { ...hitRate, condition } : [];
  }).sort((a, b) => b.ratePct - a.ratePct || b.judgedCount - a.judgedCount);
}
