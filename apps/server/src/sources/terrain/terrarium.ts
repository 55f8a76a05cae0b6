import { TERRAIN_VOID, TERRARIUM_OFFSET_M } from '@fellglow/core/api/terrain';
import sharp from 'sharp';
import { SourceError } from '../sourceError';

const SIZES_PX = [256, 512];
const FORMATS = ['png', 'webp'];
/** A height outside Earth's range means no data. Black pixels decode to such a height. */
const MIN_HEIGHT_M = -11_100;
const MAX_HEIGHT_M = 8900;

/** Metres = R × 256 + G + B ÷ 256 − 32768. Gives a square of heights, north row first. */
export async function decodeTerrarium(bytes: Buffer): Promise<Int16Array> {
  // The channels are numbers: a colour profile must not be applied to them.
  const image = sharp(bytes, { ignoreIcc: true });
  const { format, width, height } = await image.metadata();
  if (!FORMATS.includes(format) || !SIZES_PX.includes(width) || height !== width) {
    throw new SourceError('malformed');
  }
  const rgba = await image.ensureAlpha().raw().toBuffer();
  return new Int16Array(width * height).map((_, pixel) => {
    const offset = 4 * pixel;
    const heightM = Math.round(
      rgba[offset] * 256 + rgba[offset + 1] + rgba[offset + 2] / 256 - TERRARIUM_OFFSET_M,
    );
    const isKnown = rgba[offset + 3] > 0 && heightM >= MIN_HEIGHT_M && heightM <= MAX_HEIGHT_M;
    return isKnown ? heightM : TERRAIN_VOID;
  });
}

/** TERRAIN_VOID encodes as black, the format's no-data value. */
export function encodeTerrarium(heights: Int16Array): Promise<Buffer> {
  const size = Math.sqrt(heights.length);
  const rgb = Buffer.alloc(3 * heights.length);
  heights.forEach((heightM, pixel) => rgb.writeUInt16BE(heightM + TERRARIUM_OFFSET_M, 3 * pixel));
  return sharp(rgb, { raw: { width: size, height: size, channels: 3 } })
    .png({ adaptiveFiltering: true })
    .toBuffer();
}
