import { expect, test } from 'vitest';
import { createSite, createTerrainFromTiles, sampleTile } from '../../test/syntheticTerrain';
import { destination } from '../geo/geodesy';
import { runToEnd } from '../work/steps';
import { finestZoomAt, ringBlocks, tilesOfBlock } from './blocks';
import { eyeAt, traceHorizon } from './skyline';
import { heightAt } from './terrain';

const site = createSite({ lat: 46.5, lon: 9.8 });

test('a small void is filled from the ground around it', () => {
  const terrain = site.createTerrain((eastM, northM) =>
    Math.hypot(eastM - 1000, northM) < 300 ? NaN : 1000 + eastM / 10,
  );
  expect(heightAt(terrain, site.getPosition(1000, 0))).toBeCloseTo(1100, -1);
});

test('a wide void stays unknown', () => {
  const terrain = site.createTerrain((_, northM) => (northM > 2000 ? NaN : 1000));
  expect(heightAt(terrain, site.getPosition(0, 5000))).toBeNull();
});

test('a void makes neither a pit nor a spike in the skyline', () => {
  const terrain = site.createTerrain((_, northM) => (northM > 2000 ? NaN : 1000));
  const { horizonDeg } = runToEnd(traceHorizon(terrain, eyeAt(terrain, site.origin)));
  expect(Math.max(...horizonDeg.map(Math.abs))).toBeLessThan(0.1);
});

test('coarser tiles replace missing fine ones', () => {
  const terrain = createTerrainFromTiles(ringBlocks(site.origin), (id) =>
    id.z === finestZoomAt(site.origin) ? undefined : sampleTile(id, () => 700),
  );
  expect(heightAt(terrain, site.origin)).toBe(700);
});

test.each([0, 37.6, -50, 68.2, 78])(
  '24 tiles reach 95 km in every direction at latitude %d°',
  (lat) => {
    const centre = { lat, lon: 179.9 };
    const blocks = ringBlocks(centre);
    const terrain = createTerrainFromTiles(blocks, (id) => sampleTile(id, () => 5));
    expect(blocks.flatMap(tilesOfBlock)).toHaveLength(24);
    for (const azimuthDeg of [0, 90, 180, 270]) {
      expect(heightAt(terrain, destination(centre, azimuthDeg, 95_000))).toBe(5);
    }
  },
);

test('the poles have no tiles', () => {
  expect(ringBlocks({ lat: 90, lon: 0 })).toEqual([]);
});
