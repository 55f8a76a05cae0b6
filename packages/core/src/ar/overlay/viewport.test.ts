import { expect, test } from 'vitest';
import { unitVectorOf } from '../../sky/direction';
import { createAttitude } from '../orientation/attitude';
import { createProjector } from './projector';
import { createViewport } from './viewport';

/** A 26 mm camera sees 53° across; this aspect ratio crops it to 40°. */
const SIZE = { width: 390, height: 713 };
const createLens = (focalMm) => ({ focalMm, sensor: 'fullFrame', orientation: 'landscape' });

function projectAzimuth(viewport, azimuthDeg) {
  const attitude = createAttitude({ azimuthDeg: 0, elevationDeg: 0, rollDeg: 0 });
  return createProjector(attitude, viewport).projectVector(
    unitVectorOf({ azimuthDeg, elevationDeg: 0 }),
  ).x;
}

test('the crop of the preview narrows the field of view to 40°', () => {
  expect(projectAzimuth(createViewport(SIZE, 26, null), 20)).toBeCloseTo(SIZE.width, 0);
});

test('a target 10° off centre in a 40° preview is 48% of the way to the edge', () => {
  const x = projectAzimuth(createViewport(SIZE, 26, null), 10);
  expect(x / (SIZE.width / 2) - 1).toBeCloseTo(0.48);
});

test('the frame of an 85 mm lens spans 23.9°', () => {
  const viewport = createViewport(SIZE, 26, createLens(85));
  expect(viewport.lensFrame.x).toBeCloseTo(projectAzimuth(viewport, -23.9 / 2), 0);
});

test('a long lens leaves the preview at full size', () => {
  expect(createViewport(SIZE, 26, createLens(600)).preview.height).toBeCloseTo(SIZE.height);
});

test('a wide lens shrinks the preview until its frame fits', () => {
  const { preview, lensFrame } = createViewport(SIZE, 26, createLens(14));
  expect(lensFrame.width).toBeLessThan(SIZE.width);
  expect(preview.width / lensFrame.width).toBeCloseTo(0.39);
});
