import { FileSource, PMTiles, TileType } from 'pmtiles';
import { expect, it } from 'vitest';
import { listTiles } from './layers/vectorTiles';
import { packArchive } from './pmtiles';

function createArchive(maxZoom, getBody) {
  const tiles = [...listTiles(maxZoom)].map((tile) => ({
    ...tile,
    body: Buffer.from(getBody(tile)),
  }));
  const bytes = packArchive({ type: TileType.Mvt, metadata: {}, tiles });
  return new PMTiles(new FileSource(new File([bytes], 'test.pmtiles')));
}

it('writes leaf directories that the reference reader can follow', async () => {
  const archive = createArchive(6, ({ z, x, y }) => `${z}/${x % 8}/${y % 8}`);
  const { data } = await archive.getZxy(6, 61, 42);
  expect(Buffer.from(data).toString()).toBe('6/5/2');
});

it('stores a run of identical tiles as one entry', async () => {
  const header = await createArchive(3, () => 'sea').getHeader();
  expect(header).toMatchObject({ numAddressedTiles: 85, numTileEntries: 1, numTileContents: 1 });
});
