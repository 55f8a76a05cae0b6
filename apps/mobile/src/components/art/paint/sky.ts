import { mix } from '@fellglow/core/math/scalar';
import { SUN } from '@/theme/motifColours';
import { pointAlong, type Canvas } from './canvas';
import { glow, soft, vertical, type Mark } from './marks';
import { box, disc } from './shapes';

const SKY_STOPS = [0, 0.38, 0.72, 1];

export function clearSky({ width, height, horizonY, summitY, palette }: Canvas): Mark[] {
  const stops = palette.sky.map((colour, index) => [SKY_STOPS[index], colour] as const);
  return [
    { path: box(0, 0, width, height), ink: vertical(0, mix(horizonY, summitY, 0.25), ...stops) },
  ];
}

/** The light of a sun that is just out of sight. `across` is a share of the width. */
export function horizonGlow(
  { width, horizonY, summitY, rise }: Canvas,
  across: number,
  colour = SUN.halo,
): Mark[] {
  const y = mix(horizonY, summitY, 0.4);
  return [
    glow(soft(colour), 0.95, { x: width * across, y, radiusX: width * 0.6, radiusY: rise * 1.6 }),
  ];
}

/** Stands just clear of the skyline, however high that is. */
export function lowSun({ crest, rise, detail }: Canvas, across: number): Mark[] {
  const [x, crestY] = pointAlong(crest, across);
  const radius = 9 * detail;
  const y = crestY - radius - rise * 0.32;
  return [
    glow(soft(SUN.halo), 0.85, { x, y, radiusX: rise * 2.3, radiusY: rise * 1.8 }),
    glow(soft(SUN.disc), 0.9, { x, y, radiusX: radius * 3.4 }),
    { path: disc(x, y, radius), ink: SUN.disc },
  ];
}
