import type { ConditionId } from '../conditions/ids';
import type { Prediction } from '../conditions/prediction';
import { getRankScore } from '../conditions/ranking';
import type { Place } from '../geo/place';
import { createTrack } from '../sky/track';
import { isReachable } from './departure';
import { getEventPeriodKind, getMidpointMs, type Period } from './periods';
import { getViewAzimuthDeg, getViewFit, type ViewFit } from './viewFit';

/** Best first. `unknown` means that no forecast covers the period or the selected conditions. */
export const VERDICTS = ['go', 'maybe', 'skip', 'unknown'] as const;
export type Verdict = (typeof VERDICTS)[number];

const VIEW_WEIGHTS: Record<ViewFit, number> = { inView: 1.15, neutral: 1, behind: 0.8 };

/** A verdict needs both: `central` excludes improbable rarities, and `score` everyday sights. */
const GO_MINIMUM = { central: 50, score: 40 };
const MAYBE_MINIMUM = { central: 25, score: 15 };

/** One spot in one period. */
export interface Rating {
  verdict: Verdict;
  /** The rank score of `prediction`, weighted by `viewFit`. */
  score: number;
  /** The period's best event. Null if it has no badge. */
  prediction: Prediction | null;
  viewFit: ViewFit;
  /** The period's cloud inversion, also when another event ranks higher. */
  inversion: Prediction | null;
  /** The selected conditions that could not be scored at this spot. */
  unavailableConditions: ConditionId[];
}

export interface RatingInputs {
  place: Place;
  travelMinutes: number | null;
  badges: Prediction[];
  unavailableConditions: ConditionId[];
  /** The end of the time range that `badges` cover. */
  untilMs: number;
}

export interface RatingOptions {
  periods: Period[];
  /** An empty list selects all conditions. */
  conditions: ConditionId[];
  nowMs: number;
}

export const UNKNOWN_RATING: Rating = {
  verdict: 'unknown',
  score: 0,
  prediction: null,
  viewFit: 'neutral',
  inversion: null,
  unavailableConditions: [],
};

function getVerdict(central: number, score: number): Verdict {
  if (central >= GO_MINIMUM.central && score >= GO_MINIMUM.score) return 'go';
  return central >= MAYBE_MINIMUM.central && score >= MAYBE_MINIMUM.score ? 'maybe' : 'skip';
}

export function isRecommended(verdict: Verdict): verdict is 'go' | 'maybe' {
  return verdict === 'go' || verdict === 'maybe';
}

/** Orders the better rating first. */
export function compareRatings(a: Rating, b: Rating): number {
  return VERDICTS.indexOf(a.verdict) - VERDICTS.indexOf(b.verdict) || b.score - a.score;
}

/** An empty `selection` selects all conditions. */
export function isSelected(selection: ConditionId[], condition: ConditionId): boolean {
  return selection.length === 0 || selection.includes(condition);
}

/** Returns one rating for each of `periods`. */
export function rateSpot(
  inputs: RatingInputs,
  { periods, conditions, nowMs }: RatingOptions,
): Rating[] {
  const { place, travelMinutes, badges, untilMs } = inputs;
  const unavailableConditions = inputs.unavailableConditions.filter((condition) =>
    isSelected(conditions, condition),
  );
  const sun = createTrack('sun', place);
  const viewAzimuthDeg = getViewAzimuthDeg(place);
  const isSelectionUnavailable =
    conditions.length > 0 &&
    conditions.every((condition) => unavailableConditions.includes(condition));
  const ratings = periods.map((period): Rating => ({
    ...UNKNOWN_RATING,
    verdict: isSelectionUnavailable || getMidpointMs(period) > untilMs ? 'unknown' : 'skip',
    unavailableConditions,
  }));

  function findPeriodIndex(prediction: Prediction): number {
    // An event that continues after its suggested time belongs to the current period.
    if (prediction.suggestedTime <= nowMs) return 0;
    const kind = getEventPeriodKind(sun, prediction);
    return periods.findIndex((period) => period.kind === kind && period.date === prediction.date);
  }

  for (const prediction of badges) {
    const { condition, central, window } = prediction;
    const index = findPeriodIndex(prediction);
    if (!isSelected(conditions, condition) || index === -1 || window.endMs < nowMs) continue;

    const viewFit = getViewFit(viewAzimuthDeg, prediction);
    const score = getRankScore(prediction) * VIEW_WEIGHTS[viewFit];
    const verdict = isReachable(prediction, travelMinutes, nowMs)
      ? getVerdict(central, score)
      : 'skip';
    const isInversion = condition === 'cloudInversion' && central >= MAYBE_MINIMUM.central;
    const inversion = isInversion ? prediction : ratings[index].inversion;
    const rating = { verdict, score, prediction, viewFit, inversion, unavailableConditions };
    ratings[index] =
      compareRatings(rating, ratings[index]) < 0 ? rating : { ...ratings[index], inversion };
  }
  return ratings;
}

/** A copy of `spots`, best first in the period at `periodIndex`. Ties keep their order. */
export function rankSpots<Spot extends { ratings: Rating[] }>(
  spots: Spot[],
  periodIndex: number,
): Spot[] {
  return [...spots].sort((a, b) => compareRatings(a.ratings[periodIndex], b.ratings[periodIndex]));
}

/** The best verdict that any of `spots` has in the period at `periodIndex`. */
export function findBestVerdict(spots: { ratings: Rating[] }[], periodIndex: number): Verdict {
  const isPresent = (verdict: Verdict) =>
    spots.some(({ ratings }) => ratings[periodIndex].verdict === verdict);
  return VERDICTS.find(isPresent) ?? 'unknown';
}
