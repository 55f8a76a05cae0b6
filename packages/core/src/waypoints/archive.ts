import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import type { Steps } from '../work/steps';
import { assertFileSize, ImportError } from './importError';

const BYTES_PER_STEP = 4096;

/** File contents by their path in the archive. */
type Documents = Map<string, Uint8Array>;

/** A ZIP signature is "PK" and a control character, which no text file starts with. */
export function isZipArchive(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 0x09;
}

function isDocumentPath(path: string): boolean {
  const isMacResourceFork = /(^|\/)\._/.test(path);
  return /\.(kml|gpx|geojson)$/i.test(path) && !isMacResourceFork;
}

/** Allocates each document's buffer from the central directory, without inflating anything. */
function allocateDocuments(zip: Uint8Array): Documents {
  const documents: Documents = new Map();
  let totalBytes = 0;
  unzipSync(zip, {
    filter({ name, originalSize }) {
      totalBytes += originalSize;
      assertFileSize(totalBytes);
      if (isDocumentPath(name)) documents.set(name, new Uint8Array(originalSize));
      return false;
    },
  });
  return documents;
}

function* inflateDocuments(zip: Uint8Array, documents: Documents): Steps<void> {
  let completeCount = 0;
  const unzip = new Unzip((file) => {
    const document = documents.get(file.name);
    if (!document) return;
    let offset = 0;
    file.ondata = (error, chunk, isLastChunk) => {
      if (error) throw error;
      // Throws a RangeError when the data exceeds the size in the central directory.
      document.set(chunk, offset);
      offset += chunk.length;
      if (isLastChunk && offset === document.length) completeCount++;
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < zip.length; start += BYTES_PER_STEP) {
    const end = start + BYTES_PER_STEP;
    unzip.push(zip.subarray(start, end), end >= zip.length);
    yield start / zip.length;
  }
  if (completeCount !== documents.size) throw new ImportError('malformed');
}

/** Extracts every document, because some apps write an index KML and one more file per list. */
export function* extractDocuments(zip: Uint8Array): Steps<Documents> {
  try {
    const documents = allocateDocuments(zip);
    if (documents.size === 0) throw new ImportError('unknownFormat');
    yield* inflateDocuments(zip, documents);
    return documents;
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError('malformed');
  }
}
