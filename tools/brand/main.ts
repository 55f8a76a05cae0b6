import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { EMBLEM } from '@/components/brand/emblemShapes';
import { WHITE } from '@/theme/motifColours';
import { PALETTES } from '@/theme/tokens';
import { emblem, SKY, SUN_AND_MOUNTAIN, withRoundCorners } from './artwork';

interface BrandFile {
  name: string;
  pixels: number;
  artwork: string;
  /** Room on each side, in units of the emblem's grid. */
  margin?: number;
  /** The App Store refuses an icon with an alpha channel. */
  isOpaque?: boolean;
}

const FOLDER = new URL('../../apps/mobile/assets/brand/', import.meta.url);
/** Android shows the middle two thirds of an adaptive icon. */
const ADAPTIVE_MARGIN = EMBLEM.grid / 4;
const { light, dark } = PALETTES;

const FILES: BrandFile[] = [
  { name: 'icon', pixels: 1024, artwork: SKY + SUN_AND_MOUNTAIN, isOpaque: true },
  { name: 'adaptive-background', pixels: 432, artwork: SKY, margin: ADAPTIVE_MARGIN },
  { name: 'adaptive-foreground', pixels: 432, artwork: SUN_AND_MOUNTAIN, margin: ADAPTIVE_MARGIN },
  { name: 'adaptive-monochrome', pixels: 432, artwork: emblem(WHITE), margin: 28 },
  { name: 'notification', pixels: 96, artwork: emblem(WHITE) },
  { name: 'splash', pixels: 1024, artwork: emblem(light.brand), margin: 8 },
  { name: 'splash-dark', pixels: 1024, artwork: emblem(dark.brand, dark.art), margin: 8 },
  { name: 'favicon', pixels: 96, artwork: withRoundCorners(SKY + SUN_AND_MOUNTAIN) },
];

for (const { name, pixels, artwork, margin = 0, isOpaque } of FILES) {
  const side = EMBLEM.grid + 2 * margin;
  const frame = `width="${pixels}" height="${pixels}" viewBox="${-margin} ${-margin} ${side} ${side}"`;
  const image = sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${frame}>${artwork}</svg>`),
  );
  const file = fileURLToPath(new URL(`${name}.png`, FOLDER));
  await (isOpaque ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(file);
  console.log(file);
}
