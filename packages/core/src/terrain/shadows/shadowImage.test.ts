import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createCone, createSite } from '../../../test/syntheticTerrain';
import { runToEnd } from '../../work/steps';
import { frameAround, gridPointOf } from '../grid';
import { buildShadowScene } from './scene';
import { renderShadowImage } from './shadowImage';

const SHADE = [0, 0, 200, 210];
const SUNLIT = [150, 100, 0, 160];
const COLOURS = {
  shade: [SHADE, SHADE, SHADE],
  sunlit: [[50, 100, 0, 160], SUNLIT, [250, 100, 0, 160]],
};

const site = createSite({ lat: -44, lon: 170 });
const getConeHeightM = createCone({ heightM: 1000, radiusM: 1500 });
const terrain = site.createTerrain((eastM, northM) =>
  northM > 4000 ? NaN : getConeHeightM(eastM, northM),
);
const frame = { ...frameAround(site.origin, 10_000, 200), rows: 150 };
const scene = runToEnd(buildShadowScene(terrain, frame));
const png = runToEnd(
  renderShadowImage(scene, { azimuthDeg: 90, elevationDeg: 14, diameterDeg: 0.5 }, COLOURS),
);
const pixels = await sharp(png).raw().toBuffer();

function readPixel(eastM, northM) {
  const { column, row } = gridPointOf(frame, site.getPosition(eastM, northM));
  const offset = 4 * (Math.round(row) * frame.columns + Math.round(column));
  return [...pixels.subarray(offset, offset + 4)];
}

test('level sunlit ground takes the middle sunlit colour', () => {
  expect(readPixel(3000, 0)).toEqual(SUNLIT);
});

test('ground in a cast shadow takes the shade colour', () => {
  expect(readPixel(-2500, 0)).toEqual(SHADE);
});

test('a slope that faces the sun is brighter than level ground', () => {
  expect(readPixel(700, 0)[0]).toBeGreaterThan(200);
});

test('unknown ground is transparent', () => {
  expect(readPixel(0, 4700)[3]).toBe(0);
});
