import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildGazetteer } from './gazetteer';
import { buildGlyphFiles } from './glyphs';
import { buildLandArchive } from './layers/land';
import { buildReliefArchive } from './layers/relief';
import { buildWaterArchive } from './layers/water';
import { packArchive } from './pmtiles';
import { readSettlements } from './sources/geonames';
import { readNaturalFeatures } from './sources/naturalFeatures';

const assetDirectory = fileURLToPath(new URL('../../apps/mobile/assets', import.meta.url));
const [sourceDirectory = '', ...requestedTargets] = process.argv.slice(2);

function writeAsset(name: string, bytes: Uint8Array) {
  const path = join(assetDirectory, name);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, bytes);
  console.log(`${name}: ${bytes.length} bytes`);
}

const TARGETS: Record<string, () => Promise<void> | void> = {
  async water() {
    writeAsset('map/water.pmtiles', packArchive(await buildWaterArchive(sourceDirectory)));
  },
  /** The water archive's licence as paragraphs, for the app to display. */
  licence() {
    const paragraphs = readFileSync(join(assetDirectory, 'map/water.LICENSE.txt'), 'utf8')
      .split(/\n\s*\n/)
      .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
    writeAsset('map/waterLicence.json', Buffer.from(JSON.stringify(paragraphs, null, 2)));
  },
  async land() {
    writeAsset('map/land.pmtiles', packArchive(await buildLandArchive(sourceDirectory)));
  },
  async relief() {
    writeAsset('map/relief.pmtiles', packArchive(await buildReliefArchive(sourceDirectory)));
  },
  async glyphs() {
    const files = await buildGlyphFiles([
      join(assetDirectory, 'fonts/Fraunces_600SemiBold.ttf'),
      join(sourceDirectory, 'noto-serif/600SemiBold/NotoSerif_600SemiBold.ttf'),
    ]);
    for (const [name, bytes] of files) writeAsset(`map/glyphs/${name}`, bytes);
  },
  gazetteer() {
    const buffer = buildGazetteer(readSettlements(sourceDirectory));
    writeAsset('gazetteer/towns.bin', new Uint8Array(buffer));
  },
  nature() {
    const features = readNaturalFeatures(sourceDirectory, readSettlements(sourceDirectory));
    writeAsset('gazetteer/nature.bin', new Uint8Array(buildGazetteer(features)));
  },
};

const allTargets = Object.keys(TARGETS);
if (
  !existsSync(sourceDirectory) ||
  requestedTargets.some((target) => !allTargets.includes(target))
) {
  console.error(`Usage: npm run basemap -- SOURCE_DIRECTORY [${allTargets.join('|')}]...`);
  console.error('docs/map.md lists the required contents of SOURCE_DIRECTORY.');
  process.exit(1);
}
for (const target of requestedTargets.length > 0 ? requestedTargets : allTargets) {
  await TARGETS[target]();
}
