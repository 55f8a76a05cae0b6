import { createValleyScorer, requireValley } from '../conditions/cloudSea/valleyCloud';
import { createContext } from '../conditions/engine/context';
import { scoreModels } from '../conditions/engine/modelScores';
import { buildCloudTop } from '../conditions/evidence/cloudTop';
import type { CloudTop } from '../conditions/evidence/evidence';
import type { ExplainInputs } from '../conditions/explain';
import { isExclusion } from '../conditions/prediction';
import { averageBy } from '../math/arrays';
import { localDateOf, type LocalDate } from '../time/zoned';
import { memoize } from '../work/memoize';

/** The models' mean certainty of cloud in the valley, from which the layer is drawn. */
const MIN_PRESENCE = 0.3;

/**
 * Returns the top of the valley cloud at any time, from the evidence behind the cloud inversion
 * condition. It gives null without such cloud, without a valley, and outside the forecast.
 */
export function createCloudTopReader(inputs: ExplainInputs): (timeMs: number) => CloudTop | null {
  const context = createContext(inputs);
  const relief = requireValley(context);
  if (isExclusion(relief)) return () => null;

  const getScorer = memoize((date: LocalDate) =>
    createValleyScorer(context, context.getDay(date), relief.valleyFloorM, ({ presence }) => ({
      chance: presence.score,
      factors: [presence],
    })),
  );
  return (timeMs) => {
    const scores = scoreModels(context, timeMs, getScorer(localDateOf(timeMs, inputs.place.zone)));
    if (isExclusion(scores) || averageBy(scores, ({ score }) => score.chance) < MIN_PRESENCE) {
      return null;
    }
    return buildCloudTop(context.spotM, relief.valleyFloorM, scores).range;
  };
}
