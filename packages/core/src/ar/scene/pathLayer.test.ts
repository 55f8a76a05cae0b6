import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../time/durations';
import { clockMsOf, localDaySpan } from '../../time/zoned';
import { createPathLayer } from './pathLayer';

const AMSTERDAM = { lat: 52.37, lon: 4.9, zone: 'Europe/Amsterdam' };
const LOFOTEN = { lat: 67.93, lon: 13.09, zone: 'Europe/Oslo' };
const KATHMANDU = { lat: 27.72, lon: 85.32, zone: 'Asia/Kathmandu' };

function listSunLabels(place, date, skylineDeg = null) {
  const { labels } = createPathLayer(place, localDaySpan(date, place.zone), skylineDeg);
  return labels.filter(({ target }) => target === 'sun').sort((a, b) => a.timeMs - b.timeMs);
}

test('the evening has a marker for each twilight limit, in order', () => {
  const evening = listSunLabels(AMSTERDAM, '2027-11-20').filter(
    ({ motion }) => motion === 'setting',
  );
  expect(evening.map(({ threshold }) => threshold)).toEqual([
    'day',
    'sunHorizon',
    'golden',
    'blue',
    'nautical',
    'astronomical',
  ]);
});

test('the sunrise marker has the almanac’s time', () => {
  const sunrise = listSunLabels(AMSTERDAM, '2027-11-20').find(
    ({ threshold }) => threshold === 'sunHorizon',
  );
  expect(Math.abs(sunrise.timeMs - Date.parse('2027-11-20T08:10+01:00'))).toBeLessThan(MINUTE_MS);
});

test('a high skyline adds markers for the first and the last sun', () => {
  const labels = listSunLabels(AMSTERDAM, '2027-11-20', new Array(360).fill(10));
  expect(
    labels.filter(({ threshold }) => threshold === 'skyline').map(({ motion }) => motion),
  ).toEqual(['rising', 'setting']);
});

test('the midnight sun has a label for each of the 24 hours', () => {
  expect(listSunLabels(LOFOTEN, '2027-06-21').filter(({ threshold }) => !threshold)).toHaveLength(
    24,
  );
});

test('hour labels follow the local clock in a zone with a 45-minute offset', () => {
  const firstHour = listSunLabels(KATHMANDU, '2027-03-01').find(({ threshold }) => !threshold);
  expect(clockMsOf(firstHour.timeMs, KATHMANDU.zone)).toBe(7 * HOUR_MS);
});
