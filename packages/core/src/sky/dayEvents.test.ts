import { expect, test } from 'vitest';
import { placeAt } from '../geo/zone';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { localDateOf } from '../time/zoned';
import { listTimes } from '../weather/series';
import { dayEvents } from './dayEvents';

const MUNICH = placeAt({ lat: 48.14, lon: 11.58 });
const LOFOTEN = placeAt({ lat: 67.93, lon: 13.09 });

function getEventsAt(position, isoTime) {
  const place = placeAt(position);
  return dayEvents(place, localDateOf(Date.parse(isoTime), place.zone));
}

function expectSingleTime(timesMs, expectedIsoTime) {
  expect(timesMs).toHaveLength(1);
  expect(Math.abs(timesMs[0] - Date.parse(expectedIsoTime))).toBeLessThanOrEqual(MINUTE_MS);
}

test("returns the new day's sunrise just after local midnight", () => {
  const { sun } = getEventsAt({ lat: 52.37, lon: 4.9 }, '2027-11-20T00:10+01:00');
  expectSingleTime(sun.risesMs, '2027-11-20T08:10+01:00');
});

test("returns the same day's sunset just before local midnight", () => {
  const { sun } = getEventsAt({ lat: -15.77, lon: 128.74 }, '2027-04-14T23:45+08:00');
  expectSingleTime(sun.setsMs, '2027-04-14T17:18+08:00');
});

test('has 25 hours on the day that daylight saving time ends', () => {
  const vienna = placeAt({ lat: 48.21, lon: 16.37 });
  const hourCounts = ['2027-10-30', '2027-10-31', '2027-11-01'].map((date) => {
    const { startMs, endMs } = dayEvents(vienna, date).span;
    return listTimes(startMs, endMs - 1, HOUR_MS).length;
  });
  expect(hourCounts).toEqual([24, 25, 24]);
});

// The test process runs in America/New_York, where this moonrise falls on the 28th.
test("dates a moonrise in the place's zone, not the device's", () => {
  expectSingleTime(dayEvents(MUNICH, '2027-01-29').moon.risesMs, '2027-01-29T01:03+01:00');
});

test('returns only a moonset on a day without a moonrise', () => {
  const { moon } = dayEvents(MUNICH, '2027-01-28');
  expect(moon.risesMs).toEqual([]);
  expectSingleTime(moon.setsMs, '2027-01-28T10:05+01:00');
});

test('reports polar day as always up', () => {
  expect(dayEvents(LOFOTEN, '2027-06-21').sun).toEqual({ risesMs: [], setsMs: [], always: 'up' });
});

test('reports polar night as always down', () => {
  expect(dayEvents(LOFOTEN, '2027-12-21').sun).toEqual({ risesMs: [], setsMs: [], always: 'down' });
});

test('has civil twilight in polar night', () => {
  const { civil } = dayEvents(LOFOTEN, '2027-12-21');
  expectSingleTime(civil.risesMs, '2027-12-21T09:25+01:00');
  expectSingleTime(civil.setsMs, '2027-12-21T14:46+01:00');
});

test('has one golden hour around noon in polar night', () => {
  const { goldenHours, solarNoonMs } = dayEvents(LOFOTEN, '2027-12-21');
  expect(goldenHours).toHaveLength(1);
  expect(goldenHours[0].startMs).toBeLessThan(solarNoonMs - HOUR_MS);
  expect(goldenHours[0].endMs).toBeGreaterThan(solarNoonMs + HOUR_MS);
});
