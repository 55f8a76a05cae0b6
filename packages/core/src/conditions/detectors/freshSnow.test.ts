import { expect, test } from 'vitest';
import {
  createPulse,
  expectBand,
  formatUtcTime,
  predictScenario,
} from '../../../test/conditionScenario';

/** Eight hours of 1.5 mm at -4 °C until `endHours`, then saturated air at `temperatureC`. */
function createFall(endHours, temperatureC, windMps, surface = {}) {
  const temperature = createPulse(-48, endHours, -4, temperatureC);
  return {
    surface: {
      temperatureC: temperature,
      dewPointC: temperature,
      windMps: createPulse(-48, endHours, 2, windMps),
      precipitationMm: createPulse(endHours - 7, endHours, 1.5, 0),
      cloudTotalPct: 20,
      ...surface,
    },
  };
}

test.each([
  ['a cold, calm morning after a fall', createFall(0, -6, 2), [90, 84, 96]],
  ['branches stripped by a mild wind', createFall(-2, 1, 10), [25, 17, 33]],
  ['rain on top', createFall(1, 3, 2, { precipitationMm: createPulse(-6, 5, 1.5, 0) }), [0, 0, 0]],
  ['deep, old snow', createFall(-40, -6, 2, { snowDepthM: 0.8 }), [0, 0, 0]],
])('the band for %s', (_, scenario, expected) => {
  expectBand(predictScenario('freshSnow', scenario), expected);
});

test('one forecast gives rain at 800 m and snow at 1,800 m', () => {
  const surface = {
    temperatureC: 3,
    dewPointC: 3,
    windMps: 2,
    precipitationMm: createPulse(-4, 3, 1.5, 0),
  };
  const chances = [800, 1800].map(
    (elevationM) =>
      predictScenario('freshSnow', { groundM: 800, place: { elevationM }, surface }).central,
  );
  expect(chances).toEqual([0, 90]);
});

test('after a fall by day, it suggests the evening light', () => {
  expect(formatUtcTime(predictScenario('freshSnow', createFall(15, -6, 2)).suggestedTime)).toBe(
    '18:14',
  );
});

test('a saved view toward north is used', () => {
  const { direction } = predictScenario('freshSnow', {
    ...createFall(0, -6, 2),
    place: { viewAzimuthDeg: 0 },
  });
  expect(direction).toMatchObject({ target: 'savedView', azimuthDeg: 0 });
});

test('missing past hours are a major gap', () => {
  const surface = { precipitationMm: createPulse(-48, 0, null, 0) };
  expect(predictScenario('freshSnow', { surface }).missing).toEqual([
    { input: 'pastWeather', severity: 'major' },
  ]);
});
