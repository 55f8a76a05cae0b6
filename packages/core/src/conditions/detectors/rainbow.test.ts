import { expect, test } from 'vitest';
import { createPulse, expectBand, predictScenario } from '../../../test/conditionScenario';

const createShower = (surface = {}, hours = 17) => ({
  surface: {
    precipitationMm: createPulse(hours, hours, 1.2, 0),
    showersMm: 1.2,
    cloudTotalPct: 60,
    ...surface,
  },
});

test.each([
  ['an afternoon shower in sunshine', createShower(), [40, 31, 49]],
  [
    'weak sun through thick cloud',
    createShower({ directSunWPerM2: 100, cloudTotalPct: 90 }),
    [8, 3, 13],
  ],
  ['a shower under a high sun', { ...createShower({}, 12), place: { lat: 20 } }, [0, 0, 0]],
  [
    'a warm front',
    createShower({ precipitationMm: 2, showersMm: 0, directSunWPerM2: 0, cloudTotalPct: 100 }),
    [0, 0, 0],
  ],
  ['a snow shower', createShower({ temperatureC: 1, dewPointC: -2 }), [0, 0, 0]],
  ['plain rain in unstable air', createShower({ showersMm: 0, capeJPerKg: 300 }), [40, 31, 49]],
])('the band for %s', (_, scenario, expected) => {
  expectBand(predictScenario('rainbow', scenario), expected);
});

test('rain in one model and sun in another make no rainbow', () => {
  const models = { gfs: createShower({ directSunWPerM2: 0 }) };
  expect(predictScenario('rainbow', { models }).confHigh).toBe(0);
});

test('the window is at least an hour long', () => {
  const { window } = predictScenario('rainbow', createShower());
  expect(window.endMs - window.startMs).toBe(3_600_000);
});

test('it faces the top of the bow, opposite the sun', () => {
  expect(predictScenario('rainbow', createShower()).direction).toMatchObject({
    azimuthDeg: 78,
    elevationDeg: 30,
  });
});

test('a thunderstorm in one model adds a warning', () => {
  const scenario = { ...createShower(), models: { icon: { surface: { weatherCode: 95 } } } };
  expect(predictScenario('rainbow', scenario).warnings).toEqual(['thunder']);
});
