import { expect, test } from 'vitest';
import { createSite } from '../../test/syntheticTerrain';
import { gridPointOf } from '../terrain/grid';
import { runToEnd } from '../work/steps';
import { rasterizeWater, selectBuildings } from './features';

const site = createSite({ lat: 46.5, lon: 9.8 });

test('a building around the photographer is left out', () => {
  const around = { outline: site.createRectangle(-5, -5, 5, 5), heightM: 9 };
  const beside = { outline: site.createRectangle(20, -5, 30, 5), heightM: 9 };
  expect(runToEnd(selectBuildings(site.origin, [around, beside]))).toEqual([beside]);
});

test.each([
  ['the shore', 0, 0],
  ['the lake', 400, 255],
  ['an island', 1000, 0],
])('%s, %d m east, has the water value %d', (_, eastM, expectedValue) => {
  const rings = [
    site.createRectangle(200, -800, 1800, 800),
    site.createRectangle(800, -200, 1200, 200),
  ];
  const { frame, values } = runToEnd(rasterizeWater(site.origin, [{ polygons: [rings] }]));
  const { column, row } = gridPointOf(frame, site.getPosition(eastM, 0));
  expect(values[Math.round(row) * frame.columns + Math.round(column)]).toBe(expectedValue);
});
