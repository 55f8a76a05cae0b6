import { expect, test } from 'vitest';
import { ground, photographer, site } from '../../test/dioramaScene';
import { runToEnd } from '../work/steps';
import { createGround, findHeightRange } from './ground';
import { getCut } from './orbit';
import { buildLensSurface, buildOrbitSurface } from './surface';

const buildModel = (modelGround) => runToEnd(buildOrbitSurface(modelGround, getCut(10_000, null)));

test('the model stands on its lowest ground', () => {
  expect(buildModel(ground).datumM).toBe(800);
});

test('the lens view does not exaggerate heights', () => {
  expect(runToEnd(buildLensSurface(ground)).heightScale).toBe(1);
});

test.each([46.5, 90])('without terrain, the model at latitude %d is a level plain', (lat) => {
  const [grid] = buildModel(createGround(null, { ...photographer, lat })).grids;
  expect(new Set(grid.heightsM)).toEqual(new Set([800]));
});

test('a void in the data becomes neither a pit nor a spike', () => {
  const terrain = site.createTerrain((eastM, northM) =>
    Math.hypot(eastM - 2000, northM) < 300 ? NaN : 800,
  );
  const [grid] = buildModel(createGround(terrain, photographer)).grids;
  expect(findHeightRange(grid)).toEqual({ minM: 800, maxM: 800 });
});
