import { expect, test } from 'vitest';
import { unitVectorOf } from '../../sky/direction';
import { createProjector } from '../overlay/projector';
import {
  adjustCorrection,
  applyCorrection,
  convertDragToOffset,
  offsetDirection,
} from './aimOffset';
import { createAttitude } from './attitude';
import { getRotationDistanceDeg } from './quaternion';

const VIEWPORT = { width: 400, height: 600, focalPx: 500 };

test.each([
  { elevationDeg: 0, rollDeg: 0 },
  { elevationDeg: 40, rollDeg: 0 },
  { elevationDeg: 10, rollDeg: -90 },
])('the overlay follows a drag at elevation $elevationDeg and roll $rollDeg', (angles) => {
  const pose = { azimuthDeg: 358, ...angles };
  const correction = convertDragToOffset({ x: 20, y: -10 }, pose, VIEWPORT.focalPx);
  const projector = createProjector(applyCorrection(createAttitude(pose), correction), VIEWPORT);
  expect(projector.projectVector(unitVectorOf(pose))).toEqual({
    x: expect.closeTo(220, 0),
    y: expect.closeTo(290, 0),
  });
});

test('an elevation correction causes no jump across the zenith', () => {
  const correction = { azimuthDeg: 0, elevationDeg: 3 };
  const before = createAttitude({ azimuthDeg: 0, elevationDeg: 89.9, rollDeg: 0 });
  const after = createAttitude({ azimuthDeg: 180, elevationDeg: 89.9, rollDeg: 180 });
  expect(
    getRotationDistanceDeg(applyCorrection(before, correction), applyCorrection(after, correction)),
  ).toBeLessThan(0.25);
});

test('an azimuth correction wraps at 180°', () => {
  const correction = adjustCorrection(
    { azimuthDeg: 175, elevationDeg: 0 },
    { azimuthDeg: 10, elevationDeg: 0 },
  );
  expect(correction.azimuthDeg).toBe(-175);
});

test('looking around stops at the zenith', () => {
  const direction = offsetDirection(
    { azimuthDeg: 0, elevationDeg: 85 },
    { azimuthDeg: 0, elevationDeg: 10 },
  );
  expect(direction.elevationDeg).toBe(90);
});
