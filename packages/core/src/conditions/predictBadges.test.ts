import { expect, test } from 'vitest';
import { createInputs, createPulse, getTimeMs } from '../../test/conditionScenario';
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

test('a condition whose precondition fails is not listed as unavailable', () => {
  expect(runToEnd(predictBadgesInSteps(createInputs())).unavailableConditions).not.toContain(
    'rainbow',
  );
});

test('a condition whose precondition lacks its input is listed as unavailable', () => {
  const inputs = createInputs({ surface: { precipitationMm: () => null } });
  expect(runToEnd(predictBadgesInSteps(inputs)).unavailableConditions).toContain('rainbow');
});

test('a precondition that holds for one hour keeps its badge', () => {
  const shower = createPulse(17, 17, 1, 0);
  const inputs = createInputs({ surface: { precipitationMm: shower, showersMm: shower } });
  const { badges } = runToEnd(predictBadgesInSteps(inputs));
  expect(badges.map(({ condition }) => condition)).toContain('rainbow');
  expect(badges).toEqual(predict(inputs).badges);
});

test('a badge is kept while only the padding of its window remains', () => {
  const shower = createPulse(19, 19, 1, 0);
  const scenario = { place: { lon: -2 }, surface: { precipitationMm: shower, showersMm: shower } };
  // The sun sets at 18:22.
  const inputs = { ...createInputs(scenario), nowMs: getTimeMs(18.5) };
  const { badges } = runToEnd(predictBadgesInSteps(inputs));
  expect(badges.map(({ condition }) => condition)).toContain('rainbow');
});
