import { describe, expect, test } from 'vitest';
import { createCone, createSite } from '../../../test/syntheticTerrain';
import { localDateOf, localDaySpan } from '../../time/zoned';
import { runToEnd } from '../../work/steps';
import { profileAt } from '../profile';
import { traceBodyPath } from './bodyPath';
import { buildPanorama, createLevelPanorama, traceTerrainView } from './panorama';

const site = createSite({ lat: 46.5, lon: 9.8 });
const getNearConeM = createCone({ eastM: 3000, heightM: 800, radiusM: 2000 });
const getFarConeM = createCone({ eastM: 12_000, heightM: 1500, radiusM: 3000 });
const terrain = site.createTerrain((eastM, northM) =>
  Math.max(getNearConeM(eastM, northM), getFarConeM(eastM, northM)),
);
const view = runToEnd(traceTerrainView(terrain, site.origin));
const createPanorama = (features) => runToEnd(buildPanorama(view, { buildings: [], ...features }));
const createBuilding = (heightM, ...boundsM) => ({
  outline: site.createRectangle(...boundsM),
  heightM,
  heightIsGuess: false,
});

describe('buildings', () => {
  test('a wall across north raises the skyline on both sides of 0°', () => {
    const { horizonDeg } = createPanorama({ buildings: [createBuilding(21.7, -10, 20, 10, 30)] });
    expect(profileAt(horizonDeg, 0)).toBeCloseTo(45, 1);
    expect(profileAt(horizonDeg, 340)).toBeCloseTo(43.2, 1);
    expect(profileAt(horizonDeg, 20)).toBeCloseTo(43.2, 1);
    expect(profileAt(horizonDeg, 30)).toBeLessThan(0);
  });

  test('a guessed height stays marked', () => {
    const buildings = [{ ...createBuilding(8, -40, -10, -30, 10), heightIsGuess: true }];
    expect(createPanorama({ buildings }).rooflines).toMatchObject([{ heightIsGuess: true }]);
  });

  test('the building that contains the spot is omitted', () => {
    expect(createPanorama({ buildings: [createBuilding(30, -5, -5, 5, 5)] }).rooflines).toEqual([]);
  });

  test('a tower behind a hill is omitted', () => {
    const buildings = [createBuilding(150, 6000, -50, 6100, 50)];
    expect(createPanorama({ buildings }).rooflines).toEqual([]);
  });

  test('an empty outline is ignored', () => {
    expect(createPanorama({ buildings: [{ outline: [], heightM: 9 }] }).rooflines).toEqual([]);
  });
});

describe('peaks', () => {
  const peaks = [
    { id: 'near', name: 'Near', elevationM: 812, ...site.getPosition(3000, 0) },
    { id: 'far', name: 'Far', elevationM: 1500, ...site.getPosition(12_000, 0) },
  ];

  test('a peak behind a nearer one is not listed', () => {
    expect(createPanorama({ peaks }).peaks).toMatchObject([
      { name: 'Near', elevationM: 812, isOnSkyline: true },
    ]);
  });

  test('a peak behind a building is not listed', () => {
    expect(
      createPanorama({ peaks, buildings: [createBuilding(30, 20, -10, 30, 10)] }).peaks,
    ).toEqual([]);
  });
});

test('the subject appears at the height of its top', () => {
  const { subject } = createPanorama({ subject: { ...site.getPosition(0, -100), heightM: 101.7 } });
  expect(subject.azimuthDeg).toBeCloseTo(180);
  expect(subject.elevationDeg).toBeCloseTo(45, 1);
});

test('hour marks follow the clock in a zone with a 45-minute offset', () => {
  const zone = 'Asia/Kathmandu';
  const panorama = createLevelPanorama({ lat: 27.7, lon: 85.3 });
  const { hourMarks } = traceBodyPath('sun', panorama, localDaySpan('2027-03-20', zone), zone);
  expect(hourMarks).toHaveLength(12);
  expect(hourMarks[0].timeMs).toBe(Date.parse('2027-03-20T07:00+05:45'));
});

test('a moon that clears a ridge after midnight is paired with the previous day’s moonrise', () => {
  const zone = 'Europe/Berlin';
  const panorama = { ...createLevelPanorama({ lat: 48.14, lon: 11.58 }), horizonDeg: [10] };
  const day = localDaySpan('2027-01-28', zone);
  const { skyline, almanac } = traceBodyPath('moon', panorama, day, zone);
  expect(localDateOf(skyline.clearsMs, zone)).toBe('2027-01-28');
  expect(localDateOf(almanac.riseMs, zone)).toBe('2027-01-27');
});
