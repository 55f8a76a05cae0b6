import { mix } from '@fellglow/core/math/scalar';
import { colourOnScale, mixColours } from '@/theme/colour';
import { CLOUD_SEA, LENTICULAR, RAIN_CLOUD, type CloudTints } from '@/theme/motifColours';
import type { Canvas } from './canvas';
import { glow, soft, vertical, type Mark } from './marks';
import { either, rollNoise } from './noise';
import { at, lens, merged, series } from './shapes';

/** Stepping by this share of the width spreads any number of things evenly, without a pattern. */
const GOLDEN_STEP = 0.618;

/** Streaks of high cloud, thinner, flatter and warmer toward the horizon. */
export function cirrus(canvas: Canvas, tints: CloudTints, count: number, opacity = 1): Mark[] {
  const { width, height, horizonY, summitY, palette, random, detail } = canvas;
  const lowestY = Math.min(mix(summitY, horizonY, 0.2), horizonY * 0.88);
  // A tall picture keeps its top clear, for a title.
  const highestY = lowestY * Math.min(0.62, Math.max(0.12, (height / width - 0.6) * 0.42));
  const scale = tints.map((tint, index) => [index / 2, tint] as const);

  return series(count * detail, (lowness, index) => {
    const reach = Math.max(width, height * 0.7) * mix(0.2, 0.36, random());
    const hump = Math.min(lowestY, width * 0.4) * mix(0.075, 0.023, lowness);
    const tint = colourOnScale(scale, lowness);
    const underside = mixColours(tint, tints[2], 0.55);
    const wisps = () =>
      merged(3 * detail, () =>
        lens(
          either(random) * reach * 0.7,
          either(random) * hump * 1.7,
          reach * mix(0.25, 0.75, random()),
          hump * mix(0.15, 0.45, random()),
        ),
      );
    const ink = vertical(
      -hump,
      hump * 0.4,
      [0, mixColours(tint, palette.sky[1], 0.55), 0.2],
      [0.6, tint, 0.75],
      [1, underside],
    );
    const centre = at(
      width * ((index * GOLDEN_STEP + 0.72) % 1),
      mix(highestY, lowestY, lowness ** 0.85),
    );
    return {
      transform: `translate(${centre}) rotate(${mix(-8, -2, lowness).toFixed(1)})`,
      marks: [
        glow(soft(tint), 0.45 * opacity, { x: 0, y: 0, radiusX: reach * 1.3, radiusY: hump * 3.4 }),
        { path: wisps(), ink: tint, opacity: 0.55 * opacity },
        { path: lens(0, 0, reach, hump), ink, opacity: 0.85 * opacity },
        { path: wisps(), ink: underside, opacity: 0.5 * opacity },
      ],
    };
  });
}

/** Each plate's length against the longest, from the lowest up. */
const LENTICULAR_PLATES = [0.66, 1, 0.82, 0.54];
const LENTICULAR_STACKS = [
  { across: 0.17, down: 0.55, size: 0.4 },
  { across: 0.6, down: 0.74, size: 1 },
];

export function lenticulars({ width, horizonY, rise }: Canvas): Mark[] {
  const room = horizonY - rise;
  return LENTICULAR_STACKS.flatMap(({ across, down, size }) => {
    const thickness = Math.min(room * 0.15, width * 0.06) * size;
    const longest = width * 0.31 * size;
    const plates = LENTICULAR_PLATES.map((length, index) => {
      const x = width * across + index * longest * 0.05;
      const y = room * down - index * thickness * 0.72;
      const to = (side: number, up: number) => at(x + side * longest * length, y - up * thickness);
      return {
        path: `M${to(-1, 0)}C${to(-0.6, 0.35)} ${to(-0.45, 1)} ${to(0, 1)}S${to(0.7, 0.3)} ${to(1, 0)}Q${to(0, -1)} ${to(-1, 0)}z`,
        ink: vertical(
          y - thickness,
          y + thickness / 2,
          [0, LENTICULAR.top],
          [0.55, LENTICULAR.flank],
          [1, LENTICULAR.belly],
        ),
      };
    });
    const halo = {
      x: width * across,
      y: room * down - thickness,
      radiusX: longest * 1.5,
      radiusY: thickness * 4,
    };
    return [glow(soft(LENTICULAR.flank), 0.35, halo), ...plates];
  });
}

/** A line of rounded billows across the picture; a negative `bulge` hangs them downward. */
function billows({ width, random }: Canvas, y: number, size: number, bulge: number): string {
  const swell = rollNoise(random, 1.3);
  const levelAt = (x: number) => y + swell(x / width) * size * 0.2;
  let x = -random() * size;
  let path = `M${at(x, levelAt(x))}`;
  while (x < width) {
    const span = size * mix(0.35, 1.7, random() ** 1.5);
    const lift = span * bulge;
    path += `C${at(x + span * 0.18, levelAt(x) - lift)} ${at(x + span * 0.78, levelAt(x + span) - lift)} `;
    x += span;
    path += at(x, levelAt(x));
  }
  return path;
}

/** Cloud seen from above, lapping at the far range. */
export function cloudSea(canvas: Canvas): Mark[] {
  const { width, height, horizonY, rise, depth, detail } = canvas;
  const { farTop, nearTop, farShade, nearShade } = CLOUD_SEA;
  const shoreY = horizonY - rise * 0.08;
  const banks = series(6 * detail, (nearness) => {
    const y = shoreY + depth * 0.78 * nearness ** 1.5;
    const size = mix(9, 36, nearness) * detail;
    return {
      path: `${billows(canvas, y, size, 0.24)}V${height}H0z`,
      ink: vertical(
        y - size * 0.25,
        y + depth * mix(0.12, 0.36, nearness),
        [0, mixColours(farTop, nearTop, nearness)],
        [1, mixColours(farShade, nearShade, nearness)],
      ),
    };
  });
  return [
    ...banks,
    glow(soft(farTop), 0.75, {
      x: width / 2,
      y: shoreY,
      radiusX: width * 0.8,
      radiusY: rise * 0.22,
    }),
  ];
}

/** Low cloud seen from below, down to `cover` of the sky. */
export function cloudDeck(canvas: Canvas, cover: number): Mark[] {
  const { horizonY, detail } = canvas;
  return series(4, (nearness) => {
    const y = horizonY * cover * mix(1, 0.22, nearness ** 1.2);
    return {
      path: `${billows(canvas, y, mix(34, 70, nearness) * detail, -0.11)}V0H0z`,
      ink: vertical(y * 0.4, y * 1.1, [0, RAIN_CLOUD.shade, 0.3], [1, RAIN_CLOUD.shade]),
      opacity: mix(0.12, 0.3, nearness),
    };
  });
}
