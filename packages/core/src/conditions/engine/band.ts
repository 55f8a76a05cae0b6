import { averageBy, sumBy } from '../../math/arrays';
import type { MissingInput } from '../prediction';
import type { BandMember } from '../scoring/score';

/** Half of a central 80 % interval, in standard deviations. */
const HALF_WIDTH_SIGMAS = 1.28;
const MAX_HIGH = 0.99;
const BASE_UNCERTAINTY = 0.1;
const UNCERTAINTY_PER_HOUR = 0.002;
const MISSING_UNCERTAINTY = { minor: 0.1, major: 0.25 };

/** An 80 % range for the chance, 0 to 1: where the estimate could end up once the forecast settles. */
export interface Band {
  low: number;
  central: number;
  high: number;
}

/** Missing inputs widen the band downward only, so that a lack of data never creates a badge. */
export function computeBand(
  members: BandMember[],
  leadHours: number,
  missing: MissingInput[],
): Band {
  const totalWeight = sumBy(members, ({ weight }) => weight);
  const central = sumBy(members, ({ chance, weight }) => chance * weight) / totalWeight;
  const memberVariance =
    sumBy(members, ({ chance, weight }) => (chance - central) ** 2 * weight) / totalWeight;
  const leadVariance = (BASE_UNCERTAINTY + UNCERTAINTY_PER_HOUR * Math.max(0, leadHours)) ** 2;
  const missingVariance = sumBy(missing, ({ severity }) => MISSING_UNCERTAINTY[severity] ** 2);
  const getHalfWidth = (variance: number) =>
    HALF_WIDTH_SIGMAS * Math.sqrt(memberVariance + central * (1 - central) * variance);
  return {
    low: Math.max(0, central - getHalfWidth(leadVariance + missingVariance)),
    central,
    high: Math.min(MAX_HIGH, central + getHalfWidth(leadVariance)),
  };
}

/** 1 when the models' chances are equal, 0 when they split between 0 and 1. Null for one model. */
export function computeAgreement(chances: number[]): number | null {
  if (chances.length < 2) return null;
  const mean = averageBy(chances, (chance) => chance);
  return 1 - 2 * Math.sqrt(averageBy(chances, (chance) => (chance - mean) ** 2));
}
