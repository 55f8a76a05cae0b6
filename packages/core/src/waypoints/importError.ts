import { MAX_FILE_SIZE_MB, MAX_POINT_COUNT } from './limits';

const MESSAGES = {
  tooLarge: `the file exceeds ${MAX_FILE_SIZE_MB} MB, compressed or uncompressed`,
  tooManyPoints: `the file has more than ${MAX_POINT_COUNT} points`,
  empty: 'the file is empty',
  malformed: 'the file is truncated or malformed',
  unclosedQuote: 'a quoted CSV field is never closed',
  unknownFormat: 'the file is not GPX, KML, KMZ, GeoJSON or a CSV with coordinate columns',
};

export type ImportErrorCode = keyof typeof MESSAGES;

/** The file as a whole cannot be imported. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    readonly rowNumber?: number,
  ) {
    super(`${code}: ${MESSAGES[code]}${rowNumber ? ` (row ${rowNumber})` : ''}`);
  }
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_MB * 2 ** 20) throw new ImportError('tooLarge');
}
