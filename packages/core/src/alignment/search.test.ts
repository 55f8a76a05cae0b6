import { describe, expect, test } from 'vitest';
import { azimuthGapDeg } from '../math/angles';
import { createPreciseTrack, createTrack } from '../sky/track';
import { HOUR_MS } from '../time/durations';
import { clockMsOf, localDateOf } from '../time/zoned';
import { runToEnd } from '../work/steps';
import { relaxQuery } from './nearestMiss';
import { sortAlignments } from './order';
import { ANY_MOON } from './query';
import { searchAlignments } from './search';
import { getCentreOffsetDeg } from './skyBox';

const TYROL = { lat: 47.1, lon: 11.2, zone: 'Europe/Vienna' };
const QUERY = {
  ...ANY_MOON,
  body: 'moon',
  azMin: 120,
  azMax: 125,
  elMin: 2,
  elMax: 6,
  dateFrom: '2027-01-01',
  dateTo: '2027-12-31',
};
const EVERY_RISE = { azMin: 20, azMax: 160 };

const search = (changes, site = TYROL) =>
  runToEnd(searchAlignments({ ...QUERY, ...changes }, site));

test('finds the 40 moon passes of 2027 at azimuth 120–125°, elevation 2–6°', () => {
  expect(search({}).passes).toHaveLength(40);
});

test('bestMs is the closest approach to within a second', () => {
  const track = createPreciseTrack('moon', TYROL);
  for (const { startMs, bestMs, endMs } of search({}).passes) {
    const getOffsetDeg = (timeMs) => getCentreOffsetDeg(QUERY, track.at(timeMs));
    const neighboursMs = [bestMs - 2000, bestMs + 2000].filter((ms) => ms > startMs && ms < endMs);
    expect(Math.min(...neighboursMs.map(getOffsetDeg))).toBeGreaterThan(getOffsetDeg(bestMs));
  }
});

test('matches the noon sun in Brisbane with a range across north', () => {
  const brisbane = { lat: -27.47, lon: 153.03, zone: 'Australia/Brisbane' };
  const box = { azMin: 350, azMax: 10, elMin: 0, elMax: 90 };
  const june = { dateFrom: '2027-06-01', dateTo: '2027-06-30' };
  const { passes } = search({ body: 'sun', ...box, ...june }, brisbane);
  expect(passes).toHaveLength(30);
  for (const { bestMs, position } of passes) {
    expect(clockMsOf(bestMs, brisbane.zone) / HOUR_MS).toBeCloseTo(12, 0);
    expect(azimuthGapDeg(position.azimuthDeg, 0)).toBeLessThan(0.1);
  }
});

describe('dates', () => {
  test("includes both days, in the site's zone", () => {
    const kiritimati = { lat: 1.87, lon: -157.43, zone: 'Pacific/Kiritimati' };
    const dates = { dateFrom: '2027-03-01', dateTo: '2027-03-02' };
    const { passes } = search({ body: 'sun', ...EVERY_RISE, ...dates }, kiritimati);
    const localDates = passes.map(({ bestMs }) => localDateOf(bestMs, kiritimati.zone));
    expect(localDates).toEqual(['2027-03-01', '2027-03-02']);
  });

  test('accepts 366 days', () => {
    expect(search({ dateTo: '2028-01-01' }).passes.length).toBeGreaterThanOrEqual(40);
  });

  test.each(['2028-01-02', '2026-12-31', 'invalid'])('rejects dateTo %s', (dateTo) => {
    expect(() => search({ dateTo })).toThrow(RangeError);
  });
});

describe('result limit', () => {
  test('continues a truncated list without a gap or a duplicate', () => {
    const firstPage = search({ body: 'sun', ...EVERY_RISE });
    const secondPage = search({ body: 'sun', ...EVERY_RISE, pageStartMs: firstPage.nextPageMs });
    const passes = [...firstPage.passes, ...secondPage.passes];
    expect([firstPage.passes.length, secondPage.passes.length]).toEqual([200, 165]);
    expect(new Set(passes.map(({ bestMs }) => localDateOf(bestMs, TYROL.zone))).size).toBe(365);
  });

  test('applies after the filters', () => {
    const { passes, nextPageMs } = search({ ...EVERY_RISE, phaseMin: 0.9 });
    expect(nextPageMs).toBeNull();
    expect(localDateOf(passes.at(-1).bestMs, TYROL.zone)).toMatch(/^2027-12/);
  });
});

