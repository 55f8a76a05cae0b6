import { mix } from '@fellglow/core/math/scalar';
import { mixColours } from '@/theme/colour';
import { groundUnder, pointAlong, type Canvas } from './canvas';
import { vertical, type Mark } from './marks';
import { either, type Random } from './noise';
import { polygon, series, type Point } from './shapes';

/** A rocky edge from one point to another, without the first. */
function zigzag(random: Random, [fromX, fromY]: Point, [toX, toY]: Point, sway: number): Point[] {
  const steps = Math.max(3, Math.round(Math.abs(toY - fromY) / 3.5));
  let drift = 0;
  return series(steps, (_, index) => {
    const share = (index + 1) / steps;
    drift = 0.6 * drift + sway * either(random);
    return [
      mix(fromX, toX, share) + drift * Math.sin(share * Math.PI) ** 0.5,
      mix(fromY, toY, share),
    ];
  });
}

/** The stretches of a crest that climb from a col to a summit, the highest within `reach` points. */
function climbsOf(crest: Point[], reach: number): Point[][] {
  const climbs: Point[][] = [];
  let col = 0;
  crest.forEach(([, y], index) => {
    if (y >= crest[col][1]) col = index;
    const around = crest.slice(Math.max(0, index - reach), index + reach + 1);
    if (index === col || around.some(([, otherY]) => otherY < y)) return;
    climbs.push(crest.slice(col, index + 1));
    col = index;
  });
  return climbs;
}

/** The slope under a climb, between the spur that falls from its summit and the gully of its col. */
function faceUnder({ random, detail }: Canvas, climb: Point[], fall: number): string {
  const col = climb[0];
  const summit = climb[climb.length - 1];
  const awayFromLight = Math.sign(summit[0] - col[0]);
  const knee: Point = [
    summit[0] + awayFromLight * fall * mix(-0.25, 0.1, random()),
    summit[1] + fall * 0.35,
  ];
  const toe: Point = [
    summit[0] + awayFromLight * fall * mix(0.1, 0.55, random()),
    summit[1] + fall,
  ];
  const heel: Point = [mix(col[0], toe[0], 0.35), Math.max(col[1], toe[1] - fall * 0.2)];
  const sway = 3 * detail;
  return polygon([
    ...climb,
    ...zigzag(random, summit, knee, sway),
    ...zigzag(random, knee, toe, sway),
    ...zigzag(random, toe, heel, sway),
    ...zigzag(random, heel, col, sway),
  ]);
}

/** Slanting splinters of rock, scattered under the crest. */
function ribs({ crest, horizonY, width, random, detail }: Canvas, slant: number): string {
  return series(width / 11, (share) => {
    const [x, crestY] = pointAlong(crest, mix(share, random(), 0.08));
    const wall = horizonY - crestY;
    const top: Point = [x, crestY + wall * mix(0.06, 0.6, random())];
    const fall = wall * mix(0.2, 0.5, random());
    const tip: Point = [x + slant * fall * mix(0.6, 1.3, random()), top[1] + fall];
    const elbow: Point = [x + slant * fall * mix(-0.1, 0.2, random()), top[1] + fall * 0.5];
    const sway = 1.6 * detail;
    return polygon([
      ...zigzag(random, top, tip, sway),
      ...zigzag(random, tip, elbow, sway),
      ...zigzag(random, elbow, top, sway),
    ]);
  }).join('');
}

interface Lighting {
  from?: 'left' | 'right';
  /** How far down the range the light reaches: 1 is its foot. */
  reach?: number;
  /** A colour over the whole of the summits. */
  blush?: string;
}

/** The far range. Only its outline is known, so spurs and gullies are drawn from its summits. */
export function farRange(
  canvas: Canvas,
  { from = 'left', reach = 1.1, blush }: Lighting = {},
): Mark[] {
  const { crest, summitY, horizonY, depth, palette, skyline } = canvas;
  const { far, lit, sky } = palette;
  const outline = groundUnder(canvas, crest);
  const haze = mixColours(far, sky[2], 0.38);
  const body = {
    path: outline,
    ink: vertical(summitY, horizonY + depth / 4, [0.2, far], [1, haze]),
  };
  if (skyline.ground === 'plain') return [body];

  const fading = (colour: string) =>
    vertical(
      summitY,
      mix(summitY, horizonY, reach),
      [0, colour],
      [0.5, colour, 0.7],
      [1, colour, 0],
    );
  const light = fading(lit);
  const fromLight = from === 'left' ? crest : [...crest].reverse();
  const towardLight = from === 'left' ? -1 : 1;
  const faces = (reachShare: number, fallShare: number) =>
    climbsOf(fromLight, Math.ceil(crest.length * reachShare))
      .map((climb) => faceUnder(canvas, climb, fallShare * (horizonY - climb[climb.length - 1][1])))
      .join('');

  const marks = [
    ...(blush ? [{ path: outline, ink: fading(blush) }] : []),
    { path: faces(0.035, 1.05), ink: light, opacity: 0.62 },
    { path: faces(0.008, 0.4), ink: light, opacity: 0.35 },
    { path: ribs(canvas, towardLight), ink: light, opacity: 0.42 },
    { path: ribs(canvas, towardLight), ink: fading(far), opacity: 0.55 },
  ];
  return [body, { clip: outline, marks }];
}
