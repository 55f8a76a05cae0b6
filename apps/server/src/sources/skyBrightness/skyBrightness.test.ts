import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeArrayBuffer } from 'geotiff';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createDependencies } from '../../../test/instance';
import { openRaster } from './raster';
import { getSkyBrightness } from './skyBrightness';

/** Two 1° cells at 47–48° N: the value 1 at 10–11° E, and no data at 11–12° E. */
async function openTestRaster(geoKeys = { GeographicTypeGeoKey: 4326 }) {
  const directory = await mkdtemp(join(tmpdir(), 'fellglow-raster-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'sky.tif');
  const bytes = writeArrayBuffer([1, 255], {
    width: 2,
    height: 1,
    ModelPixelScale: [1, 1, 0],
    ModelTiepoint: [0, 0, 0, 10, 48, 0],
    GDAL_NODATA: '255\0',
    ...geoKeys,
  });
  await writeFile(path, Buffer.from(bytes));
  const raster = await openRaster(path);
  onTestFinished(raster.close);
  return raster;
}

async function readWithRaster(position, unit = 'ratio') {
  const dependencies = createDependencies({
    skyRaster: await openTestRaster(),
    env: { SKY_RASTER_UNIT: unit },
  });
  return getSkyBrightness(dependencies, position);
}

describe('sky brightness from a raster', () => {
  it.each([
    ['ratio', 21.25],
    ['mcd', 19.91],
  ])('converts a %s of 1 to %d mag/arcsec²', async (unit, sqm) => {
    expect(await readWithRaster({ lat: 47.5, lon: 10.5 }, unit)).toEqual({
      sqm,
      isEstimate: false,
    });
  });

  it.each([
    ['on a no-data cell', { lat: 47.5, lon: 11.5 }],
    ['outside the raster', { lat: 48.5, lon: 10.5 }],
  ])('falls back to the estimate %s', async (_name, position) => {
    expect((await readWithRaster(position)).isEstimate).toBe(true);
  });

  it('rejects a projected raster', async () => {
    await expect(openTestRaster({ ProjectedCSTypeGeoKey: 3857 })).rejects.toThrow('EPSG:4326');
  });
});

describe('sky brightness estimated from towns', () => {
  const estimateSqm = async (position) =>
    (await getSkyBrightness(createDependencies(), position)).sqm;

  it('is the natural 22 mag/arcsec² in the open Pacific', async () => {
    expect(await estimateSqm({ lat: -40, lon: -130 })).toBe(22);
  });

  it('is too bright for the Milky Way in central Berlin', async () => {
    expect(await estimateSqm({ lat: 52.52, lon: 13.4 })).toBeLessThan(19);
  });
});
