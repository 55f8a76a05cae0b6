import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { mix } from '@fellglow/core/math/scalar';
import { ringBlocks } from '@fellglow/core/terrain/blocks';
import { profileAt } from '@fellglow/core/terrain/profile';
import { eyeAt, traceHorizon } from '@fellglow/core/terrain/skyline';
import { runToEnd } from '@fellglow/core/work/steps';
import { gunzipSync, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { createTerrainFromTiles, sampleTile } from '../../../packages/core/test/syntheticTerrain';
import type { Suite } from '../suite';

const MAX_MEAN_ERROR_DEG = 0.1;
const HGT_VOID = -32768;

interface Site {
  profile: string;
  dem: string;
  lat: number;
  lon: number;
  eye_m: number;
  reach_km: number;
}

function readCsv<Row>(file: string): Row[] {
  const options = { header: true, dynamicTyping: true, skipEmptyLines: true };
  return Papa.parse<Row>(readFileSync(file, 'utf8'), options).data;
}

function readDecompressed(file: string): Uint8Array {
  const bytes = readFileSync(file);
  if (file.endsWith('.gz')) return gunzipSync(bytes);
  if (!file.endsWith('.zip')) return bytes;
  return Object.values(unzipSync(bytes, { filter: ({ name }) => /\.hgt$/i.test(name) }))[0];
}

/** Opens an SRTM square as a bilinear height function. Voids and outside positions give NaN. */
function readHgt(file: string) {
  const corner = /^([NS])(\d\d)([EW])(\d{3})/.exec(basename(file).toUpperCase());
  if (!corner) throw new Error(`The name of ${file} must start with its corner, such as N42E001.`);
  const south = Number(corner[2]) * (corner[1] === 'N' ? 1 : -1);
  const west = Number(corner[4]) * (corner[3] === 'E' ? 1 : -1);
  const bytes = Buffer.from(readDecompressed(file));
  const size = Math.sqrt(bytes.length / 2);

  function readCellM(column: number, row: number): number {
    if (column < 0 || row < 0 || column >= size || row >= size) return NaN;
    const heightM = bytes.readInt16BE(2 * (row * size + column));
    return heightM === HGT_VOID ? NaN : heightM;
  }

  return (lat: number, lon: number) => {
    const x = (lon - west) * (size - 1);
    const y = (south + 1 - lat) * (size - 1);
    const column = Math.floor(x);
    const row = Math.floor(y);
    const northM = mix(readCellM(column, row), readCellM(column + 1, row), x - column);
    const southM = mix(readCellM(column, row + 1), readCellM(column + 1, row + 1), x - column);
    return mix(northM, southM, y - row);
  };
}

/** Cuts the DEM into the app's tile rings and traces the horizon. Empty if it misses the site. */
function measureErrorsDeg(directory: string, site: Site): number[] {
  const getHeightM = readHgt(join(directory, site.dem));
  const terrain = createTerrainFromTiles(ringBlocks(site), (id) => sampleTile(id, getHeightM));
  const eye = eyeAt(terrain, site, site.eye_m);
  if (!eye) return [];
  // r.horizon applies the Earth's curvature but no refraction.
  const options = { bandEdgesM: [site.reach_km * 1000], refraction: 0 };
  const { horizonDeg } = runToEnd(traceHorizon(terrain, eye, options));
  return readCsv<{ azimuth_deg: number; horizon_deg: number }>(join(directory, site.profile)).map(
    (expected) => Math.abs(profileAt(horizonDeg, expected.azimuth_deg) - expected.horizon_deg),
  );
}

/** Compares the app's horizon with each GRASS r.horizon profile that `sites.csv` lists. */
export const verify: Suite = async ({ path }) => {
  const hasFile = (name: string) => existsSync(join(path, name));
  const listedSites = hasFile('sites.csv') ? readCsv<Site>(join(path, 'sites.csv')) : [];
  const sites = listedSites.filter(({ profile, dem }) => hasFile(profile) && hasFile(dem));
  const misses: string[] = [];

  for (const site of sites) {
    const errorsDeg = measureErrorsDeg(path, site);
    if (errorsDeg.length === 0) {
      misses.push(`${site.profile}: no azimuths, or ${site.dem} has no height at the site`);
      continue;
    }
    const meanDeg = errorsDeg.reduce((sum, errorDeg) => sum + errorDeg) / errorsDeg.length;
    const summary =
      `${site.profile}: ${errorsDeg.length} azimuths, mean error ${meanDeg.toFixed(3)}° ` +
      `(limit ${MAX_MEAN_ERROR_DEG}°), maximum ${Math.max(...errorsDeg).toFixed(3)}°`;
    console.log(summary);
    if (!(meanDeg <= MAX_MEAN_ERROR_DEG)) misses.push(summary);
  }
  return { caseCount: sites.length, misses };
};
