import { expect, test } from 'vitest';
import { createInputs, predictScenario } from '../../test/conditionScenario';
import { listDataGaps } from './dataGaps';

function listAfterglowGaps(scenario) {
  return listDataGaps(createInputs(scenario), predictScenario('afterglow', scenario));
}

test.each([
  ['sunPaths', { forecast: { duskPath: null } }],
  ['terrain', { relief: null }],
  ['gfs', { models: { gfs: { surface: { cloudHighPct: () => null } } } }],
])('%s is a gap only while it is missing', (expectedGap, scenario) => {
  expect(listAfterglowGaps({})).not.toContain(expectedGap);
  expect(listAfterglowGaps(scenario)).toContain(expectedGap);
});

test('a source that the condition does not use is no gap', () => {
  expect(listAfterglowGaps({ forecast: { skyBrightness: null } })).toEqual(listAfterglowGaps({}));
});
