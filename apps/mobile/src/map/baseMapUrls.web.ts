import { Asset } from 'expo-asset';
import { addProtocol } from 'maplibre-gl';
import { Protocol } from 'pmtiles';
import { ARCHIVE_ASSETS, GLYPH_ASSETS } from './bundledAssets';
import { readAsset } from './readAsset';
import type { BaseMapUrls } from './style/baseStyle';

addProtocol('pmtiles', new Protocol().tile);
addProtocol('glyphs', async ({ url }) => {
  const range = url.slice(url.lastIndexOf('/') + 1);
  return { data: await readAsset(GLYPH_ASSETS[range]) };
});

function getArchiveUrl(moduleId: number): string {
  return `pmtiles://${new URL(Asset.fromModule(moduleId).uri, location.origin)}`;
}

export async function loadBaseMapUrls(): Promise<BaseMapUrls> {
  return {
    land: getArchiveUrl(ARCHIVE_ASSETS.land),
    relief: getArchiveUrl(ARCHIVE_ASSETS.relief),
    water: getArchiveUrl(ARCHIVE_ASSETS.water),
    glyphs: 'glyphs://{fontstack}/{range}',
  };
}
