/**
 * The file is a sequence of columns, each prefixed by its element count and padded to four bytes.
 * Opening it creates typed-array views, so nothing is parsed. Numbers are little-endian.
 */
const COLUMN_TYPES = {
  // One element per town, sorted by `getCellIndex`.
  lats: Int32Array,
  lons: Int32Array,
  weights: Uint8Array,
  // Text `n` is the name of town `n`. These three columns index the texts after the town names.
  regions: Uint16Array,
  countries: Uint16Array,
  zones: Uint16Array,

  /** UTF-8, tab-separated: a text, then its translations in `NAME_LANGUAGES` where they differ. */
  texts: Uint8Array,
  textOffsets: Uint32Array,

  /** UTF-8, null-terminated: every folded spelling of every town. */
  spellings: Uint8Array,
  // One element per key, in byte order. A key is the suffix of a spelling from one of its words.
  keyOffsets: Uint32Array,
  keyTowns: Uint32Array,
  keyWeights: Uint8Array,
  /** The maximum weight in each block of `KEYS_PER_BLOCK` keys. */
  blockWeights: Uint8Array,
};

export const UNITS_PER_DEG = 1e5;
export const KEYS_PER_BLOCK = 16;
export const NAME_LANGUAGES = ['en', 'de', 'fr', 'es', 'it'] as const;
/** A tenfold population adds this much to a town's weight. */
export const WEIGHT_PER_DECADE = 25;

type ColumnName = keyof typeof COLUMN_TYPES;
export type Gazetteer = { [Name in ColumnName]: InstanceType<(typeof COLUMN_TYPES)[Name]> };

const COLUMN_NAMES = Object.keys(COLUMN_TYPES) as ColumnName[];
const WORD_BYTES = 4;

function getColumnByteLength(name: ColumnName, elementCount: number): number {
  const byteLength = elementCount * COLUMN_TYPES[name].BYTES_PER_ELEMENT;
  return WORD_BYTES * (1 + Math.ceil(byteLength / WORD_BYTES));
}

/** Cells are one degree square, numbered eastward in rows from the south. */
export function getCellIndex(lat: number, lon: number): number {
  return Math.floor(lat + 90) * 360 + ((Math.floor(lon) + 540) % 360);
}

export function packGazetteer(columns: Record<ColumnName, ArrayLike<number>>): ArrayBuffer {
  const byteLengths = COLUMN_NAMES.map((name) => getColumnByteLength(name, columns[name].length));
  const buffer = new ArrayBuffer(byteLengths.reduce((sum, byteLength) => sum + byteLength));
  let offset = 0;
  COLUMN_NAMES.forEach((name, index) => {
    const values = columns[name];
    new DataView(buffer).setUint32(offset, values.length, true);
    new COLUMN_TYPES[name](buffer, offset + WORD_BYTES, values.length).set(values);
    offset += byteLengths[index];
  });
  return buffer;
}

/** Throws a RangeError if `buffer` is truncated. */
export function openGazetteer(buffer: ArrayBuffer): Gazetteer {
  let offset = 0;
  const columns = COLUMN_NAMES.map((name) => {
    const elementCount = new DataView(buffer).getUint32(offset, true);
    const column = new COLUMN_TYPES[name](buffer, offset + WORD_BYTES, elementCount);
    offset += getColumnByteLength(name, elementCount);
    return [name, column];
  });
  return Object.fromEntries(columns);
}
