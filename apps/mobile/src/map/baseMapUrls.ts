import { Directory, File, Paths } from 'expo-file-system';
import { loadAssetFile } from './assetFile';
import { ARCHIVE_ASSETS, GLYPH_ASSETS } from './bundledAssets';
import type { BaseMapUrls } from './style/baseStyle';
import { FONT_STACK } from './style/text';

async function loadArchiveUrl(moduleId: number): Promise<string> {
  return `pmtiles://${(await loadAssetFile(moduleId)).uri}`;
}

/** Extracted assets have hashed names, so the glyphs are copied to names that fit a URL template. */
async function loadGlyphsUrl(): Promise<string> {
  const directory = new Directory(Paths.cache, 'map-glyphs');
  directory.create({ idempotent: true });
  for (const [range, moduleId] of Object.entries(GLYPH_ASSETS)) {
    const source = await loadAssetFile(moduleId);
    await source.copy(new File(directory, `${FONT_STACK}-${range}.pbf`), { overwrite: true });
  }
  return `${directory.uri}{fontstack}-{range}.pbf`;
}

export async function loadBaseMapUrls(): Promise<BaseMapUrls> {
  const [land, relief, water, glyphs] = await Promise.all([
    loadArchiveUrl(ARCHIVE_ASSETS.land),
    loadArchiveUrl(ARCHIVE_ASSETS.relief),
    loadArchiveUrl(ARCHIVE_ASSETS.water),
    loadGlyphsUrl(),
  ]);
  return { land, relief, water, glyphs };
}
