import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { openRaster, type Raster } from '@fellglow/server/sources/skyBrightness/raster';
import { fromArrayBuffer } from 'geotiff';
import type { RecordingChecker } from './recording';
import { assertClose } from './replay';

const SAMPLE_COUNT = 200;

/** Compares single-cell reads by position with one read of the whole image. */
async function compareCells(raster: Raster, tiff: Buffer): Promise<string> {
  const image = await (await fromArrayBuffer(new Uint8Array(tiff).buffer)).getImage();
  const values = await image.readRasters({ samples: [0], interleave: true });
  const [west, south, east, north] = image.getBoundingBox();
  const { width, height } = values;

  let noDataCount = 0;
  for (let sample = 0; sample < SAMPLE_COUNT; sample++) {
    const index = Math.floor((sample * values.length) / (SAMPLE_COUNT + 1));
    const lon = west + (((index % width) + 0.5) / width) * (east - west);
    const lat = north - ((Math.floor(index / width) + 0.5) / height) * (north - south);
    const isNoData = values[index] === image.getGDALNoData() || Number.isNaN(values[index]);
    if (isNoData) noDataCount += 1;
    assertClose(
      `cell[${index}]`,
      await raster.readValue({ lat, lon }),
      isNoData ? null : values[index],
      0,
    );
  }
  assertClose(
    'The value outside the raster',
    await raster.readValue({ lat: north + 1, lon: west }),
    null,
    0,
  );
  return `${SAMPLE_COUNT} cells match, ${noDataCount} of them without data; no value outside the raster`;
}

/** The raster is a local file, so this is the one recording that is not served over HTTP. */
export const rasterChecker: RecordingChecker = {
  acceptsRecording: ({ source }) => source === 'light-pollution',
  async checkRecording({ name, body }) {
    const tiff = name.endsWith('.gz') ? gunzipSync(body) : body;
    const directory = await mkdtemp(join(tmpdir(), 'fellglow-raster-'));
    try {
      await writeFile(join(directory, 'raster.tif'), tiff);
      const raster = await openRaster(join(directory, 'raster.tif'));
      return await compareCells(raster, tiff).finally(raster.close);
    } finally {
      await rm(directory, { recursive: true });
    }
  },
};
