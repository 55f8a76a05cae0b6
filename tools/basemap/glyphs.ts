import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import fontnik from 'fontnik';

const RANGE_SIZE = 256;
/** Latin with its extensions, Greek, Cyrillic and punctuation. */
const RANGE_STARTS = [0, 256, 512, 768, 1024, 7680, 8192];

const drawRange = promisify(fontnik.range);
const mergeRanges = promisify(fontnik.composite);

/** Signed-distance glyph ranges by file name. Each glyph comes from the first font that has it. */
export async function buildGlyphFiles(
  fontPaths: string[],
): Promise<[name: string, bytes: Buffer][]> {
  const fonts = fontPaths.map((path) => readFileSync(path));
  return Promise.all(
    RANGE_STARTS.map(async (start) => {
      const end = start + RANGE_SIZE - 1;
      const ranges = await Promise.all(fonts.map((font) => drawRange({ font, start, end })));
      return [`${start}-${end}.pbf`, await mergeRanges(ranges)];
    }),
  );
}
