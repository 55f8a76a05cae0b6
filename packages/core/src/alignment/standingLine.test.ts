import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createCone, createSite } from '../../test/syntheticTerrain';
import { courseBetween } from '../geo/geodesy';
import { separationDeg } from '../sky/direction';
import { addDays } from '../time/zoned';
import { runToEnd } from '../work/steps';
import { searchLowPasses } from './lowPasses';
import { getDiscElevationDeg, PLACEMENTS } from './placement';
import { ANY_MOON } from './query';
import { searchAlignments } from './search';
import { getSite, getSubjectSight } from './shot';
import { createAzimuthRange, createElevationRange } from './skyBox';
import { traceStandingLines } from './standingLine';
import { createStandingSolver, findExactPoint } from './standingPoint';

const TOLERANCE_DEG = 0.005;
const SUMMIT = { name: null, lat: 46, lon: 8, zone: 'Europe/Zurich', elevationM: 2500, heightM: 0 };
const getConeHeightM = createCone({ baseM: 500, heightM: 2000, radiusM: 3000 });

/** The cone, and a north–south ridge 1 km wide at `ridgeEastM`. */
function createRidgeTerrain(ridgeEastM, ridgeHeightM) {
  return createSite(SUMMIT).createTerrain((eastM, northM) => {
    const ridgeM = ridgeHeightM * Math.max(0, 1 - Math.abs(eastM - ridgeEastM) / 500);
    return getConeHeightM(eastM, northM) + ridgeM;
  });
}

function createSearch({
  subject = SUMMIT,
  body = 'sun',
  date = '2027-03-20',
  placement = 'onTop',
}) {
  const query = { ...ANY_MOON, body, dateFrom: date, dateTo: date };
  return { subject, eyeHeightM: 1.7, maxDistanceM: 30_000, placement, query };
}

const listPasses = ({ query, subject }) =>
  runToEnd(searchLowPasses(query, getSite(subject))).passes;

function expectSearchFindsPass({ passIndex, distanceM, ...options }, terrain) {
  const search = createSearch(options);
  const pass = listPasses(search)[passIndex];
  const point = pass && createStandingSolver(search, pass, terrain)(distanceM);
  fc.pre(Boolean(point));

  const sight = getSubjectSight({ photographer: point.photographer, subject: search.subject });
  const discDeg = getDiscElevationDeg(sight.elevationDeg, search.placement);
  const query = {
    ...search.query,
    ...createAzimuthRange(sight.azimuthDeg, TOLERANCE_DEG),
    ...createElevationRange(discDeg, TOLERANCE_DEG),
  };
  const { passes } = runToEnd(searchAlignments(query, getSite(point.photographer)));
  expect(passes).toHaveLength(1);
  expect(Math.abs(passes[0].bestMs - point.timeMs)).toBeLessThan(2000);
}

describe('the alignment search finds the pass from any point of its standing line', () => {
  const scenario = {
    body: fc.constantFrom('sun', 'moon'),
    placement: fc.constantFrom(...PLACEMENTS),
    date: fc.nat(1460).map((dayCount) => addDays('2027-01-01', dayCount)),
    passIndex: fc.nat(1),
    distanceM: fc.integer({ min: 200, max: 95_000 }),
  };

  test('on level ground anywhere on Earth', () => {
    const subject = fc.record({
      lat: fc.integer({ min: -80, max: 80 }),
      lon: fc.integer({ min: -180, max: 180 }),
      zone: fc.constant('UTC'),
      elevationM: fc.nat(3000),
      heightM: fc.integer({ min: 20, max: 3000 }),
    });
    fc.assert(
      fc.property(fc.record({ ...scenario, subject }), (input) =>
        expectSearchFindsPass(input, null),
      ),
      { seed: 11, numRuns: 200, endOnFailure: true },
    );
  });

  test('on hilly terrain', () => {
    const terrain = createSite(SUMMIT).createTerrain(
      (eastM, northM) => getConeHeightM(eastM, northM) + 200 * Math.sin((eastM + northM) / 4000),
    );
    fc.assert(
      fc.property(fc.record(scenario), (input) => expectSearchFindsPass(input, terrain)),
      { seed: 12, numRuns: 100, endOnFailure: true },
    );
  });
});

describe('low passes', () => {
  test('a day has one rising and one setting of the sun', () => {
    expect(listPasses(createSearch({})).map(({ isRising }) => isRising)).toEqual([true, false]);
  });

  test('a sun that stays low all day is split at the meridian', () => {
    const search = createSearch({ subject: { ...SUMMIT, lat: 60 }, date: '2027-12-21' });
    const [rising, setting] = listPasses(search);
    expect(Math.abs(setting.startMs - rising.endMs)).toBeLessThanOrEqual(1);
  });
});

describe('visibility at the equinox sunrise', () => {
  function traceSunrise(terrain, subject = SUMMIT) {
    const search = createSearch({ subject });
    return runToEnd(traceStandingLines(search, listPasses(search), terrain)).lines[0];
  }
  const listVisibilities = ({ segments }) => segments.map(({ points }) => points[0].visibility);

  test('a ridge in front hides the subject for the stretch behind it', () => {
    const line = traceSunrise(createRidgeTerrain(-12_000, 500));
    expect(listVisibilities(line)).toEqual(['clear', 'subjectHidden', 'clear']);
    expect(line.segments[1].points[0].distanceM).toBe(12_500);
  });

  test('a higher ridge beyond the subject hides the sun from far away', () => {
    const line = traceSunrise(createRidgeTerrain(6000, 3000));
    expect(listVisibilities(line)).toEqual(['clear', 'bodyHidden']);
  });

  test('the suggested point has a clear view, even if most of the line is hidden', () => {
    expect(traceSunrise(createRidgeTerrain(6000, 3400)).suggestedPoint.visibility).toBe('clear');
  });

  test('is unknown without terrain', () => {
    expect(listVisibilities(traceSunrise(null, { ...SUMMIT, heightM: 300 }))).toEqual(['unknown']);
  });
});

test('findExactPoint moves the photographer sideways to centre the disc', () => {
  const photographer = { ...SUMMIT, lat: 37.6729, lon: -105.7275, elevationM: 2309, heightM: 1.7 };
  const subject = { ...SUMMIT, lat: 37.5775, lon: -105.4856, elevationM: 4372 };
  const search = { photographer, subject, placement: 'behind', query: { body: 'moon' } };
  const point = findExactPoint(search, Date.parse('2028-08-05T02:19Z'), null);
  const sight = getSubjectSight({ photographer: point.photographer, subject });
  expect(separationDeg(point.position, sight)).toBeLessThan(0.001);
  expect(courseBetween(photographer, point.photographer).distanceM).toBeLessThan(1000);
});
