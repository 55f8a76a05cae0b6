import { expect, test } from 'vitest';
import { HOUR_MS } from './durations';
import { addDays, instantOf, isKnownZone, localDateOf, localDaySpan } from './zoned';

test.each([
  ['Europe/Vienna', '2027-10-30', 24],
  ['Europe/Vienna', '2027-10-31', 25],
  ['Europe/Vienna', '2027-03-28', 23],
  ['America/Santiago', '2027-09-05', 23],
  ['America/Havana', '2027-11-07', 25],
  ['Australia/Lord_Howe', '2027-04-04', 24.5],
  ['Pacific/Kiritimati', '2027-01-01', 24],
])('in %s, %s has %d hours', (zone, date, hours) => {
  const { startMs, endMs } = localDaySpan(date, zone);
  expect((endMs - startMs) / HOUR_MS).toBe(hours);
  expect(localDateOf(startMs, zone)).toBe(date);
  expect(localDateOf(startMs - 1, zone)).toBe(addDays(date, -1));
});

test('a repeated clock reading is the first, and a skipped one moves forward', () => {
  const at = (date) => new Date(instantOf(date, 2.5 * HOUR_MS, 'Europe/Vienna')).toISOString();
  expect(at('2027-10-31')).toBe('2027-10-31T00:30:00.000Z');
  expect(at('2027-03-28')).toBe('2027-03-28T01:30:00.000Z');
});

test('only IANA zones are known', () => {
  expect(isKnownZone('Asia/Kathmandu')).toBe(true);
  expect(isKnownZone('Alps/Summit')).toBe(false);
});
