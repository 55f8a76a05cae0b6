import { expect, test } from 'vitest';
import { getDeliveryTimeMs } from './quietHours';

const NIGHT = { startMinute: 22 * 60, endMinute: 6 * 60 };
const OFFICE = { startMinute: 9 * 60, endMinute: 17 * 60 };
const EMPTY = { startMinute: 60, endMinute: 60 };

test.each([
  ['without quiet hours', null, '2027-10-21T03:00+02:00', '2027-10-21T03:00+02:00'],
  ['before the start', NIGHT, '2027-10-21T21:59+02:00', '2027-10-21T21:59+02:00'],
  ['at the start', NIGHT, '2027-10-21T22:00+02:00', '2027-10-22T06:00+02:00'],
  ['after midnight', NIGHT, '2027-10-22T01:00+02:00', '2027-10-22T06:00+02:00'],
  ['at the end', NIGHT, '2027-10-22T06:00+02:00', '2027-10-22T06:00+02:00'],
  ['in a night when the clocks go back', NIGHT, '2027-10-30T23:00+02:00', '2027-10-31T06:00+01:00'],
  ['in a daytime range', OFFICE, '2027-10-21T12:00+02:00', '2027-10-21T17:00+02:00'],
  ['with an empty range', EMPTY, '2027-10-21T01:00+02:00', '2027-10-21T01:00+02:00'],
])('getDeliveryTimeMs %s', (_, quietHours, now, expected) => {
  expect(getDeliveryTimeMs(Date.parse(now), quietHours, 'Europe/Vienna')).toBe(
    Date.parse(expected),
  );
});
