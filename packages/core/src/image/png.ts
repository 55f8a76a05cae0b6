import { strToU8, zlibSync } from 'fflate';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const BIT_DEPTH = 8;
/** PNG's colour types, by bytes to the pixel: palette index, RGB and RGBA. */
const COLOUR_TYPES: Record<number, number> = { 1: 3, 3: 2, 4: 6 };

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? 0xedb88320 ^ (crc >>> 1) : crc >>> 1;
  return crc;
});

export interface Bitmap {
  width: number;
  height: number;
  /** Top row first: RGB, RGBA, or one index into `palette` for each pixel. */
  pixels: Uint8Array;
  /** Up to 256 RGBA colours. */
  palette?: Uint8Array;
}

function crc32(bytes: Uint8Array): number {
  const table = CRC_TABLE;
  let crc = -1;
  for (let index = 0, end = bytes.length; index < end; index++) {
    crc = table[(crc ^ bytes[index]) & 0xff] ^ (crc >>> 8);
  }
  return ~crc;
}

function bigEndian(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

function join(...parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const joined = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}

function chunk(type: string, data: Uint8Array): Uint8Array {
  const body = join(strToU8(type, true), data);
  return join(bigEndian(data.length), body, bigEndian(crc32(body)));
}

function paletteChunks(palette: Uint8Array): Uint8Array[] {
  const colours = palette.filter((_, index) => index % 4 < 3);
  const opacities = palette.filter((_, index) => index % 4 === 3);
  return [chunk('PLTE', colours), chunk('tRNS', opacities)];
}

/** Uncompressed: these images never leave the device, and deflating is slow without a JIT. */
export function encodePng({ width, height, pixels, palette }: Bitmap): Uint8Array<ArrayBuffer> {
  const rowBytes = pixels.length / height;
  // Each row starts with its filter type, and 0 is none.
  const rows = new Uint8Array((rowBytes + 1) * height);
  for (let row = 0; row < height; row++) {
    rows.set(pixels.subarray(row * rowBytes, (row + 1) * rowBytes), row * (rowBytes + 1) + 1);
  }
  const format = Uint8Array.of(BIT_DEPTH, COLOUR_TYPES[rowBytes / width], 0, 0, 0);
  return join(
    SIGNATURE,
    chunk('IHDR', join(bigEndian(width), bigEndian(height), format)),
    ...(palette ? paletteChunks(palette) : []),
    chunk('IDAT', zlibSync(rows, { level: 0 })),
    chunk('IEND', new Uint8Array()),
  );
}
