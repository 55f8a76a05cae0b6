import { expect, test } from 'vitest';
import { MINUTE_MS } from '../time/durations';
import { dayEvents } from './dayEvents';
import { findNightEvents } from './nightEvents';

const tekapo = { lat: -44, lon: 170.48, zone: 'Pacific/Auckland' };
const lofoten = { lat: 67.93, lon: 13.09, zone: 'Europe/Oslo' };
const NEW_MOON_DATE = '2027-07-04';

const expectSameMinute = (timeMs, expectedMs) =>
  expect(Math.abs(timeMs - expectedMs)).toBeLessThan(MINUTE_MS);

test('at Tekapo’s July new moon the core shows from dusk to the next dawn', () => {
  const [span] = findNightEvents(tekapo, NEW_MOON_DATE).galacticCoreSpans;
  expectSameMinute(span.startMs, dayEvents(tekapo, NEW_MOON_DATE).astronomical.setsMs[0]);
  expectSameMinute(span.endMs, dayEvents(tekapo, '2027-07-05').astronomical.risesMs[0]);
});

test('a waxing moon delays the darkness until it sets', () => {
  const [span] = findNightEvents(tekapo, '2027-07-08').moonlessSpans;
  expectSameMinute(span.startMs, dayEvents(tekapo, '2027-07-08').moon.setsMs[0]);
});

test('a full moon leaves no darkness', () => {
  expect(findNightEvents(tekapo, '2027-07-18').moonlessSpans).toEqual([]);
});

test('the midnight sun leaves no darkness', () => {
  expect(findNightEvents(lofoten, NEW_MOON_DATE).moonlessSpans).toEqual([]);
});

test('the core never rises in Lofoten’s dark December', () => {
  const { moonlessSpans, galacticCoreSpans } = findNightEvents(lofoten, '2027-12-27');
  expect(moonlessSpans).toHaveLength(1);
  expect(galacticCoreSpans).toEqual([]);
});

test('a 30° skyline hides the setting core over an hour before dawn', () => {
  const [flat] = findNightEvents(tekapo, NEW_MOON_DATE).galacticCoreSpans;
  const [walled] = findNightEvents(tekapo, NEW_MOON_DATE, Array(360).fill(30)).galacticCoreSpans;
  expect(flat.endMs - walled.endMs).toBeGreaterThan(60 * MINUTE_MS);
});
