import { expect, test } from 'vitest';
import { rankPredictions } from './ranking';

const createPrediction = (condition, central, suggestedTime = 0) => ({
  condition,
  central,
  suggestedTime,
});

test.each([
  [
    'a rare sight',
    'golden light of the same chance',
    createPrediction('cloudInversion', 70),
    createPrediction('goldenLight', 70),
  ],
  [
    'a fair afterglow',
    'certain reflections',
    createPrediction('afterglow', 55),
    createPrediction('reflectingWater', 85),
  ],
  [
    'certain golden light',
    'a remote aurora',
    createPrediction('goldenLight', 90),
    createPrediction('aurora', 15),
  ],
  [
    'an earlier event',
    'an equal later one',
    createPrediction('afterglow', 60, 1),
    createPrediction('afterglow', 60, 2),
  ],
])('%s outranks %s', (_better, _worse, better, worse) => {
  expect(rankPredictions([worse, better])).toEqual([better, worse]);
});
