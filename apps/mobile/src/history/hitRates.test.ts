import { expect, test } from 'vitest';
import { getHitRate, listConditionHitRates } from './hitRates';

const createEntries = (condition, ...outcomes) =>
  outcomes.map((outcome) => ({ prediction: { condition }, judgement: { outcome } }));

test('"partly" counts half', () => {
  expect(getHitRate(createEntries('afterglow', 'yes', 'yes', 'partly', 'no'))).toEqual({
    ratePct: 62.5,
    judgedCount: 4,
    outcomeCounts: { yes: 2, partly: 1, no: 1 },
  });
});

test('there is no hit rate without judgements', () => {
  expect(getHitRate([])).toBeNull();
});

test('only judged conditions are listed, the highest rate first', () => {
  const entries = [...createEntries('afterglow', 'no'), ...createEntries('aurora', 'yes')];
  expect(listConditionHitRates(entries)).toMatchObject([
    { condition: 'aurora', ratePct: 100 },
    { condition: 'afterglow', ratePct: 0 },
  ]);
});
