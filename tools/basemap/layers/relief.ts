import { fromTileSpace, type TileId } from '@fellglow/core/geo/tiles';
import { clamp, mix } from '@fellglow/core/math/scalar';
import { TileType } from 'pmtiles';
import sharp from 'sharp';
import type { Archive } from '../pmtiles';
import { calibrateGreys, GREYS_HEIGHT, GREYS_WIDTH, readGreys } from '../sources/heights';
import { listTiles, TILE_SIZE_PX } from './vectorTiles';

/** 5 km per pixel at the equator, close to the source's resolution. */
const RELIEF_MAX_ZOOM = 4;
/** Drops the lowest bit of the JPEG source, which keeps the whole map below 30 MB. */
const GREY_STEP = 2;

function resizeToZoom(greys: Buffer, zoom: number): Promise<Buffer> {
  const size = TILE_SIZE_PX * 2 ** zoom;
  return sharp(greys, { raw: { width: GREYS_WIDTH, height: GREYS_HEIGHT, channels: 1 } })
    .resize(size, size, { fit: 'fill', kernel: 'mitchell' })
    .extractChannel(0)
    .raw()
    .toBuffer();
}

/** The world's columns already match Web Mercator's, so only rows are interpolated. */
function sampleTileGreys(world: Buffer, { z, x, y }: TileId): Uint8Array {
  const size = TILE_SIZE_PX * 2 ** z;
  const greys = new Uint8Array(TILE_SIZE_PX ** 2);
  for (let row = 0; row < TILE_SIZE_PX; row++) {
    const { lat } = fromTileSpace(x, y + (row + 0.5) / TILE_SIZE_PX, z);
    const worldRow = clamp(((90 - lat) / 180) * size - 0.5, 0, size - 2);
    const above = Math.floor(worldRow) * size + x * TILE_SIZE_PX;
    for (let column = 0; column < TILE_SIZE_PX; column++) {
      const grey = mix(world[above + column], world[above + size + column], worldRow % 1);
      greys[row * TILE_SIZE_PX + column] = GREY_STEP * Math.floor(Math.round(grey) / GREY_STEP);
    }
  }
  return greys;
}

/** MapLibre's default elevation encoding: decimetres above -10,000 m, as 24-bit big-endian RGB. */
function encodeTerrainRgb(heightsM: Int16Array): Buffer {
  const pixels = Buffer.alloc(3 * heightsM.length);
  heightsM.forEach((heightM, index) => pixels.writeUIntBE(10 * (heightM + 10_000), 3 * index, 3));
  return pixels;
}

/** The tiles hold elevations, so that each theme can apply its own tint and hillshade. */
export async function buildReliefArchive(sourceDirectory: string): Promise<Archive> {
  const greys = await readGreys(sourceDirectory);
  const heightsM = calibrateGreys(sourceDirectory, greys);
  const worlds: Buffer[] = [];
  const tiles: Archive['tiles'] = [];
  for (const tile of listTiles(RELIEF_MAX_ZOOM)) {
    worlds[tile.z] ??= await resizeToZoom(greys, tile.z);
    const heights = Int16Array.from(
      sampleTileGreys(worlds[tile.z], tile),
      (grey) => heightsM[grey],
    );
    const raw = { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 3 } as const;
    const body = await sharp(encodeTerrainRgb(heights), { raw })
      .webp({ lossless: true })
      .toBuffer();
    tiles.push({ ...tile, body });
  }
  const attribution = 'NASA SRTM30 by way of KDE Marble, and NOAA ETOPO5';
  return { type: TileType.Webp, tiles, metadata: { attribution } };
}
