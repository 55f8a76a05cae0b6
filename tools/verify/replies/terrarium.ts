import assert from 'node:assert/strict';
import { TERRAIN_TILE_SIZE } from '@fellglow/core/api/terrain';
import sharp from 'sharp';
import type { RecordingChecker } from './recording';
import { assertClose, runWithReplay } from './replay';

/** Heights are rounded to metres once when decoded, and once more after averaging. */
const TOLERANCE_M = 1;

/** Exact heights, averaged over the source pixels that make up each cell of the API's tile. */
async function decodeHeights(image: Buffer): Promise<Float64Array> {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  const scale = info.width / TERRAIN_TILE_SIZE;
  const heightsM = new Float64Array(TERRAIN_TILE_SIZE ** 2);
  for (let pixel = 0; pixel < info.width * info.height; pixel++) {
    const [red, green, blue] = data.subarray(pixel * info.channels);
    const column = Math.floor((pixel % info.width) / scale);
    const row = Math.floor(pixel / info.width / scale);
    heightsM[row * TERRAIN_TILE_SIZE + column] +=
      (red * 256 + green + blue / 256 - 32_768) / scale ** 2;
  }
  return heightsM;
}

export const terrariumChecker: RecordingChecker = {
  acceptsRecording: ({ source }) => source === 'terrarium',
  checkRecording({ name, status, body }) {
    const tilePath = /\d+-\d+-\d+/.exec(name)?.[0].replaceAll('-', '/');
    assert(tilePath, 'The file name must contain z-x-y');
    const options = {
      status,
      getBody: () => body,
      getEnv: (url: string) => ({ TERRAIN_URL: `${url}/{z}/{x}/{y}` }),
    };
    return runWithReplay(options, async ({ api }) => {
      const heightsM = new Int16Array(await (await api.get(`/terrain/${tilePath}`)).arrayBuffer());
      const png = Buffer.from(await (await api.get(`/terrain/${tilePath}.png`)).arrayBuffer());
      const pngHeightsM = await decodeHeights(png);
      for (const [index, expectedM] of (await decodeHeights(body)).entries()) {
        // Below 0 m the server replaces the sea floor with the surface.
        assertClose(
          `height[${index}]`,
          Math.max(0, heightsM[index]),
          Math.max(0, expectedM),
          TOLERANCE_M,
        );
        assertClose(`PNG height[${index}]`, pngHeightsM[index], heightsM[index], 0);
      }
      const sortedM = heightsM.toSorted();
      return `${heightsM.length} heights match; first ${heightsM[0]} m, range ${sortedM[0]} to ${sortedM.at(-1)} m`;
    });
  },
};
