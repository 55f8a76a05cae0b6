import { expect, test } from 'vitest';
import { destination } from '../geo/geodesy';
import { MINUTE_MS } from '../time/durations';
import { localDateOf } from '../time/zoned';
import { runToEnd } from '../work/steps';
import { createEclipseSampler, findLocalEclipse, listEclipses } from './eclipses';

const NIAGARA_FALLS = { lat: 43.09, lon: -79.08 };
const MUNICH = { lat: 48.14, lon: 11.58 };
const APRIL_2024_MS = Date.parse('2024-04-08T18:17Z');
const AUGUST_2027_MS = Date.parse('2027-08-02T10:07Z');
const JANUARY_2028_MS = Date.parse('2028-01-26T15:08Z');

test('Niagara Falls has totality at 19:20 UTC on 8 April 2024', () => {
  const { visible } = findLocalEclipse(NIAGARA_FALLS, APRIL_2024_MS);
  expect(visible).toMatchObject({ kind: 'total', coverage: 1 });
  expect(Math.abs(visible.timeMs - Date.parse('2024-04-08T19:20Z'))).toBeLessThan(MINUTE_MS);
});

test('the discs touch externally at first contact', () => {
  const { partial } = findLocalEclipse(NIAGARA_FALLS, APRIL_2024_MS);
  const moment = createEclipseSampler(NIAGARA_FALLS)(partial.startMs);
  expect(moment.separationDeg).toBeCloseTo((moment.sunDiameterDeg + moment.moonDiameterDeg) / 2, 4);
});

test('visible coverage excludes the part after sunset', () => {
  const { visible, peak } = findLocalEclipse(MUNICH, JANUARY_2028_MS);
  expect(Math.round(100 * peak.coverage)).toBe(76);
  expect(Math.round(100 * visible.coverage)).toBe(16);
});

test('annular coverage equals the ratio of the disc areas', () => {
  const { peak } = findLocalEclipse({ lat: 37.39, lon: -5.99 }, JANUARY_2028_MS);
  expect(peak.kind).toBe('annular');
  expect(peak.coverage).toBeCloseTo((peak.moonDiameterDeg / peak.sunDiameterDeg) ** 2, 6);
});

test('returns null where the discs never overlap', () => {
  expect(findLocalEclipse({ lat: -54.8, lon: -68.3 }, APRIL_2024_MS)).toBeNull();
});

test("flags a 10 km band centred on the path's edge", () => {
  const luxor = { lat: 25.69, lon: 32.64 };
  const acrossPathDeg = 28;
  const transect = Array.from({ length: 160 }, (_, distanceKm) =>
    findLocalEclipse(destination(luxor, acrossPathDeg, distanceKm * 1000), AUGUST_2027_MS),
  );
  const flagged = transect.filter(({ isNearPathEdge }) => isNearPathEdge);
  expect(flagged.map(({ peak }) => peak.kind)).toEqual([
    ...Array(5).fill('total'),
    ...Array(5).fill('partial'),
  ]);
});

test('lists the ten eclipses from 2027 through 2030', () => {
  const eclipses = runToEnd(listEclipses(MUNICH, Date.UTC(2027, 0)));
  expect(eclipses.map(({ greatestMs }) => localDateOf(greatestMs, 'UTC'))).toEqual([
    '2027-02-06',
    '2027-08-02',
    '2028-01-26',
    '2028-07-22',
    '2029-01-14',
    '2029-06-12',
    '2029-07-11',
    '2029-12-05',
    '2030-06-01',
    '2030-11-25',
  ]);
});

test('lists an eclipse that is in progress', () => {
  const [first] = runToEnd(listEclipses(MUNICH, AUGUST_2027_MS + 60 * MINUTE_MS));
  expect(localDateOf(first.greatestMs, 'UTC')).toBe('2027-08-02');
});
