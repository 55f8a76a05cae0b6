import { expect, test } from 'vitest';
import {
  createPulse,
  expectBand,
  formatUtcTime,
  predictScenario,
} from '../../../test/conditionScenario';

/** Ten dark hours of frost after a mild day. */
const createNight = (temperatureC, dewPointC, surface = {}) => ({
  surface: {
    temperatureC: createPulse(-3, 7, temperatureC, 5),
    dewPointC,
    windMps: 1.5,
    ...surface,
  },
});

test.each([
  ['a clear, humid night', createNight(-6, -7), [80, 72, 88]],
  ['a drier night', createNight(-6, -9), [13, 6, 19]],
  ['a breezy night', createNight(-6, -7, { windMps: 3.5 }), [38, 29, 47]],
  ['dry cold', createNight(-15, -24), [0, 0, 0]],
  [
    'precipitation before dawn',
    createNight(-6, -7, { precipitationMm: createPulse(5, 5, 0.5, 0) }),
    [0, 0, 0],
  ],
])('the band for %s', (_, scenario, expected) => {
  expectBand(predictScenario('hoarfrost', scenario), expected);
});

test('freezing fog grows rime under an overcast sky', () => {
  const scenario = createNight(-4, -4, { cloudLowPct: 100, visibilityKm: 0.3 });
  expect(predictScenario('hoarfrost', scenario)).toMatchObject({ central: 80, notes: ['rime'] });
});

test.each([
  [-1, '08:20'],
  [-6, '18:30'],
])('at %i °C the frost lasts until %s', (temperatureC, expected) => {
  const surface = { temperatureC, dewPointC: temperatureC - 0.5, windMps: 1.5 };
  expect(formatUtcTime(predictScenario('hoarfrost', { surface }).window.endMs)).toBe(expected);
});
