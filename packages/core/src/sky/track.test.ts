import * as Astronomy from 'astronomy-engine';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { azimuthGapDeg, wrapSignedDeg } from '../math/angles';
import { MINUTE_MS } from '../time/durations';
import { localDaySpan } from '../time/zoned';
import { listTimes } from '../weather/series';
import { separationDeg } from './direction';
import { findCulminationMs } from './extremes';
import { airDensityAt, airlessElevationDeg, apparentElevationDeg } from './refraction';
import { createSearchEphemeris } from './sources';
import { createPreciseTrack, createTrack, trackFrom } from './track';

const SYDNEY = { lat: -33.87, lon: 151.21 };
const SYDNEY_DAY = localDaySpan('2027-06-21', 'Australia/Sydney');

test('matches the worked example of NREL/TP-560-34302', () => {
  const track = createPreciseTrack('sun', { lat: 39.742476, lon: -105.1786, elevationM: 1830 });
  const { azimuthDeg, elevationDeg } = track.at(Date.parse('2003-10-17T19:30:30Z'));
  expect(azimuthDeg).toBeCloseTo(194.34, 2);
  expect(elevationDeg).toBeCloseTo(39.888, 2);
});

test.each([
  ['suncalc', createTrack, 0.02],
  ['precise', createPreciseTrack, 0.0005],
  ['search', (body, observer) => trackFrom(createSearchEphemeris(body), observer), 0.001],
])('the %s track agrees with uninterpolated astronomy-engine', (_, createBodyTrack, limitDeg) => {
  const samples = fc.record({
    body: fc.constantFrom('Sun', 'Moon'),
    lat: fc.integer({ min: -89, max: 89 }),
    lon: fc.integer({ min: -180, max: 180 }),
    timeMs: fc.integer({ min: Date.UTC(2025, 0), max: Date.UTC(2035, 0) }),
  });
  fc.assert(
    fc.property(samples, ({ body, lat, lon, timeMs }) => {
      const date = new Date(timeMs);
      const observer = new Astronomy.Observer(lat, lon, 0);
      const { ra, dec } = Astronomy.Equator(body, date, observer, true, true);
      const { azimuth, altitude } = Astronomy.Horizon(date, observer, ra, dec, 'normal');
      const actual = createBodyTrack(body.toLowerCase(), { lat, lon }).at(timeMs);
      const expected = { azimuthDeg: azimuth, elevationDeg: altitude };
      expect(separationDeg(actual, expected)).toBeLessThan(limitDeg);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('the sun culminates due north in Sydney', () => {
  const track = createTrack('sun', SYDNEY);
  const { azimuthDeg } = track.at(findCulminationMs(track, SYDNEY_DAY));
  expect(azimuthGapDeg(azimuthDeg, 0)).toBeLessThan(0.1);
});

test("the sun's azimuth decreases continuously through a day in Sydney", () => {
  const track = createTrack('sun', SYDNEY);
  const stepsDeg = listTimes(SYDNEY_DAY.startMs, SYDNEY_DAY.endMs, MINUTE_MS).map((timeMs) =>
    wrapSignedDeg(track.at(timeMs + MINUTE_MS).azimuthDeg - track.at(timeMs).azimuthDeg),
  );
  expect(Math.max(...stepsDeg)).toBeLessThan(0);
  expect(Math.min(...stepsDeg)).toBeGreaterThan(-1.5);
});

test('a body at 2° appears 0.05° lower from 2,000 m than from sea level', () => {
  expect(apparentElevationDeg(2) - apparentElevationDeg(2, airDensityAt(2000))).toBeCloseTo(0.05);
});

test.each([-90, -64, -1, 0, 0.5, 10, 90])('refraction is invertible at %d°', (airlessDeg) => {
  expect(airlessElevationDeg(apparentElevationDeg(airlessDeg))).toBeCloseTo(airlessDeg, 5);
});
