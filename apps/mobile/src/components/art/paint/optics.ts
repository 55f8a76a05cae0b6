import { GLORY, RAIN_CLOUD, SPECTRUM, WHITE } from '@/theme/motifColours';
import type { Canvas } from './canvas';
import { glow, radial, vertical, type Mark, type Stop } from './marks';
import { at, disc, merged } from './shapes';

function bow(colours: string[], innerLight: number) {
  const bands = colours.map((colour, index): Stop => [0.89 + index * 0.018, colour, 0.85]);
  return radial([0.5, WHITE, 0], [0.87, WHITE, innerLight], ...bands, [
    1,
    colours[colours.length - 1],
    0,
  ]);
}

const PRIMARY_BOW = bow(SPECTRUM, 0.22);
const SECONDARY_BOW = bow([...SPECTRUM].reverse(), 0);

export function rainbow({ width, horizonY, random, detail }: Canvas): Mark[] {
  const radiusX = Math.min(horizonY * 1.03, width * 0.72);
  const centre = { x: width * 0.55, y: horizonY + radiusX * 0.22 };
  const shower = merged(
    (width * horizonY) / 900,
    () =>
      `M${at(random() ** 2 * width * 0.6, random() * horizonY)}l${at(-3 * detail, 12 * detail)}`,
  );
  return [
    glow(PRIMARY_BOW, 0.85, { ...centre, radiusX }),
    glow(SECONDARY_BOW, 0.2, { ...centre, radiusX: radiusX * 1.24 }),
    { path: shower, ink: RAIN_CLOUD.rain, strokeWidth: 0.6, opacity: 0.22 },
  ];
}

const GLORY_RINGS = radial(
  ...GLORY.rings.map((colour, index, { length }): Stop => {
    const outward = index / (length - 1);
    return [outward, colour, 1 - outward ** 2];
  }),
);

/** The watcher's shadow, in a glory of radius 50 that is centred on its head. */
const FIGURE = `${disc(0, 0, 3.8)}M-1.6 3.4V5Q-7 5.5-8 11L-13 31H-9.5L-6 18-7 33-24 92H-7L0 42 7 92H24L7 33 6 18 9.5 31H13L8 11Q7 5.5 1.6 5V3.4z`;
const FIGURE_INK = vertical(
  0,
  92,
  [0, GLORY.shadow, 0.85],
  [0.5, GLORY.shadow, 0.5],
  [1, GLORY.shadow, 0],
);

export function spectre({ width, horizonY, depth }: Canvas): Mark[] {
  const radiusX = Math.min(depth * 0.52, width * 0.36);
  const [x, y] = [width * 0.52, horizonY + depth * 0.3];
  const transform = `translate(${at(x, y)}) scale(${(radiusX / 50).toFixed(2)})`;
  return [glow(GLORY_RINGS, 1, { x, y, radiusX }), { path: FIGURE, ink: FIGURE_INK, transform }];
}
