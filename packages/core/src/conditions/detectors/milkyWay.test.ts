import { expect, test } from 'vitest';
import { evaluateScenario, expectBand, predictScenario } from '../../../test/conditionScenario';

const NEW_MOON = '2027-07-04';
const createNight = (overrides = {}) => ({
  date: NEW_MOON,
  place: { lat: 41 },
  aerosolDepth: 0.05,
  surface: { cloudTotalPct: 5 },
  ...overrides,
});
const createSky = (sqm) => ({ forecast: { skyBrightness: { sqm, isEstimate: false } } });

test.each([
  ['a dark, moonless night', {}, [95, 91, 99]],
  ['a suburb', createSky(19.6), [14, 8, 21]],
  ['a full moon', { date: '2027-07-18' }, [0, 0, 0]],
  ['cirrus', { surface: { cloudHighPct: 70 } }, [0, 0, 0]],
])('the band for %s', (_, overrides, expected) => {
  expectBand(predictScenario('milkyWay', createNight(overrides)), expected);
});

test.each([
  ['a northern summer night', { place: { lat: 60 } }, 'noDarkness'],
  ['60° N in spring', { place: { lat: 60 }, date: '2027-03-08' }, 'coreTooLow'],
  ['December', { date: '2027-12-27' }, 'coreTooLow'],
  ['a deep valley', { relief: { horizonDeg: [25] } }, 'coreTooLow'],
  ['a city', createSky(18.5), 'lightPollution'],
])('%s is impossible', (_, overrides, gate) => {
  expect(evaluateScenario('milkyWay', createNight(overrides))).toMatchObject({ gate });
});

test('a half moon costs nothing once it has set', () => {
  const { central, factors } = predictScenario('milkyWay', createNight({ date: '2027-07-10' }));
  expect(central).toBe(95);
  expect(factors).toContainEqual(expect.objectContaining({ code: 'moonlight', value: 0 }));
});

test('it faces the core at its highest', () => {
  const { direction } = predictScenario('milkyWay', createNight());
  expect(Math.abs(direction.azimuthDeg - 180)).toBeLessThan(2);
  expect(direction.elevationDeg).toBe(20);
});

test('a time after midnight is dated by the evening before', () => {
  const { date, suggestedTime } = predictScenario('milkyWay', createNight({ date: '2027-05-06' }));
  expect([date, new Date(suggestedTime).getUTCDate()]).toEqual(['2027-05-06', 7]);
});

test('humid air warns of dew on the lens', () => {
  expect(predictScenario('milkyWay', createNight({ surface: { dewPointC: 11 } })).warnings).toEqual(
    ['lensDew'],
  );
});