describe('filters', () => {
  test('phase is the lit fraction', () => {
    const expected = search({}).passes.filter(({ moon }) => moon.litFraction >= 0.795);
    expect(expected.length).toBeGreaterThan(0);
    expect(search({ phaseMin: 0.8 }).passes).toEqual(expected);
  });

  test('a phase range of exactly 100 % finds full moons', () => {
    expect(search({ ...EVERY_RISE, phaseMin: 1 }).passes.length).toBeGreaterThanOrEqual(12);
  });

  test('trend keeps only waning moons', () => {
    const { passes } = search({ trend: 'waning' });
    expect(new Set(passes.map(({ moon }) => moon.isWaxing))).toEqual(new Set([false]));
  });

  test('light clips each window to twilight', () => {
    const sun = createTrack('sun', TYROL);
    const { passes } = search({ ...EVERY_RISE, light: 'twilight' });
    const elevationsDeg = passes
      .flatMap(({ startMs, endMs }) => [startMs, endMs])
      .map((timeMs) => sun.at(timeMs).airlessDeg);
    expect(Math.min(...elevationsDeg)).toBeCloseTo(-12);
    expect(Math.max(...elevationsDeg)).toBeCloseTo(-0.833);
  });

  test('are ignored for the sun', () => {
    expect(search({ body: 'sun', phaseMin: 1, light: 'night' })).toEqual(search({ body: 'sun' }));
  });
});

describe('nearest miss', () => {
  const BEYOND_SOLSTICE = { body: 'sun', azMin: 50, azMax: 52, elMin: 1, elMax: 2 };

  test('is at the solstice for a range north of every sunrise', () => {
    const { pass, rightDeg } = search(BEYOND_SOLSTICE).nearestMiss;
    expect(localDateOf(pass.bestMs, TYROL.zone)).toMatch(/^2027-06-2[12]$/);
    expect(rightDeg).toBeGreaterThan(1);
  });

  test('reports only the phase if the position matches', () => {
    const { nearestMiss } = search({ dateTo: '2027-01-31', phaseMin: 0.9 });
    expect(nearestMiss).toMatchObject({
      phaseGap: expect.closeTo(-0.35, 1),
      rightDeg: 0,
      upDeg: 0,
    });
  });

  test.each([
    ['azimuth', BEYOND_SOLSTICE],
    ['elevation', { azMin: 170, azMax: 190, elMin: 80, elMax: 85 }],
    ['a range across north', { azMin: 350, azMax: 10, elMin: 10, elMax: 20 }],
    ['phase', { dateTo: '2027-01-31', phaseMin: 0.9 }],
    ['light', { dateTo: '2027-01-31', light: 'twilight' }],
  ])('relaxing the query gives a result when it fails on %s', (_, changes) => {
    const { passes, nearestMiss } = search(changes);
    expect(passes).toEqual([]);
    expect(search(relaxQuery({ ...QUERY, ...changes }, nearestMiss)).passes).not.toEqual([]);
  });

  test('is null in polar night', () => {
    const svalbard = { lat: 78.22, lon: 15.65, zone: 'Arctic/Longyearbyen' };
    expect(search({ body: 'sun', dateTo: '2027-01-20' }, svalbard).nearestMiss).toBeNull();
  });
});

describe('sorting by light', () => {
  const sorted = sortAlignments(search(EVERY_RISE).passes, 'light');

  test('puts a full moon near sunset first', () => {
    expect(sorted[0].moon.litFraction).toBeGreaterThan(0.99);
    expect(['twilight', 'lowSun']).toContain(sorted[0].light);
  });

  test('puts the new moon last', () => {
    expect(sorted.at(-1).moon.litFraction).toBeLessThan(0.01);
  });
});
