import sharp from 'sharp';
import { expect, test } from 'vitest';
import { encodePng } from './png';

const decodePng = async (png) => new Uint8Array(await sharp(png).raw().toBuffer());

test.each([
  ['RGB', 3],
  ['RGBA', 4],
])('%s pixels survive a round trip across several deflate blocks', async (_, channelCount) => {
  const pixels = new Uint8Array(200 * 150 * channelCount).map((_, index) => index * 7);
  expect(await decodePng(encodePng({ width: 200, height: 150, pixels }))).toEqual(pixels);
});

test('a palette keeps its transparency', async () => {
  const palette = Uint8Array.of(1, 2, 3, 40, 5, 6, 7, 255);
  const png = encodePng({ width: 2, height: 1, pixels: Uint8Array.of(1, 0), palette });
  expect([...(await decodePng(png))]).toEqual([5, 6, 7, 255, 1, 2, 3, 40]);
});
