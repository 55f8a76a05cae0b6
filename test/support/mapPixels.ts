import type { Page } from '@playwright/test';
import sharp from 'sharp';

/** A part of the Map tab that neither the controls nor the half-raised sheet cover. */
const MAP_AREA = { x: 0, y: 130, width: 320, height: 250 };
const EDGE_CONTRAST = 6;

async function readPixels(page: Page, clip: typeof MAP_AREA): Promise<Buffer> {
  return sharp(await page.screenshot({ clip }))
    .removeAlpha()
    .raw()
    .toBuffer();
}

export async function countMapPixels(page: Page, hexColour: string): Promise<number> {
  const pixels = await readPixels(page, MAP_AREA);
  const expected = parseInt(hexColour.slice(1), 16);
  let count = 0;
  for (let offset = 0; offset < pixels.length; offset += 3) {
    if (pixels.readUIntBE(offset, 3) === expected) count++;
  }
  return count;
}

/** The fraction of pixels in `clip` that differ sharply from their left neighbour. */
export async function measureEdgeDensity(page: Page, clip: typeof MAP_AREA): Promise<number> {
  const pixels = await readPixels(page, clip);
  let count = 0;
  for (let offset = 3; offset < pixels.length; offset += 3) {
    if (Math.abs(pixels[offset] - pixels[offset - 3]) >= EDGE_CONTRAST) count++;
  }
  return count / (pixels.length / 3);
}
