import { expect, test } from 'vitest';
import { dragLens, dragOrbit, zoomView } from './view';

const VIEW = {
  mode: 'lens',
  orbit: { azimuthDeg: 350, pitchDeg: 30, diameterM: 10_000 },
  camera: { focalMm: 500, sensor: 'fullFrame', orientation: 'landscape' },
  aim: 'sun',
  body: 'sun',
};

test('orbiting wraps across north', () => {
  expect(dragOrbit(VIEW, { x: 50, y: 0 }).orbit.azimuthDeg).toBe(10);
});

test('orbiting stops above the ground', () => {
  expect(dragOrbit(VIEW, { x: 0, y: -1000 }).orbit.pitchDeg).toBe(10);
});

test('dragging a lens that follows the sun starts from the sun', () => {
  const { aim } = dragLens(VIEW, { x: 0, y: 100 }, { azimuthDeg: 120, elevationDeg: 5 }, 5730);
  expect(aim).toEqual({ azimuthDeg: 120, elevationDeg: expect.closeTo(6, 3) });
});

test.each([
  [2, 600],
  [0.01, 14],
])('zooming the lens by %d stops at %d mm', (factor, expectedMm) => {
  expect(zoomView(VIEW, factor).camera.focalMm).toBe(expectedMm);
});

test('zooming the model leaves the lens alone', () => {
  const { orbit, camera } = zoomView({ ...VIEW, mode: 'orbit' }, 2);
  expect([orbit.diameterM, camera.focalMm]).toEqual([5000, 500]);
});
