import { expect, test } from 'vitest';
import { createSite } from '../../test/syntheticTerrain';
import { traceLineOfSight } from './sightLine';

const site = createSite({ lat: 46.5, lon: 9.8 });
const terrain = site.createTerrain((_, northM) => (northM > 2000 && northM < 2500 ? 200 : 0));
const eye = { ...site.origin, altitudeM: 2 };
const createTarget = (northM, altitudeM) => ({ ...site.getPosition(0, northM), altitudeM });

test('a ridge hides a target below the line over its crest', () => {
  expect(traceLineOfSight(terrain, eye, createTarget(10_000, 950)).isClear).toBe(false);
});

test('a target above the line over the crest is in sight', () => {
  expect(traceLineOfSight(terrain, eye, createTarget(10_000, 1020)).isClear).toBe(true);
});

test('a target beyond the terrain has no answer', () => {
  expect(traceLineOfSight(terrain, eye, createTarget(600_000, 4000))).toBeNull();
});
