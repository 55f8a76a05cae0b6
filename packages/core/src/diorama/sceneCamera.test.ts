import { expect, test } from 'vitest';
import { createProjection } from '../camera/projection';
import { unitVectorOf } from '../sky/direction';
import { createLensCamera, getLensFrame, projectPoint } from './sceneCamera';

const VIEWPORT = { x: 0, y: 60, width: 390, height: 480 };
const AIM = { azimuthDeg: 359, elevationDeg: 12 };

test.each([
  { focalMm: 14, sensor: 'fullFrame', orientation: 'landscape' },
  { focalMm: 600, sensor: 'apsC', orientation: 'portrait' },
])('the lens view at $focalMm mm matches the Alignment Finder’s frame', (camera) => {
  const frame = getLensFrame(camera, VIEWPORT);
  const direction = { azimuthDeg: 0.4, elevationDeg: 11.3 };
  const expected = createProjection(camera, AIM, frame.width).project(direction);
  const actual = projectPoint(createLensCamera(camera, AIM, frame), unitVectorOf(direction));
  expect(actual.x - frame.x).toBeCloseTo(expected.x, 6);
  expect(actual.y - frame.y).toBeCloseTo(expected.y, 6);
});

test('a portrait frame is limited by the height of the viewport', () => {
  const frame = getLensFrame({ sensor: 'fullFrame', orientation: 'portrait' }, VIEWPORT);
  expect(frame.height).toBeCloseTo(448);
  expect(frame.width / frame.height).toBeCloseTo(2 / 3);
});

test('a point behind the camera has no screen position', () => {
  const camera = createLensCamera({ focalMm: 14, sensor: 'fullFrame' }, AIM, VIEWPORT);
  expect(projectPoint(camera, { east: 0, north: -100, up: 0 })).toBeNull();
});
