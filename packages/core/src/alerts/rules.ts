import type { ConditionId } from '../conditions/ids';
import {
  isExclusion,
  type EventRef,
  type Exclusion,
  type Prediction,
} from '../conditions/prediction';
import { rankPredictions } from '../conditions/ranking';
import type { LatLon } from '../geo/place';
import { isWithinRadius } from '../geo/radius';

export const MAX_ALERT_SPOT_COUNT = 100;
/** The minimum equals `BADGE_MIN_CONF_HIGH`, so that each matching event has a badge. */
export const MIN_CONFIDENCE_RANGE = { min: 20, max: 90 };

/** Below 1, so that an estimate that fluctuates around `minConfidence` keeps its notification. */
const COLLAPSE_RATIO = 2 / 3;

export interface AlertRule {
  spotIds: string[];
  conditions: ConditionId[];
  /** Compared with the central estimate, in per cent. */
  minConfidence: number;
  radiusKm: number | null;
  enabled: boolean;
}

/** Has no time and no part of the day, so it stays the same when the event's time shifts. */
export function getAlertEventKey(
  spotId: string,
  { condition, date }: Omit<EventRef, 'part'>,
): string {
  return `${condition}/${spotId}/${date}`;
}

/** The enabled rules that list `spot` and whose radius around `origin` contains it. */
export function selectSpotRules<Rule extends AlertRule>(
  rules: Rule[],
  spot: LatLon & { id: string },
  origin: LatLon | null,
): Rule[] {
  return rules.filter(
    ({ enabled, spotIds, radiusKm }) =>
      enabled && spotIds.includes(spot.id) && isWithinRadius(spot, origin, radiusKm),
  );
}

export function isMatch(rule: AlertRule, { condition, central }: Prediction): boolean {
  return rule.conditions.includes(condition) && central >= rule.minConfidence;
}

/** One spot's future events that match any of `rules`, by event key. The likeliest wins a key. */
export function findMatches(
  rules: AlertRule[],
  spotId: string,
  badges: Prediction[],
  nowMs: number,
): Map<string, Prediction> {
  const candidates = badges.filter(
    (badge) => badge.suggestedTime > nowMs && rules.some((rule) => isMatch(rule, badge)),
  );
  const matches = new Map<string, Prediction>();
  for (const prediction of rankPredictions(candidates)) {
    const key = getAlertEventKey(spotId, prediction);
    if (!matches.has(key)) matches.set(key, prediction);
  }
  return matches;
}

/** Whether to withdraw an event announced for `minConfidence`. Missing data is not a collapse. */
export function hasCollapsed(latest: Prediction | Exclusion, minConfidence: number): boolean {
  if (isExclusion(latest)) return latest.reason === 'impossible';
  return latest.central < minConfidence * COLLAPSE_RATIO;
}
