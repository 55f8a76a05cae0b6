import { expect, test } from 'vitest';
import { containsPoint } from '../ar/overlay/screen';
import { COMPASS_RADIUS, createOrbit, createOrbitCamera, getCut, PLINTH_DEPTH } from './orbit';
import { projectPoint } from './sceneCamera';

const SUBJECT_COURSE = { azimuthDeg: 120, distanceM: 24_000 };

test('the initial model is centred between the photographer and the subject', () => {
  const { diameterM } = createOrbit(120, SUBJECT_COURSE);
  expect(getCut(diameterM, SUBJECT_COURSE)).toEqual({
    azimuthDeg: 120,
    distanceM: 12_000,
    radiusM: 20_000,
  });
});

test('a model too small for the subject still contains the photographer', () => {
  const { distanceM, radiusM } = getCut(1000, SUBJECT_COURSE);
  expect(distanceM).toBeLessThan(radiusM);
});

test('a subject at the photographer’s own position gives the smallest model', () => {
  expect(createOrbit(0, { azimuthDeg: 0, distanceM: 0 }).diameterM).toBe(400);
});

test.each([10, 29, 85])('the compass ring fits a small viewport at a pitch of %d°', (pitchDeg) => {
  const viewport = { x: 0, y: 60, width: 360, height: 270 };
  const cut = getCut(2000, null);
  const camera = createOrbitCamera({ azimuthDeg: 0, pitchDeg }, cut, viewport);
  const radiusM = COMPASS_RADIUS * cut.radiusM;
  const points = [
    [1, 0],
    [-1, 0],
    [0, 1],
    [0, -1],
  ].map(([east, north]) =>
    projectPoint(camera, {
      east: east * radiusM,
      north: north * radiusM,
      up: -PLINTH_DEPTH * cut.radiusM,
    }),
  );
  expect(points.filter((point) => !containsPoint(viewport, point))).toEqual([]);
});
