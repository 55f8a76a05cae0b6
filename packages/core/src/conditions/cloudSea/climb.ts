import { findMaxBy } from '../../math/arrays';
import { getClimbHeightM } from '../evidence/cloudTop';
import { explainEvent } from '../explain';
import { predictCondition, predictEvent } from '../predict';
import { isExclusion, type PredictInputs, type Prediction } from '../prediction';
import { MAX_BASE_ABOVE_FLOOR_M } from './deck';

/** A smaller central estimate does not justify a climb. */
const MIN_CENTRAL_PCT = 25;

export interface Climb {
  /** Above sea level, and above every model's cloud top. */
  heightM: number;
  ascentM: number;
  /** The cloud inversion as seen from `heightM`. */
  prediction: Prediction;
}

/**
 * How high to climb for the likeliest sea of cloud that covers the place itself. Null if there is
 * none, or if no summit or ridge in the surroundings is that high.
 */
export function findClimb(inputs: PredictInputs): Climb | null {
  const { place, surroundings } = inputs;
  if (!surroundings.relief) return null;
  const { groundM, valleyFloorM, summits, ridges } = surroundings.relief;
  const spotM = place.elevationM ?? groundM;
  const highestGroundM = Math.max(
    spotM,
    ...summits.map(({ elevationM }) => elevationM),
    ...ridges.map(({ crestM }) => crestM),
  );
  const maxHeightM = Math.min(highestGroundM, valleyFloorM + MAX_BASE_ABOVE_FLOOR_M);
  if (maxHeightM <= spotM) return null;

  const raiseInputs = (elevationM: number) => ({ ...inputs, place: { ...place, elevationM } });
  const summitInputs = raiseInputs(maxHeightM);

  function computeClimb({ condition, date, part }: Prediction): Climb | null {
    const event = { condition, date, part };
    const evidence = explainEvent(summitInputs, event);
    const range = evidence?.kind === 'cloudTop' ? evidence.range : null;
    if (!range || range.topM <= spotM) return null;
    const heightM = getClimbHeightM(range);
    if (heightM > maxHeightM) return null;
    const prediction = predictEvent(raiseInputs(heightM), event);
    if (isExclusion(prediction) || prediction.central < MIN_CENTRAL_PCT) return null;
    return { heightM, ascentM: heightM - spotM, prediction };
  }

  const climbs = predictCondition(summitInputs, 'cloudInversion')
    .filter(({ central }) => central >= MIN_CENTRAL_PCT)
    .flatMap((event) => computeClimb(event) ?? []);
  return climbs.length > 0 ? findMaxBy(climbs, ({ prediction }) => prediction.central) : null;
}
