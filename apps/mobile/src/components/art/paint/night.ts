import { mix } from '@fellglow/core/math/scalar';
import { AURORA, GALAXY, WHITE } from '@/theme/motifColours';
import type { Canvas } from './canvas';
import { glow, soft, vertical, type Mark } from './marks';
import { bell, rollNoise } from './noise';
import { at, box, merged, polygon, series, speck, type Point } from './shapes';

const STAR_CLASSES = [
  { share: 0.66, strokeWidth: 0.7, opacity: 0.5 },
  { share: 0.29, strokeWidth: 1, opacity: 0.75 },
  { share: 0.05, strokeWidth: 1.7, opacity: 0.95 },
];
const MOST_STARS = 900;

function starField(count: number, place: () => Point): Mark[] {
  return STAR_CLASSES.map(({ share, ...stroke }) => ({
    path: merged(Math.min(count, MOST_STARS) * share, () => speck(...place())),
    ink: WHITE,
    ...stroke,
  }));
}

export function stars({ width, horizonY, random }: Canvas): Mark[] {
  return starField((width * horizonY) / 240, () => [random() * width, random() ** 1.2 * horizonY]);
}

/** Drawn upright round the galactic centre, and then leant over. */
export function milkyWay({ width, horizonY, rise, random, detail }: Canvas): Mark[] {
  const length = horizonY * 1.25;
  const girth = Math.min(horizonY * 0.25, width * 0.2);
  const [starlight, dust] = [soft(GALAXY.core), soft(GALAXY.dust)];
  const along = (share: number) => length * mix(0.3, -0.85, share);

  const starClouds = series(14 * detail, (share) =>
    glow(starlight, mix(0.32, 0.16, share), {
      x: bell(random) * girth * 0.5,
      y: along(share),
      radiusX: girth * mix(0.4, 0.75, random()),
      radiusY: girth * mix(0.7, 1.3, random()),
    }),
  );
  const dustLanes = series(16 * detail, (share) =>
    glow(dust, 0.55, {
      x: girth * (0.14 * Math.sin(share * 14) + 0.18 * bell(random)),
      y: along(share),
      radiusX: girth * mix(0.1, 0.24, random()),
      radiusY: girth * mix(0.5, 1, random()),
      turnDeg: bell(random) * 18,
    }),
  );
  const band = [
    glow(soft(GALAXY.halo), 0.5, {
      x: 0,
      y: -length * 0.3,
      radiusX: girth * 2.1,
      radiusY: length * 1.1,
    }),
    glow(soft(GALAXY.bulge), 0.6, { x: 0, y: 0, radiusX: girth * 1.8, radiusY: length * 0.55 }),
    glow(starlight, 0.8, { x: 0, y: 0, radiusX: girth * 0.9, radiusY: length * 0.24 }),
    ...starClouds,
    ...dustLanes,
    ...starField((length * girth) / 10, () => [bell(random) * girth * 1.2, along(random())]),
  ];
  return [
    glow(soft(GALAXY.airglow), 0.5, {
      x: width * 0.8,
      y: horizonY,
      radiusX: width / 2,
      radiusY: rise * 1.8,
    }),
    { marks: band, transform: `translate(${at(width * 0.34, horizonY * 0.66)}) rotate(34)` },
  ];
}

/** One panel of a curtain is drawn from -100 at its top to 0 at its hem. */
const CURTAIN_INK = vertical(
  -100,
  0,
  [0, AURORA.fringe, 0],
  [0.35, AURORA.upper, 0.3],
  [0.72, AURORA.body, 0.6],
  [0.91, AURORA.hem, 0.95],
  [1, AURORA.body, 0],
);

/** A gradient cannot bend, so the curtain is a row of panels, each sheared along the hem. */
function curtain(
  { width, horizonY, random, detail }: Canvas,
  down: number,
  brightness: number,
): Mark[] {
  const fold = rollNoise(random, 1.15);
  const sway = Math.min(horizonY, width * 0.6) * 0.14;
  const hemY = (x: number) => horizonY * down + sway * (fold(x / width) - x / width);
  const span = Math.round(12 * detail);
  const ray = () => {
    const [x, half] = [random() * span, mix(0.6, 2.4, random()) * detail];
    return polygon([
      [x - half, 0],
      [x, -mix(80, 150, random())],
      [x + half, 0],
    ]);
  };

  return series(width / span, (share, index): Mark[] => {
    const x = index * span;
    const shear = ((hemY(x + span) - hemY(x)) / span).toFixed(3);
    const transform = `matrix(1 ${shear} 0 ${(horizonY / 190).toFixed(3)} ${at(x, hemY(x))})`;
    const opacity = brightness * mix(0.2, 1, Math.sin(share * Math.PI));
    return [
      { path: box(0, -100, span, 100), ink: CURTAIN_INK, transform, opacity: opacity * 0.75 },
      { path: merged(2, ray), ink: CURTAIN_INK, transform, opacity: opacity * 0.4 },
    ];
  }).flat();
}

export function aurora(canvas: Canvas): Mark[] {
  const { width, horizonY } = canvas;
  const wash = { x: width / 2, y: horizonY * 0.6, radiusX: width * 0.6, radiusY: horizonY * 0.45 };
  return [
    glow(soft(AURORA.body), 0.35, wash),
    ...curtain(canvas, 0.42, 0.45),
    ...curtain(canvas, 0.62, 1),
  ];
}
