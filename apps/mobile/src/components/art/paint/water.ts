import { mix } from '@fellglow/core/math/scalar';
import { mixColours } from '@/theme/colour';
import { MIST } from '@/theme/motifColours';
import { crestOf, groundUnder, type Canvas } from './canvas';
import { glow, soft, vertical, type Mark } from './marks';
import { at, box, lens, merged, series } from './shapes';
import { firs } from './trees';

function ripples({ width, horizonY, depth, palette, random, detail }: Canvas, count: number): Mark {
  const path = merged(count * detail, (nearness) =>
    lens(
      random() * width,
      horizonY + depth * mix(0.06, 1, nearness ** 1.6),
      width * mix(0.03, 0.12, random()),
      mix(0.5, 1.1, nearness),
    ),
  );
  return { path, ink: palette.sky[3], opacity: 0.4 };
}

export function openSea(canvas: Canvas): Mark[] {
  const { width, height, horizonY, depth, palette } = canvas;
  const { sky, far } = palette;
  const ink = vertical(
    horizonY,
    horizonY + depth,
    [0, mixColours(sky[2], far, 0.45)],
    [0.7, mixColours(sky[0], far, 0.5)],
  );
  return [{ path: box(0, horizonY, width, height), ink }, ripples(canvas, 44)];
}

/** Adds a wooded far shore to the scenery, and mirrors it all in still water. */
export function mirroredInLake(canvas: Canvas, scenery: Mark[][]): Mark[] {
  const { width, height, horizonY, depth, palette, skyline, detail } = canvas;
  const { near } = palette;
  const shore = crestOf(skyline.nearer[0], width, horizonY - 0.5, 3 * detail);
  const shoreMarks = [groundUnder(canvas, shore), firs(canvas, shore, 8)].map((path) => ({
    path,
    ink: near,
  }));
  const upright = {
    marks: [...scenery.flat(), ...shoreMarks],
    clip: box(0, 0, width, horizonY + 0.5),
  };
  const lake = box(0, horizonY, width, height);
  return [
    { path: lake, ink: palette.sky[0] },
    upright,
    { marks: [upright], transform: `matrix(1 0 0 -1 ${at(0, 2 * horizonY)})` },
    { path: lake, ink: vertical(horizonY, horizonY + depth, [0, near, 0.16], [1, near, 0.55]) },
    ripples(canvas, 12),
  ];
}

/** A bed of mist on the water, with wisps curling up from it. */
export function steam({ width, horizonY, depth, rise, random, detail }: Canvas): Mark[] {
  const mist = soft(MIST);
  const bed = series(9, (share, index) =>
    glow(mist, 0.7, {
      x: width * share,
      y: horizonY + depth * (index % 2 ? 0.3 : 0.08),
      radiusX: width * 0.26,
      radiusY: rise * 0.3,
    }),
  );
  const wisps = series(30 * detail, (share) =>
    glow(mist, mix(0.25, 0.5, random()), {
      x: width * mix(share, random(), 0.12),
      y: horizonY + depth * mix(-0.12, 0.35, random()),
      radiusX: width * mix(0.012, 0.035, random()),
      radiusY: rise * mix(0.3, 0.7, random()),
      turnDeg: mix(10, 34, random()),
    }),
  );
  return [...bed, ...wisps];
}
