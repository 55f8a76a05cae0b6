import { findMaxBy } from '../../math/arrays';
import { isExclusion, type Unavailable } from '../prediction';
import type { Score, ScoreResult } from '../scoring/score';
import type { Context } from './context';
import { reportUnavailable } from './exclusions';
import type { ModelWeather } from './modelWeather';

export interface ModelScore<Result extends Score = Score> {
  model: ModelWeather;
  score: Result;
}

export type ScoreModel<Result extends Score> = (
  model: ModelWeather,
  timeMs: number,
) => ScoreResult<Result>;

/**
 * Scores each model alone: the mean of a clear and an overcast model would be a perfect sunset.
 * Models that lack a field are left out. If all do, the result names the missing input.
 */
export function scoreModels<Result extends Score>(
  { models, forecastEndMs }: Context,
  timeMs: number,
  scoreModel: ScoreModel<Result>,
): ModelScore<Result>[] | Unavailable {
  if (forecastEndMs === null) return reportUnavailable('weather');
  if (timeMs > forecastEndMs) return reportUnavailable('forecastRange');
  const scores: ModelScore<Result>[] = [];
  let unavailable: Unavailable | undefined;
  for (let index = 0; index < models.length; index++) {
    const model = models[index];
    const score = scoreModel(model, timeMs);
    if (isExclusion(score)) unavailable = score;
    else scores.push({ model, score });
  }
  return scores.length === 0 && unavailable ? unavailable : scores;
}

/** The score of the model that gives the event the highest chance. */
export function findBestScore<Result extends Score>(scores: ModelScore<Result>[]): Result {
  return findMaxBy(scores, ({ score }) => score.chance).score;
}
