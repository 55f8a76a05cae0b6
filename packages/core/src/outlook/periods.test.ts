import { expect, test } from 'vitest';
import { findNextTwilightIndex, getPeriodKey, listPeriods } from './periods';

const MUNICH = { lat: 48.14, lon: 11.58, name: null, elevationM: 520, zone: 'Europe/Berlin' };
const SVALBARD = { lat: 78.22, lon: 15.63, name: null, elevationM: 0, zone: 'Europe/Oslo' };

test('the periods cover three days from the current one', () => {
  const keys = listPeriods(MUNICH, Date.parse('2027-10-21T13:00+02:00')).map(getPeriodKey);
  expect([keys.length, keys[0], keys[11]]).toEqual([12, '2027-10-21/day', '2027-10-24/dawn']);
});

test('after midnight the current night is dated by its evening', () => {
  const [period] = listPeriods(MUNICH, Date.parse('2027-10-22T00:30+02:00'));
  expect(getPeriodKey(period)).toBe('2027-10-21/night');
});

test.each([
  ['polar day', '2027-06-21T12:00Z'],
  ['polar night', '2027-12-21T12:00Z'],
])('%s has 12 distinct periods', (_, now) => {
  expect(new Set(listPeriods(SVALBARD, Date.parse(now)).map(getPeriodKey)).size).toBe(12);
});

test.each([
  ['2027-10-21T15:00+02:00', '2027-10-21/dusk'],
  ['2027-10-21T20:30+02:00', '2027-10-22/dawn'],
])('the next twilight at %s is %s', (now, expectedKey) => {
  const periods = listPeriods(MUNICH, Date.parse(now));
  expect(getPeriodKey(periods[findNextTwilightIndex(periods, Date.parse(now))])).toBe(expectedKey);
});
