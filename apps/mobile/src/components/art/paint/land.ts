import { mix } from '@fellglow/core/math/scalar';
import { mixColours } from '@/theme/colour';
import { MIST } from '@/theme/motifColours';
import { crestOf, groundUnder, type Canvas } from './canvas';
import { glow, soft, vertical, type Mark } from './marks';
import { box, series } from './shapes';
import { firs, groves } from './trees';
import { openSea } from './water';

/** `foot` is a share of the ground's depth; `nearness` mixes the far colour into the near one. */
const RIDGES = [
  { foot: 0.26, nearness: 0.42, treeHeight: 7 },
  { foot: 0.54, nearness: 0.74, treeHeight: 13 },
  { foot: 0.88, nearness: 1, treeHeight: 22 },
];
export const NEAREST_RIDGE = RIDGES.length - 1;

interface RidgeOptions {
  foot?: number;
  /** Plants firs: in this colour, or in the ridge's own. */
  wood?: string | true;
}

export function ridge(canvas: Canvas, index: number, options: RidgeOptions = {}): Mark[] {
  const { width, horizonY, depth, palette, skyline } = canvas;
  const { nearness, treeHeight, foot, wood } = { ...RIDGES[index], ...options };
  const footY = horizonY + depth * foot;
  const rise = Math.min(depth * 0.38, width * 0.1);
  const crest = crestOf(skyline.nearer[index], width, footY, rise);
  const colour = mixColours(palette.far, palette.near, nearness);
  const hazy = mixColours(colour, palette.sky[2], index === NEAREST_RIDGE ? 0 : 0.14);
  const ink = vertical(footY - rise * 0.6, footY + depth / 4, [0, colour], [1, hazy]);
  const slope = { path: groundUnder(canvas, crest), ink };

  if (wood) {
    const firInk = wood === true ? colour : mixColours(palette.far, wood, nearness);
    return [slope, { path: firs(canvas, crest, treeHeight), ink: firInk }];
  }
  if (skyline.ground !== 'plain' || index === NEAREST_RIDGE) return [slope];
  return [{ path: groves(canvas, crest, treeHeight), ink: colour }, slope];
}

/** Everything between the far range and the viewer. */
export function foreground(canvas: Canvas, options?: RidgeOptions): Mark[] {
  return canvas.skyline.ground === 'sea'
    ? [...openSea(canvas), ...ridge(canvas, NEAREST_RIDGE, options)]
    : RIDGES.flatMap((_, index) => ridge(canvas, index, options));
}

/** Wooded ridges with fog lying in the hollow behind each. */
export function foggyRidges(canvas: Canvas): Mark[] {
  const { width, height, horizonY, depth, random } = canvas;
  const wisp = soft(MIST);
  return RIDGES.flatMap(({ foot }, index) => {
    const bedY = horizonY + depth * (foot - 0.1);
    const topY = bedY - depth * mix(0.6, 0.3, foot);
    const ink = vertical(topY, bedY, [0, MIST, 0], [1, MIST, 0.92]);
    const wisps = series(3, () =>
      glow(wisp, 0.75, {
        x: random() * width,
        y: mix(topY, bedY, 0.5),
        radiusX: width * 0.3,
        radiusY: depth * 0.12,
      }),
    );
    return [
      { path: box(0, topY, width, height), ink },
      ...wisps,
      ...ridge(canvas, index, { wood: true }),
    ];
  });
}

/** Darkens the foot of the picture for text: with a wooded bank if it is pale, or else a shade. */
export function captionGround(canvas: Canvas, captionHeight: number): Mark[] {
  const { width, height, palette, skyline, detail } = canvas;
  const { bank, near } = palette;
  const captionY = height - captionHeight;
  if (bank) {
    const crest = crestOf(skyline.nearer[NEAREST_RIDGE], width, captionY + 2, 10 * detail);
    return [groundUnder(canvas, crest), firs(canvas, crest, 15)].map((path) => ({
      path,
      ink: bank,
    }));
  }
  const topY = captionY - 18;
  const ink = vertical(topY, height, [0, near, 0], [0.4, near, 0.62], [1, near, 0.95]);
  return [{ path: box(0, topY, width, height), ink }];
}
