import { isInBounds } from '@fellglow/core/search/proximity';
import { expect, it } from 'vitest';
import { getCameraForTarget, getViewport } from './camera';

const layout = { width: 390, height: 784, top: 60, bottom: 360 };

function getTargetViewport(target) {
  return getViewport(getCameraForTarget(target, layout, { zoom: 10, bearingDeg: 0 }), layout);
}

it.each([0, 90, 215])('centres the target inside the padding at a bearing of %d°', (bearingDeg) => {
  const { centre } = getTargetViewport({ centre: { lat: 47.1, lon: 11.2 }, bearingDeg });
  expect(centre).toEqual({ lat: expect.closeTo(47.1, 5), lon: expect.closeTo(11.2, 5) });
});

it('moves the camera west of the target when east is up and the bottom is covered', () => {
  const target = { centre: { lat: 0, lon: 0 }, zoom: 10, bearingDeg: 90 };
  const expectedLon = (-150 * 360) / (512 * 2 ** 10);
  expect(getCameraForTarget(target, layout, target).centre.lon).toBeCloseTo(expectedLon, 5);
});

it('fits points on both sides of the date line the short way round', () => {
  const points = [
    { lat: -16.8, lon: 179.9 },
    { lat: -16.9, lon: -179.9 },
  ];
  const { bounds } = getTargetViewport({ points });
  const visibility = [...points, { lat: -16.85, lon: 170 }].map((point) =>
    isInBounds(point, bounds),
  );
  expect(visibility).toEqual([true, true, false]);
});

it('limits the zoom when fitting a single point', () => {
  expect(getTargetViewport({ points: [{ lat: 47, lon: 11 }] }).zoom).toBe(16);
});

it('reports the Web Mercator ground resolution', () => {
  expect(getTargetViewport({ centre: { lat: 60, lon: 0 }, zoom: 10 }).metresPerPoint).toBeCloseTo(
    38.22,
    2,
  );
});
