import { readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { assertFileSize, ImportError } from '@fellglow/core/waypoints/importError';
import { previewImport } from '@fellglow/core/waypoints/previewImport';
import { runToEnd } from '@fellglow/core/work/steps';
import type { Suite } from '../suite';

// The phone's decoder. Node 20's own decodes Windows-1252 as ISO-8859-1.
Object.assign(globalThis, { TextDecoder });

const WAYPOINT_FILE_NAME = /\.(gpx|kml|kmz|geojson|json|csv|tsv)$/i;

/** Prints what the importer reads from a file, or from each file of a directory under its name. */
export const verify: Suite = async ({ path }) => {
  const misses: string[] = [];

  function importFile(filePath: string) {
    try {
      assertFileSize(statSync(filePath).size);
      const { added, skipped } = runToEnd(previewImport(readFileSync(filePath), []));
      return { spots: added.map(({ name, lat, lon }) => ({ name, lat, lon })), skipped };
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      misses.push(`${basename(filePath)}: ${error.message}`);
      return { spots: [], skipped: [], error: error.code };
    }
  }

  if (!statSync(path).isDirectory()) {
    console.log(JSON.stringify(importFile(path), null, 2));
    return { caseCount: 1, misses };
  }
  const fileNames = readdirSync(path).filter((name) => WAYPOINT_FILE_NAME.test(name));
  const results = fileNames.map((name) => [name, importFile(join(path, name))]);
  console.log(JSON.stringify(Object.fromEntries(results), null, 2));
  return { caseCount: fileNames.length, misses };
};
