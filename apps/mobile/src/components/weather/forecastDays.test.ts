import { expect, test } from 'vitest';
import { listForecastDays } from './forecastDays';

function listHourCounts({ start, hourCount, zone, now = start }) {
  const cloudLowPct = { startMs: Date.parse(start), values: Array(hourCount).fill(50) };
  const days = listForecastDays({ merged: { cloudLowPct, windsAloft: [] } }, zone, Date.parse(now));
  return Object.fromEntries(days.map(({ date, timesMs }) => [date, timesMs.length]));
}

test('the day on which summer time ends has 25 hours', () => {
  expect(
    listHourCounts({ start: '2027-10-30T00:00+02:00', hourCount: 73, zone: 'Europe/Vienna' }),
  ).toEqual({ '2027-10-30': 24, '2027-10-31': 25, '2027-11-01': 24 });
});

test('the day on which summer time starts has 23 hours', () => {
  expect(
    listHourCounts({ start: '2027-03-28T00:00+01:00', hourCount: 47, zone: 'Europe/Vienna' }),
  ).toEqual({ '2027-03-28': 23, '2027-03-29': 24 });
});

test('a zone with a 45-minute offset has 24 hours a day', () => {
  expect(
    listHourCounts({ start: '2027-10-21T00:45+05:45', hourCount: 25, zone: 'Asia/Kathmandu' }),
  ).toEqual({ '2027-10-21': 24, '2027-10-22': 1 });
});

test('days before today are left out of an old forecast', () => {
  expect(
    listHourCounts({
      start: '2027-10-21T00:00Z',
      hourCount: 48,
      zone: 'UTC',
      now: '2027-10-22T09:00Z',
    }),
  ).toEqual({ '2027-10-22': 24 });
});

test('a forecast without values has no days', () => {
  expect(listForecastDays({ merged: { windsAloft: [] } }, 'UTC', 0)).toEqual([]);
});
