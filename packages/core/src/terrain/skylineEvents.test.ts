import { expect, test } from 'vitest';
import { createTrack } from '../sky/track';
import { DAY_MS } from '../time/durations';
import { localDaySpan } from '../time/zoned';
import { findSkylineEvents, getVisibility, listHiddenSpans } from './skylineEvents';

const MUNICH = { lat: 48.14, lon: 11.58 };
const LOFOTEN = { lat: 67.93, lon: 13.09 };
const getDay = (date) => localDaySpan(date, 'Europe/Berlin');
const createProfile = (getElevationDeg) =>
  Array.from({ length: 360 }, (_, azimuthDeg) => getElevationDeg(azimuthDeg));

test('the upper limb touches the skyline at the clearing and leaving times', () => {
  const events = findSkylineEvents('sun', MUNICH, [10], getDay('2027-03-20'));
  for (const timeMs of [events.clearsMs, events.leavesMs]) {
    const sun = createTrack('sun', MUNICH).at(timeMs);
    expect(sun.elevationDeg + sun.diameterDeg / 2).toBeCloseTo(10, 2);
  }
});

test('a peak at noon splits the day into two visible spans', () => {
  const profile = createProfile((azimuthDeg) => (Math.abs(azimuthDeg - 180) < 10 ? 40 : 0));
  const events = findSkylineEvents('sun', MUNICH, profile, getDay('2027-12-21'));
  expect(events.visibleSpans).toHaveLength(2);
  expect(events.clearsMs).toBe(events.visibleSpans[0].startMs);
  expect(events.leavesMs).toBe(events.visibleSpans[1].endMs);
});

test('a deep valley gets no winter sun', () => {
  expect(findSkylineEvents('sun', MUNICH, [25], getDay('2027-12-21'))).toMatchObject({
    always: 'down',
    clearsMs: null,
    leavesMs: null,
    visibleDurationMs: 0,
  });
});

test('the midnight sun is visible all day over a flat horizon', () => {
  expect(findSkylineEvents('sun', LOFOTEN, [0], getDay('2027-06-21'))).toMatchObject({
    always: 'up',
    visibleDurationMs: DAY_MS,
  });
});

test('a day without a moonrise has only a leaving time', () => {
  expect(findSkylineEvents('moon', MUNICH, [0], getDay('2027-01-28'))).toMatchObject({
    clearsMs: null,
    leavesMs: expect.any(Number),
  });
});

test('visibility names the next crossing of the day, if there is one', () => {
  const events = findSkylineEvents('sun', MUNICH, [10], getDay('2027-03-20'));
  const { clearsMs, leavesMs } = events;
  expect(getVisibility(events, clearsMs - 1)).toEqual({ isVisible: false, nextChangeMs: clearsMs });
  expect(getVisibility(events, clearsMs)).toEqual({ isVisible: true, nextChangeMs: leavesMs });
  expect(getVisibility(events, leavesMs)).toEqual({ isVisible: false, nextChangeMs: null });
});

test('a short summer night is not listed as time behind the skyline', () => {
  const reykjavik = { lat: 64.15, lon: -21.94 };
  const profile = createProfile((azimuthDeg) => (Math.abs(azimuthDeg - 180) < 10 ? 60 : 0));
  const events = findSkylineEvents('sun', reykjavik, profile, localDaySpan('2027-06-21', 'UTC'));
  expect(events.visibleSpans).toHaveLength(3);
  expect(listHiddenSpans(events, createTrack('sun', reykjavik))).toEqual([
    { startMs: events.setsMs[1], endMs: events.risesMs[1] },
  ]);
});

test('a gap that contains a set and a rise away from its midpoint is no hidden span', () => {
  // The sun is briefly down around 23:00 UTC.
  const visibleSpans = [
    { startMs: Date.parse('2027-05-24T08:00Z'), endMs: Date.parse('2027-05-24T14:00Z') },
    { startMs: Date.parse('2027-05-25T01:00Z'), endMs: Date.parse('2027-05-25T08:00Z') },
  ];
  expect(listHiddenSpans({ visibleSpans }, createTrack('sun', LOFOTEN))).toEqual([]);
});
