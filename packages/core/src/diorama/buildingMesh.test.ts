import { expect, test } from 'vitest';
import { ground, site } from '../../test/dioramaScene';
import { runToEnd } from '../work/steps';
import { buildBuildingMesh } from './buildingMesh';

const HOUSE = { outline: site.createRectangle(20, -5, 30, 5), heightM: 9, heightIsGuess: true };

test('a rectangular house has four walls and a roof, of two triangles each', () => {
  expect(runToEnd(buildBuildingMesh(ground, [HOUSE])).indices).toHaveLength(3 * 10);
});

test('a roof vertex carries the height and the flag for a guess', () => {
  expect([...runToEnd(buildBuildingMesh(ground, [HOUSE])).heights.slice(3, 6)]).toEqual([9, 9, 1]);
});

test('a building without an outline is skipped', () => {
  expect(runToEnd(buildBuildingMesh(ground, [{ ...HOUSE, outline: [] }])).indices).toHaveLength(0);
});
