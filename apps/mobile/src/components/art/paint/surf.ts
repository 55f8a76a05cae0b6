import { mix } from '@fellglow/core/math/scalar';
import { SURF, WHITE } from '@/theme/motifColours';
import { crestOf, groundUnder, type Canvas } from './canvas';
import { glow, soft, vertical, type Mark } from './marks';
import { bell, rollNoise, type Random } from './noise';
import { at, box, lens, merged, polyline, series, speck, type Point } from './shapes';

// The breaker has its own grid: the trough under its lip is the origin, and its crest is at -100.
const BREAKER =
  'M-420 0C-250-6-170-22-112-62C-80-85-50-101-14-100C26-99 58-74 64-30C52-58 30-70 10-64C-14-56-20-26 4-10C30 6 120 4 420 0V400H-420z';
const BARREL = 'M-30-80H30L58-44 66 8H-30z';

/** From behind the crest, over the lip, and down to where it lands. */
function alongLip(share: number): Point {
  const angleRad = mix(-2.15, 0.22, share);
  return [-12 + 76 * Math.cos(angleRad), -22 + 77 * Math.sin(angleRad)];
}

function foam(random: Random, count: number, scatter: number): string {
  const onLip = merged(count, (share) => {
    const [x, y] = alongLip(share);
    const spread = scatter * mix(0.25, 1.3, share);
    return speck(x + bell(random) * spread, y + bell(random) * spread);
  });
  const whitewater = merged(count, () => {
    const aside = bell(random);
    return speck(
      78 + aside * (26 + scatter),
      2 - random() * (1.5 - Math.abs(aside)) * (9 + 1.6 * scatter),
    );
  });
  return onLip + whitewater;
}

function breaker({ palette, random, detail }: Canvas): Mark[] {
  const { far, near, lit } = palette;
  const spray = soft(WHITE);
  const flowLines = merged(
    7,
    (share) =>
      `M${at(mix(-210, -4, share), mix(2, 6, share))}C${at(mix(-130, -48, share), mix(-16, -14, share))} ${at(mix(-90, -40, share), mix(-92, -70, share))} ${at(mix(-20, 14, share), mix(-94, -71, share))}`,
  );
  return [
    glow(spray, 0.55, { x: -60, y: -100, radiusX: 85, radiusY: 20, turnDeg: 4 }),
    { path: BARREL, ink: vertical(-70, 5, [0, near], [1, far]) },
    { path: BREAKER, ink: vertical(-100, 40, [0, SURF.crest], [0.42, far], [1, near]) },
    glow(soft(SURF.crest), 0.55, { x: -36, y: -66, radiusX: 44, radiusY: 22, turnDeg: -38 }),
    { path: flowLines, ink: vertical(-100, 6, [0, lit, 0.5], [1, lit, 0]), strokeWidth: 1 },
    glow(spray, 0.85, { x: 76, y: -20, radiusX: 58, radiusY: 44 }),
    { path: lens(90, 2, 105, 7), ink: lit, opacity: 0.8 },
    { path: foam(random, 70, 3), ink: lit, strokeWidth: 7, opacity: 0.9 },
    { path: foam(random, 130 * detail, 7), ink: WHITE, strokeWidth: 3.2, opacity: 0.9 },
    { path: foam(random, 240 * detail, 15), ink: WHITE, strokeWidth: 1.2, opacity: 0.75 },
  ];
}

export function surf(canvas: Canvas): Mark[] {
  const { width, height, horizonY, depth, palette, random } = canvas;
  const { far, near, lit } = palette;
  const troughY = horizonY + depth * 0.5;
  const scale = Math.min(troughY * 0.68, width * 0.52) / 100;
  const swellY = horizonY + depth * 0.74;
  const swell = crestOf(series(40, rollNoise(random, 1.2)), width, swellY, depth * 0.08);
  return [
    {
      path: box(0, horizonY, width, height),
      ink: vertical(horizonY, troughY, [0, SURF.horizon], [1, far]),
    },
    {
      marks: breaker(canvas),
      transform: `translate(${at(width * 0.44, troughY)}) scale(${scale.toFixed(3)})`,
    },
    {
      path: groundUnder(canvas, swell),
      ink: vertical(swellY - depth * 0.4, horizonY + depth, [0, far], [1, near]),
    },
    { path: polyline(swell), ink: lit, strokeWidth: 0.8, opacity: 0.3 },
  ];
}
