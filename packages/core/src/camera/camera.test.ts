import { expect, test } from 'vitest';
import { chooseAim, chooseFocalMm } from './composition';
import { fieldOfView } from './lens';
import { createProjection } from './projection';

const CAMERA = { focalMm: 600, sensor: 'fullFrame', orientation: 'landscape' };
const NORTH = { azimuthDeg: 0, elevationDeg: 0 };

test('600 mm on full frame covers 3.44° × 2.29°', () => {
  expect(fieldOfView(CAMERA)).toEqual({
    widthDeg: expect.closeTo(3.44),
    heightDeg: expect.closeTo(2.29),
  });
});

test('portrait orientation swaps width and height', () => {
  expect(fieldOfView({ ...CAMERA, orientation: 'portrait' }).widthDeg).toBeCloseTo(2.29);
});

test('projects half the field of view onto the left edge, across north', () => {
  const edge = { azimuthDeg: 360 - fieldOfView(CAMERA).widthDeg / 2, elevationDeg: 0 };
  const point = createProjection(CAMERA, NORTH, 360).project(edge);
  expect(point).toEqual({ x: expect.closeTo(0), y: expect.closeTo(120) });
});

test('does not project a direction behind the camera', () => {
  const south = { azimuthDeg: 180, elevationDeg: 0 };
  expect(createProjection(CAMERA, NORTH, 360).project(south)).toBeNull();
});

test.each([
  [0.3, 600],
  [5, 135],
  [80, 14],
])('a disc %d° above the landmark gets %d mm', (elevationDeg, expectedMm) => {
  expect(chooseFocalMm(CAMERA, { azimuthDeg: 0, elevationDeg }, NORTH)).toBe(expectedMm);
});

test('keeps the disc in the frame when the landmark does not fit', () => {
  const disc = { azimuthDeg: 350, elevationDeg: 12 };
  const { x, y } = createProjection(CAMERA, chooseAim(CAMERA, disc, NORTH), 360).project(disc);
  expect(x).toBeGreaterThan(60);
  expect(y).toBeGreaterThan(40);
});
