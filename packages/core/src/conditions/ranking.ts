import type { ConditionId } from './ids';
import type { Prediction } from './prediction';

/** How much a sighting is worth. Golden light and calm water come on most fine days. */
const RARITY_WEIGHTS: Record<ConditionId, number> = {
  goldenLight: 0.45,
  reflectingWater: 0.5,
  alpenglow: 0.65,
  milkyWay: 0.7,
  steamFog: 0.9,
  hoarfrost: 0.9,
  colourfulDawn: 1,
  afterglow: 1,
  groundFog: 1,
  freshSnow: 1,
  bigSurf: 1,
  cloudInversion: 1.1,
  lenticularClouds: 1.2,
  rainbow: 1.2,
  aurora: 1.3,
  brockenSpectre: 1.5,
};

export type Rankable = Pick<Prediction, 'condition' | 'central' | 'suggestedTime'>;

/** The central estimate times the condition's rarity weight, 0 to 150. Comparable between places. */
export function getRankScore({ condition, central }: Omit<Rankable, 'suggestedTime'>): number {
  return central * RARITY_WEIGHTS[condition];
}

/** Orders the better of two predictions first, and the earlier one on a tie. */
export function compareByRank(a: Rankable, b: Rankable): number {
  return getRankScore(b) - getRankScore(a) || a.suggestedTime - b.suggestedTime;
}

/** A sorted copy, best first. */
export function rankPredictions<Item extends Rankable>(predictions: readonly Item[]): Item[] {
  return [...predictions].sort(compareByRank);
}
