import { describe, expect, test } from 'vitest';
import { createCone, createSite } from '../../../test/syntheticTerrain';
import { RAD_PER_DEG } from '../../math/angles';
import { runToEnd } from '../../work/steps';
import { cellWidthM, frameAround, gridPointOf } from '../grid';
import { castShadows, SUNLIT_LEVEL } from './castShadows';
import { buildShadowScene } from './scene';

const site = createSite({ lat: 46.5, lon: 9.8 });

function buildScene(terrain, widthM, buildings) {
  return runToEnd(buildShadowScene(terrain, frameAround(site.origin, widthM, 400), buildings));
}

function castPointSun(scene, azimuthDeg, elevationDeg) {
  return runToEnd(castShadows(scene, { azimuthDeg, elevationDeg, diameterDeg: 0 }));
}

function isSunlit(scene, levels, eastM, northM) {
  const { column, row } = gridPointOf(scene.surface, site.getPosition(eastM, northM));
  return levels[Math.round(row) * scene.surface.columns + Math.round(column)] === SUNLIT_LEVEL;
}

/** The number of cells that differ from `isShaded`, as a share of its shadow's cells. */
function measureMismatch({ surface }, levels, isShaded) {
  const cellM = cellWidthM(surface);
  const centre = (surface.columns - 1) / 2;
  const expected = Array.from(levels, (_, index) =>
    isShaded(
      ((index % surface.columns) - centre) * cellM,
      (centre - Math.floor(index / surface.columns)) * cellM,
    ),
  );
  const mismatches = expected.filter(
    (shaded, index) => shaded === (levels[index] === SUNLIT_LEVEL),
  );
  return mismatches.length / expected.filter(Boolean).length;
}

describe('a cone', () => {
  const heightM = 1000;
  const radiusM = 1500;
  const scene = buildScene(site.createTerrain(createCone({ heightM, radiusM })), 10_000);

  test.each([0, 20, 45, 90, 113, 160, 180, 200, 250, 270, 290, 340])(
    'casts the triangle between its tangents with the sun at azimuth %d°',
    (azimuthDeg) => {
      const tipM = heightM / Math.tan(14 * RAD_PER_DEG);
      const tangentAngle = Math.asin(radiusM / tipM);
      const sin = Math.sin(azimuthDeg * RAD_PER_DEG);
      const cos = Math.cos(azimuthDeg * RAD_PER_DEG);
      const isShaded = (eastM, northM) => {
        const behindM = -(eastM * sin + northM * cos);
        const asideM = Math.abs(eastM * cos - northM * sin);
        const isBehindTerminator = asideM < behindM / Math.tan(tangentAngle);
        return isBehindTerminator && asideM < (tipM - behindM) * Math.tan(tangentAngle);
      };
      const levels = castPointSun(scene, azimuthDeg, 14);
      expect(measureMismatch(scene, levels, isShaded)).toBeLessThan(0.06);
    },
  );

  test('casts no shadow when the sun is steeper than its flanks', () => {
    expect(new Set(castPointSun(scene, 135, 40))).toEqual(new Set([SUNLIT_LEVEL]));
  });

  test('is wholly sunlit with the sun at the zenith', () => {
    const sun = { azimuthDeg: 0, elevationDeg: 90, diameterDeg: 0.53 };
    expect(new Set(runToEnd(castShadows(scene, sun)))).toEqual(new Set([SUNLIT_LEVEL]));
  });

  test('catches the sun on its summit while the plain is still dark', () => {
    const levels = castPointSun(scene, 90, -0.6);
    expect(isSunlit(scene, levels, 100, 0)).toBe(true);
    expect(isSunlit(scene, levels, 3000, 0)).toBe(false);
  });

  test('is wholly shaded at night', () => {
    expect(new Set(castPointSun(scene, 0, -3))).toEqual(new Set([0]));
  });
});

describe('a wall', () => {
  const wall = { outline: site.createRectangle(-60, -2, 60, 2), heightM: 20 };
  const scene = buildScene(
    site.createTerrain(() => 300),
    200,
    [wall],
  );

  test.each([
    [180, 45],
    [180, 20],
    [150, 30],
    [235, 30],
    [10, 25],
  ])(
    'casts a parallelogram with the sun at azimuth %d°, elevation %d°',
    (azimuthDeg, elevationDeg) => {
      const lengthM = wall.heightM / Math.tan(elevationDeg * RAD_PER_DEG);
      const sin = Math.sin(azimuthDeg * RAD_PER_DEG);
      const cos = Math.cos(azimuthDeg * RAD_PER_DEG);
      const isShaded = (eastM, northM) => {
        const eastHitsM = [(-60 - eastM) / sin, (60 - eastM) / sin];
        const northHitsM = [(-2 - northM) / cos, (2 - northM) / cos];
        const entryM = Math.max(Math.min(...eastHitsM), Math.min(...northHitsM));
        const exitM = Math.min(Math.max(...eastHitsM), Math.max(...northHitsM));
        return entryM > 0 && entryM < exitM && entryM < lengthM;
      };
      const levels = castPointSun(scene, azimuthDeg, elevationDeg);
      expect(measureMismatch(scene, levels, isShaded)).toBeLessThan(0.04);
    },
  );
});

test('a peak 12 km outside the view casts its shadow in', () => {
  const terrain = site.createTerrain(createCone({ eastM: 16_000, heightM: 2000, radiusM: 4000 }));
  const scene = buildScene(terrain, 8000);
  // From the view's centre the summit appears 7.06° high.
  const levels = castPointSun(scene, 90, 7.06);
  expect(isSunlit(scene, levels, 800, 0)).toBe(false);
  expect(isSunlit(scene, levels, -300, 0)).toBe(true);
  expect(isSunlit(scene, levels, 800, 1000)).toBe(true);
});

test('whole-metre steps on a plain cast no stripes', () => {
  const scene = buildScene(
    site.createTerrain((eastM) => 1000 + eastM / 300),
    4000,
  );
  expect(new Set(castPointSun(scene, 90, 0.6))).toEqual(new Set([SUNLIT_LEVEL]));
});
