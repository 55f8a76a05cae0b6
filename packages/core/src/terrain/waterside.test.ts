import { expect, test } from 'vitest';
import { createSite } from '../../test/syntheticTerrain';
import { surveyWaterside } from './waterside';

const ATLANTIC_SITE = createSite({ lat: 39.6, lon: -9.08 });

function surveyLake(...ringBoundsM) {
  const rings = ringBoundsM.map((boundsM) => ATLANTIC_SITE.createRectangle(...boundsM));
  const lake = { id: 'way/1', kind: 'lake', name: 'Lagoa', areaKm2: 1, polygons: [rings] };
  return surveyWaterside(ATLANTIC_SITE.origin, [{ water: [lake], coastlines: [] }]).water;
}

/** The land lies left of a coastline, so a line that runs south has the sea to its west. */
function surveyWestCoast(site, distanceM) {
  const coastline = site.createLine([-distanceM, 3000], [-distanceM, -3000]);
  return surveyWaterside(site.origin, [{ water: [], coastlines: [coastline] }]);
}

test('a lake is measured to its nearest shore', () => {
  expect(surveyLake([300, -500, 1300, 500])).toMatchObject({
    name: 'Lagoa',
    distanceM: expect.closeTo(300, -1),
    azimuthDeg: 90,
  });
});

test('a lake beyond 1 km does not count', () => {
  expect(surveyLake([1100, -500, 2000, 500])).toBeNull();
});

test('a spot on the water faces away from the nearest shore', () => {
  expect(surveyLake([-500, -20, 500, 900])).toMatchObject({ distanceM: 0, azimuthDeg: 0 });
});

test('a spot on an island is measured to the island’s shore', () => {
  expect(surveyLake([-900, -900, 900, 900], [-200, -50, 200, 200]).distanceM).toBe(50);
});

test('a coast faces the sea', () => {
  expect(surveyWestCoast(ATLANTIC_SITE, 400).coast).toMatchObject({
    seawardDeg: 270,
    isEnclosedSea: false,
  });
});

test('the sea at 1.5 km is a coast but not nearby water', () => {
  expect(surveyWestCoast(ATLANTIC_SITE, 1500)).toMatchObject({
    water: null,
    coast: { seawardDeg: 270 },
  });
});

test('a Mediterranean coast is on an enclosed sea', () => {
  expect(surveyWestCoast(createSite({ lat: 41.9, lon: 8.6 }), 400).coast.isEnclosedSea).toBe(true);
});
