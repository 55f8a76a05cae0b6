import { placeAt } from '@fellglow/core/geo/zone';
import { expect, test } from 'vitest';
import { computeDayLight, getUpcomingHalfDay, getUpcomingLightDate } from './dayLight';

const amsterdam = placeAt({ lat: 52.37, lon: 4.9 });
const lofoten = placeAt({ lat: 67.93, lon: 13.09 });

test.each([
  ['just after midnight', '2027-11-20T00:10+01:00', '2027-11-20'],
  ['at sunset', '2027-11-20T16:41+01:00', '2027-11-20'],
  ['after civil dusk', '2027-11-20T18:00+01:00', '2027-11-21'],
])('the date %s (%s) is %s', (_description, now, expectedDate) => {
  expect(getUpcomingLightDate(amsterdam, Date.parse(now))).toBe(expectedDate);
});

test('a 5° skyline delays first light by most of an hour in November', () => {
  const light = computeDayLight(
    amsterdam,
    { groundM: 0, horizonDeg: Array(360).fill(5) },
    '2027-11-20',
  );
  const { almanacMs, skylineMs } = getUpcomingHalfDay(light, light.span.startMs);
  expect((skylineMs - almanacMs) / 60_000).toBeCloseTo(45, -1);
});

test('first light stays unknown without terrain', () => {
  const light = computeDayLight(amsterdam, null, '2027-11-20');
  expect(getUpcomingHalfDay(light, light.span.startMs).skylineMs).toBeUndefined();
});

test('the chart is centred on noon in polar day', () => {
  const light = computeDayLight(lofoten, null, '2027-06-21');
  const { startMs, endMs } = getUpcomingHalfDay(light, light.span.startMs).span;
  expect((startMs + endMs) / 2).toBe(light.solarNoonMs);
});
