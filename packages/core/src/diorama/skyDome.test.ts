import { expect, test } from 'vitest';
import { createDomeProjector } from './skyDome';

test('a dome point lies on the ray from the photographer, exaggerated like the terrain', () => {
  const toDome = createDomeProjector({
    cut: { azimuthDeg: 200, distanceM: 3000, radiusM: 5000 },
    viewAzimuthDeg: 70,
    eye: { east: 0, north: 0, up: 400 },
    heightScale: 2,
  });
  const { east, north, up } = toDome({ azimuthDeg: 90, elevationDeg: 45 });
  expect(east).toBeGreaterThan(0);
  expect(north).toBeCloseTo(0);
  expect((up - 400) / east).toBeCloseTo(2);
});
