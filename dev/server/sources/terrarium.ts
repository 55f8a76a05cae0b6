import sharp from 'sharp';
import { landTile, TILE_CELLS } from '../land/landTile';

const ZERO_LEVEL_M = 32_768;

export async function createTerrariumReply({ pathname }: URL): Promise<Response> {
  const [z, x, y] = pathname
    .split('/')
    .slice(-3)
    .map((part) => parseInt(part, 10));
  const { heightsM } = await landTile({ z, x, y });
  const pixels = Buffer.alloc(heightsM.length * 3);
  heightsM.forEach((heightM, cell) =>
    pixels.writeUInt16BE(Math.round(heightM) + ZERO_LEVEL_M, cell * 3),
  );
  const png = await sharp(pixels, { raw: { width: TILE_CELLS, height: TILE_CELLS, channels: 3 } })
    .png({ compressionLevel: 1 })
    .toBuffer();
  return new Response(new Uint8Array(png), { headers: { 'content-type': 'image/png' } });
}
