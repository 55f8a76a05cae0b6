import { TERRAIN_VOID } from '@fellglow/core/api/terrain';
import { tileAt } from '@fellglow/core/geo/tiles';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { resampleTile } from './resample';
import { removeSeaFloor } from './seaLevel';
import { decodeTerrarium } from './terrarium';

function createImage(size, [r, g, b]) {
  return sharp({ create: { width: size, height: size, channels: 3, background: { r, g, b } } });
}

/** The height is 4 m per pixel column. */
const createSlope = (size) => new Int16Array(size ** 2).map((_, index) => 4 * (index % size));

describe('decodeTerrarium', () => {
  // The format's documentation gives (137, 219, 68) as 2523.266 m.
  it.each([
    ['a 256 px PNG', createImage(256, [137, 219, 68]).png()],
    ['a 512 px WebP', createImage(512, [137, 219, 68]).webp({ lossless: true })],
  ])('decodes %s', async (_name, image) => {
    expect(new Set(await decodeTerrarium(await image.toBuffer()))).toEqual(new Set([2523]));
  });

  it('decodes black as no data', async () => {
    const [heightM] = await decodeTerrarium(await createImage(256, [0, 0, 0]).png().toBuffer());
    expect(heightM).toBe(TERRAIN_VOID);
  });

  it('rejects a JPEG, whose lossy channels are not heights', async () => {
    const jpeg = await createImage(256, [137, 219, 68]).jpeg().toBuffer();
    await expect(decodeTerrarium(jpeg)).rejects.toMatchObject({ code: 'malformed' });
  });
});

it.each([
  ['the Atlantic', { lat: 40, lon: -30 }, -3000, 0],
  ['Death Valley', { lat: 36.25, lon: -116.82 }, -85, -85],
  ['a Dutch polder', { lat: 52.5, lon: 5.5 }, -4, -4],
  ['the North Sea', { lat: 52.5, lon: 3.5 }, -30, 0],
  ['the Caspian Sea', { lat: 39, lon: 51 }, -700, -28],
])('removeSeaFloor gives the surface of %s', (_name, position, sourceM, expectedM) => {
  expect([...removeSeaFloor(Int16Array.of(sourceM), tileAt(position, 13))]).toEqual([expectedM]);
});

describe('resampleTile', () => {
  it('averages the pixels of a 512 px tile', () => {
    expect([...resampleTile(createSlope(512), { z: 1, x: 0, y: 0 }, 0).slice(0, 3)]).toEqual([
      2, 10, 18,
    ]);
  });

  it("extracts a child's half of its parent", () => {
    expect([...resampleTile(createSlope(256), { z: 1, x: 1, y: 0 }, 1).slice(0, 3)]).toEqual([
      511, 513, 515,
    ]);
  });

  it('does not blend no-data into a height', () => {
    const source = createSlope(512).fill(TERRAIN_VOID, 0, 1);
    expect(resampleTile(source, { z: 1, x: 0, y: 0 }, 0)[0]).toBe(TERRAIN_VOID);
  });
});
