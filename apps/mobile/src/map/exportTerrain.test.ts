import { tileBounds } from '@fellglow/core/geo/tiles';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { loadTerrainTile } from '@/terrain/tileStore';
import { createTileRuntime, GROUND_HEIGHT_M } from '../../test/tileBackend';
import { exportStoredTerrain } from './exportTerrain';

const visibleTile = { z: 10, x: 543, y: 359 };
const distantTile = { z: 10, x: 211, y: 396 };

async function exportTiles(storedTiles, initialFiles = []) {
  const { runtime } = await createTileRuntime();
  for (const tile of storedTiles) await loadTerrainTile(runtime, tile);
  const contents = new Map(initialFiles);
  const files = {
    list: () => [...contents.keys()],
    write: (name, png) => contents.set(name, png),
    delete: (name) => contents.delete(name),
  };
  await exportStoredTerrain(runtime, files, { bounds: tileBounds(visibleTile), zoom: 9 });
  return contents;
}

it('exports only the stored tiles in the viewport', async () => {
  expect([...(await exportTiles([visibleTile, distantTile])).keys()]).toEqual(['10-543-359.png']);
});

it('encodes heights as Terrarium', async () => {
  const png = (await exportTiles([visibleTile])).get('10-543-359.png');
  const [red, green, blue] = await sharp(png).raw().toBuffer();
  expect(red * 256 + green + blue / 256 - 32768).toBe(GROUND_HEIGHT_M);
});

it('deletes the file of an evicted tile', async () => {
  expect((await exportTiles([], [['10-211-396.png', new Uint8Array()]])).size).toBe(0);
});
