import { expect, test } from 'vitest';
import {
  createCone,
  createSite,
  createTerrainFromTiles,
  sampleTile,
} from '../../test/syntheticTerrain';
import { sightElevationDeg } from '../alignment/sight';
import { destination, roughDistanceM } from '../geo/geodesy';
import { runToEnd } from '../work/steps';
import { ringBlocks } from './blocks';
import { profileAt } from './profile';
import { eyeAt, traceHorizon } from './skyline';

const site = createSite({ lat: 46.5, lon: 9.8 });

function traceHorizonDeg(terrain, position) {
  return runToEnd(traceHorizon(terrain, eyeAt(terrain, position))).horizonDeg;
}

test('a range 90 km away is lowered by curvature and raised by refraction', () => {
  const terrain = site.createTerrain((_, northM) => (northM > 90_000 ? 3000 : 0));
  const errorDeg = traceHorizonDeg(terrain, site.origin)[0] - sightElevationDeg(90_000, 1.7, 3000);
  expect(Math.abs(errorDeg)).toBeLessThan(0.025);
});

test.each([
  ['in the Arctic', { lat: 69, lon: 19 }],
  ['in the southern hemisphere', { lat: -50, lon: -73 }],
  ['across the date line', { lat: -16.8, lon: 179.95 }],
])('a peak 60 km away appears at its true bearing %s', (_, position) => {
  const summit = destination(position, 70, 60_000);
  const getHeightM = (lat, lon) => Math.max(0, 3000 - roughDistanceM(summit, { lat, lon }) / 2);
  const terrain = createTerrainFromTiles(ringBlocks(position), (id) => sampleTile(id, getHeightM));
  const horizonDeg = traceHorizonDeg(terrain, position);
  expect(profileAt(horizonDeg, 70)).toBeGreaterThan(2.3);
  expect(profileAt(horizonDeg, 68)).toBeCloseTo(profileAt(horizonDeg, 72), 1);
});

test('the sea horizon dips for a viewer at a stated height', () => {
  const horizonDeg = traceHorizonDeg(
    site.createTerrain(() => 0),
    { ...site.origin, elevationM: 2000 },
  );
  expect(profileAt(horizonDeg, 123)).toBeCloseTo(-1.34, 2);
});

test('a stated height below the terrain is raised to the ground', () => {
  const eye = eyeAt(
    site.createTerrain(() => 500),
    { ...site.origin, elevationM: 450 },
  );
  expect(eye.altitudeM).toBeCloseTo(501.7);
});

test('the skyline beside a high peak does not depend on the spacing of the rays', () => {
  const terrain = site.createTerrain(createCone({ eastM: 5000, baseM: 800, radiusM: 300 }));
  const eye = eyeAt(terrain, site.origin);
  const denseDeg = runToEnd(traceHorizon(terrain, eye, { rayCount: 720 })).horizonDeg;
  const sparseDeg = runToEnd(traceHorizon(terrain, eye, { rayCount: 72 })).horizonDeg;
  sparseDeg.forEach((expectedDeg, index) => {
    expect(denseDeg[10 * index]).toBeCloseTo(expectedDeg, 5);
  });
});

test('the horizon dips over water that lies below sea level', () => {
  // The eye is 30 m above the Caspian Sea, whose surface is at -28 m.
  const horizonDeg = traceHorizonDeg(
    site.createTerrain(() => -28),
    { ...site.origin, elevationM: 0.3 },
  );
  expect(profileAt(horizonDeg, 123)).toBeCloseTo(-0.164, 2);
});
