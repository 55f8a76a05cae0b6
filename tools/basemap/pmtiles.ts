import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { MERCATOR_LIMIT_DEG, type TileId } from '@fellglow/core/geo/tiles';
import { Compression, TileType, zxyToTileId, type Entry } from 'pmtiles';

const HEADER_BYTES = 127;
/** Keeps the root directory within the first 16 KB, as the format requires. */
const ENTRIES_PER_DIRECTORY = 2048;

export interface Archive {
  type: TileType;
  metadata: object;
  tiles: (TileId & { body: Uint8Array })[];
}

const gzip = (bytes: Uint8Array | string) => gzipSync(bytes, { level: 9 });

function encodeVarint(value: number): number[] {
  return value < 128 ? [value] : [128 + (value % 128), ...encodeVarint(Math.floor(value / 128))];
}

function packDirectory(entries: Entry[]): Buffer {
  const isContiguous = (index: number) =>
    index > 0 && entries[index].offset === entries[index - 1].offset + entries[index - 1].length;
  const numbers = [
    entries.length,
    ...entries.map(({ tileId }, index) => tileId - (entries[index - 1]?.tileId ?? 0)),
    ...entries.map(({ runLength }) => runLength),
    ...entries.map(({ length }) => length),
    ...entries.map(({ offset }, index) => (isContiguous(index) ? 0 : offset + 1)),
  ];
  return gzip(Uint8Array.from(numbers.flatMap(encodeVarint)));
}

function packDirectories(entries: Entry[]) {
  if (entries.length <= ENTRIES_PER_DIRECTORY) return { root: packDirectory(entries), leaves: [] };
  const leaves: Buffer[] = [];
  const pointers: Entry[] = [];
  let offset = 0;
  for (let first = 0; first < entries.length; first += ENTRIES_PER_DIRECTORY) {
    const leaf = packDirectory(entries.slice(first, first + ENTRIES_PER_DIRECTORY));
    pointers.push({ tileId: entries[first].tileId, offset, length: leaf.length, runLength: 0 });
    leaves.push(leaf);
    offset += leaf.length;
  }
  return { root: packDirectory(pointers), leaves };
}

/** Identical bodies are deduplicated, and consecutive ones are run-length encoded. */
function packTiles({ type, tiles }: Archive) {
  const sortedTiles = tiles
    .map(({ z, x, y, body }) => ({ tileId: zxyToTileId(z, x, y), body }))
    .sort((a, b) => a.tileId - b.tileId);
  const rangesByHash = new Map<string, Pick<Entry, 'offset' | 'length'>>();
  const bodies: Uint8Array[] = [];
  const entries: Entry[] = [];
  let end = 0;

  for (const { tileId, body } of sortedTiles) {
    const hash = createHash('sha256').update(body).digest('hex');
    let range = rangesByHash.get(hash);
    if (!range) {
      const packed = type === TileType.Mvt ? gzip(body) : body;
      range = { offset: end, length: packed.length };
      rangesByHash.set(hash, range);
      bodies.push(packed);
      end += packed.length;
    }
    const last = entries.at(-1);
    if (last?.offset === range.offset && last.tileId + last.runLength === tileId) last.runLength++;
    else entries.push({ tileId, ...range, runLength: 1 });
  }
  return { entries, bodies };
}

/** Writes version 3 of the format; the `pmtiles` package only reads. */
export function packArchive(archive: Archive): Buffer {
  const { type, tiles, metadata } = archive;
  const { entries, bodies } = packTiles(archive);
  const { root, leaves } = packDirectories(entries);
  const sections = [
    root,
    gzip(JSON.stringify(metadata)),
    Buffer.concat(leaves),
    Buffer.concat(bodies),
  ];

  const sectionRanges: number[] = [];
  let offset = HEADER_BYTES;
  for (const { length } of sections) {
    sectionRanges.push(offset, length);
    offset += length;
  }
  const zooms = [...new Set(tiles.map(({ z }) => z))];
  const isClustered = 1;
  const tileCompression = type === TileType.Mvt ? Compression.Gzip : Compression.None;

  const header = Buffer.alloc(HEADER_BYTES);
  header.write('PMTiles\x03');
  [...sectionRanges, tiles.length, entries.length, bodies.length].forEach((value, index) =>
    header.writeBigUInt64LE(BigInt(value), 8 + 8 * index),
  );
  header.set([isClustered, Compression.Gzip, tileCompression, type], 96);
  header.set([Math.min(...zooms), Math.max(...zooms)], 100);
  [-180, -MERCATOR_LIMIT_DEG, 180, MERCATOR_LIMIT_DEG].forEach((degrees, index) =>
    header.writeInt32LE(Math.round(degrees * 1e7), 102 + 4 * index),
  );
  return Buffer.concat([header, ...sections]);
}
