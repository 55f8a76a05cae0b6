import { expect, test } from 'vitest';
import { createRandomInputs } from '../../test/randomInputs';
import { runToEnd } from '../work/steps';
import { predict, predictBadgesInSteps } from './predict';

test.each([-45, 0, 37, 47, 69])('predictBadgesInSteps equals predict at latitude %d', (lat) => {
  const inputs = createRandomInputs({ lat, lon: 15 }, lat, { missingShare: 0.02 });
  const { badges, reach } = predict(inputs);
  expect(badges).not.toEqual([]);
  expect(runToEnd(predictBadgesInSteps(inputs))).toEqual({
    badges,
    reach,
    unavailableConditions: expect.any(Array),
  });
});

test('a condition whose source is missing is listed as unavailable', () => {
  const inputs = createRandomInputs({ lat: 57, lon: 15 }, 1, {
    nowMs: Date.UTC(2027, 9, 21),
    missingShare: 0,
  });
  const listUnavailable = (kp) =>
    runToEnd(predictBadgesInSteps({ ...inputs, forecast: { ...inputs.forecast, kp } }))
      .unavailableConditions;
  expect(listUnavailable(inputs.forecast.kp)).not.toContain('aurora');
  expect(listUnavailable([])).toContain('aurora');
});
