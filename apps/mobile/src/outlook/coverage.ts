import { CONDITION_IDS, type ConditionId } from '@fellglow/core/conditions/ids';
import { isSelected } from '@fellglow/core/outlook/rating';
import type { SpotBadges } from './spotBadgesQuery';

/** How much of a selection of conditions could be scored at a list of spots. */
export interface Coverage {
  state: 'full' | 'partial' | 'none';
  /** The selected conditions that lack an input at any spot with a forecast. */
  unavailableConditions: ConditionId[];
  /** The number of those spots. */
  affectedSpotCount: number;
}

export function getCoverage(
  results: (SpotBadges | undefined)[],
  selection: ConditionId[],
): Coverage {
  const conditions = CONDITION_IDS.filter((condition) => isSelected(selection, condition));
  const gapsBySpot = results
    .flatMap((result) => result?.forecast ?? [])
    .map(({ unavailableConditions }) =>
      conditions.filter((condition) => unavailableConditions.includes(condition)),
    );
  const affectedSpotCount = gapsBySpot.filter((gaps) => gaps.length > 0).length;

  function getState(): Coverage['state'] {
    if (gapsBySpot.every((gaps) => gaps.length === conditions.length)) return 'none';
    return affectedSpotCount > 0 || gapsBySpot.length < results.length ? 'partial' : 'full';
  }

  return {
    state: getState(),
    unavailableConditions: [...new Set(gapsBySpot.flat())],
    affectedSpotCount,
  };
}
