import { MODEL_IDS, type ModelId } from '../api/forecast';
import type { InputCode } from '../conditions/codes';
import type { PredictInputs, Prediction } from '../conditions/prediction';

export type DataGap = InputCode | ModelId | 'valley' | 'metar';

/** `prediction.missing`, and the absent sources that move an estimate without being listed there. */
export function listDataGaps(
  { forecast, surroundings }: PredictInputs,
  { condition, missing, models }: Prediction,
): DataGap[] {
  const hasAnswered = (id: ModelId) =>
    models.some(({ model, chance }) => model === id && chance !== null);
  const gaps: DataGap[] = [
    ...missing.map(({ input }) => input),
    ...MODEL_IDS.filter((id) => !hasAnswered(id)),
  ];
  // Without either of these, a summit above the valley's cloud is scored as overcast.
  if (!surroundings.relief) gaps.push('terrain');
  if (!forecast.valley) gaps.push('valley');
  if (condition === 'groundFog' && forecast.metars.length === 0) gaps.push('metar');
  return gaps;
}
