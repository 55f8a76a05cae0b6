import { expect, test } from 'vitest';
import { tilesOfBlock } from '../blocks';
import { boundsOf } from '../grid';
import { getShadowBlocks, getShadowBuildingTiles, getShadowFrame, isSameFrame } from './view';

const createBounds = (widthDeg, west = 10) => ({
  west,
  east: west + widthDeg,
  south: 46,
  north: 46 + 1.5 * widthDeg,
});

test('a frame has about 512 × 512 cells whatever the shape of the view', () => {
  const { columns, rows } = getShadowFrame(createBounds(0.2));
  expect((columns * rows) / 512 ** 2).toBeCloseTo(1, 2);
});

test('a frame continues across the date line', () => {
  const { west, east } = boundsOf(
    getShadowFrame({ west: 179.9, east: -179.9, south: -17, north: -16.8 }),
  );
  expect(west).toBeCloseTo(179.89, 1);
  expect(east).toBeCloseTo(180.11, 1);
});

test('a view of a whole country has no frame', () => {
  expect(getShadowFrame(createBounds(5))).toBeNull();
});

test('a view of zero size has no frame', () => {
  expect(getShadowFrame(createBounds(0))).toBeNull();
});

test('a pan changes the frame, and rounding noise does not', () => {
  const frame = getShadowFrame(createBounds(0.2));
  expect(isSameFrame(frame, getShadowFrame(createBounds(0.2, 10.01)))).toBe(false);
  expect(isSameFrame(frame, getShadowFrame(createBounds(0.2, 10.000001)))).toBe(true);
});

test.each([0.002, 0.05, 0.13, 0.2, 0.7, 1.2])(
  'a view %d° wide needs at most 40 tiles',
  (widthDeg) => {
    const blocks = getShadowBlocks(getShadowFrame(createBounds(widthDeg)));
    expect(blocks.flatMap(tilesOfBlock).length).toBeLessThanOrEqual(40);
  },
);

test('buildings are loaded for close views only', () => {
  expect(getShadowBuildingTiles(getShadowFrame(createBounds(0.01)))).not.toEqual([]);
  expect(getShadowBuildingTiles(getShadowFrame(createBounds(0.1)))).toEqual([]);
});
