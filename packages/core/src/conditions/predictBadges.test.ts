import { expect, test } from 'vitest';
import { createRandomInputs } from '../../test/randomInputs';
import { runToEnd } from '../work/steps';
import { predict, predictBadgesInSteps } from './predict';

test.each([-45, 0, 37, 47, 69])('predictBadgesInSteps equals predict at latitude %d', (lat) => {
  const inputs = createRandomInputs({ lat, lon: 15 }, lat, { missingShare: 0.02 });
  const { badges, reach } = predict(inputs);
  expect(badges).not.toEqual([]);
  expect(runToEnd(predictBadgesInSteps(inputs))).toEqual({ badges, reach });
});
