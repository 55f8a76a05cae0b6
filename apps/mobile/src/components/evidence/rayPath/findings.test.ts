import { expect, test } from 'vitest';
import { findMainObstacle, findObstacleKm, isTargetLayerEmpty } from './findings';

const CLEAR_RAY = { timeMs: 0, transmission: 1, groundedAtKm: null, thickest: null };
const GROUNDED_RAY = { ...CLEAR_RAY, transmission: 0, groundedAtKm: 125 };
const CLOUDED_RAY = {
  ...CLEAR_RAY,
  transmission: 0.05,
  thickest: { distanceKm: 25, layer: 'low', coverPct: 90 },
};

test('a clear path has no obstacle', () => {
  expect(findMainObstacle({ rays: [CLEAR_RAY] })).toBeNull();
});

test('cloud is named before terrain, with only the rays that it stops', () => {
  expect(findMainObstacle({ rays: [CLEAR_RAY, CLOUDED_RAY, GROUNDED_RAY] })).toEqual({
    kind: 'low',
    coverPct: 90,
    distanceKm: 25,
    stoppedRayCount: 1,
  });
});

test('cloud is no obstacle to a ray whose elevation the sun never reaches', () => {
  expect(findMainObstacle({ rays: [{ ...CLOUDED_RAY, timeMs: null }] })).toBeNull();
});

test('a ray stops at the sunward edge of its cloud bank', () => {
  const columns = [0, 90, 85, 10].map((low, index) => ({
    distanceKm: 25 * index,
    terrainKm: 0,
    lowTopKm: 3,
    coverPct: { low },
  }));
  expect(findObstacleKm({ ...CLOUDED_RAY, heightsKm: [2, 2, 2, 2] }, columns)).toBe(50);
});

test('cirrus far toward the sun is no target overhead', () => {
  const columns = [
    { distanceKm: 0, coverPct: { high: 3 } },
    { distanceKm: 300, coverPct: { high: 80 } },
  ];
  expect(isTargetLayerEmpty({ canvas: { kind: 'high' }, columns })).toBe(true);
});
