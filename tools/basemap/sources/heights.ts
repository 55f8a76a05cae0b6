import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

export const GREYS_WIDTH = 10800;
export const GREYS_HEIGHT = 5400;
const SOURCE_TILE_SIZE = 675;

const ETOPO = { dataOffset: 52552, width: 4320, lastRow: 2160 };
/** 60° S to 60° N, away from the ice sheets, on which the two sources disagree. */
const MATCHED_ROWS = { first: 360, end: 1800 };

/** Marble's equirectangular image, from 180° W and 90° N. Grey increases with height, uncalibrated. */
export async function readGreys(sourceDirectory: string): Promise<Buffer> {
  const greys = Buffer.alloc(GREYS_WIDTH * GREYS_HEIGHT);
  const formatIndex = (pixel: number) => String(pixel / SOURCE_TILE_SIZE).padStart(6, '0');
  for (let top = 0; top < GREYS_HEIGHT; top += SOURCE_TILE_SIZE) {
    for (let left = 0; left < GREYS_WIDTH; left += SOURCE_TILE_SIZE) {
      const name = `${formatIndex(top)}/${formatIndex(top)}_${formatIndex(left)}.jpg`;
      const path = join(sourceDirectory, 'usr/share/marble/data/maps/earth/srtm/3', name);
      const tile = await sharp(path).extractChannel(0).raw().toBuffer();
      for (let row = 0; row < SOURCE_TILE_SIZE; row++) {
        tile.copy(
          greys,
          (top + row) * GREYS_WIDTH + left,
          row * SOURCE_TILE_SIZE,
          (row + 1) * SOURCE_TILE_SIZE,
        );
      }
    }
  }
  return greys;
}

/** The height of each grey, found by matching its quantiles to ETOPO5's. The sea is 0. */
export function calibrateGreys(sourceDirectory: string, greys: Buffer): number[] {
  const etopo = readFileSync(join(sourceDirectory, 'usr/share/ferret-vis/data/etopo5.cdf'));
  const scale = GREYS_WIDTH / ETOPO.width;
  const samplesM: number[] = [];
  const counts = new Array<number>(256).fill(0);
  for (let row = MATCHED_ROWS.first; row < MATCHED_ROWS.end; row += 2) {
    for (let column = 0; column < ETOPO.width; column += 2) {
      samplesM.push(etopo.readFloatBE(ETOPO.dataOffset + 4 * (row * ETOPO.width + column)));
      const y = Math.floor((ETOPO.lastRow - row) * scale);
      const x = Math.floor(((column + ETOPO.width / 2) % ETOPO.width) * scale);
      counts[greys[y * GREYS_WIDTH + x]]++;
    }
  }

  const sortedM = Float32Array.from(samplesM).sort();
  let cumulativeCount = 0;
  return counts.map((count) => {
    const rank = Math.min(Math.floor(cumulativeCount + count / 2), sortedM.length - 1);
    cumulativeCount += count;
    return Math.max(0, Math.round(sortedM[rank]));
  });
}
