import { mix } from '@fellglow/core/math/scalar';
import { WHITE } from '@/theme/motifColours';
import type { Canvas } from './canvas';
import type { Mark } from './marks';
import { either } from './noise';
import { at, merged, polyline, series, speck, type Point } from './shapes';

const FLAKE_SIZES = [1.1, 1.9, 3];

export function snowfall({ width, horizonY, depth, random, detail }: Canvas): Mark[] {
  const groundY = horizonY + depth;
  return FLAKE_SIZES.map((size) => ({
    path: merged((width * groundY) / (700 * size * detail), () =>
      speck(random() * width, random() * groundY),
    ),
    ink: WHITE,
    strokeWidth: size * detail,
    opacity: 0.8,
  }));
}

const RIMED_TREES = [
  { across: 0.76, size: 1, firstOrder: 0 },
  { across: 0.5, size: 0.5, firstOrder: 2 },
];

/** Bare trees, white with rime. All branches of one thickness share a path. */
export function rimedTrees({ width, horizonY, depth, random, detail }: Canvas): Mark[] {
  const groundY = horizonY + depth;
  const orders = series(mix(3, 8, detail), (): string[] => []);

  function branch(from: Point, leanRad: number, length: number, order: number) {
    if (order === orders.length) return;
    const to: Point = [from[0] + Math.sin(leanRad) * length, from[1] - Math.cos(leanRad) * length];
    orders[order].push(polyline([from, to]));
    for (const side of order % 3 === 0 ? [-1, 0, 1] : [-1, 1]) {
      branch(
        to,
        leanRad + side * mix(0.25, 0.62, random()),
        length * mix(0.64, 0.8, random()),
        order + 1,
      );
    }
  }

  const trunk = Math.min(groundY * 0.21, width * 0.2);
  for (const { across, size, firstOrder } of RIMED_TREES) {
    branch([width * across, groundY], 0.06 * either(random), trunk * size, firstOrder);
  }
  return orders.map((branches, order) => ({
    path: branches.join(''),
    ink: WHITE,
    strokeWidth: 0.3 + 3 * detail * 0.6 ** order,
    opacity: 0.92,
  }));
}

export function rimedGrass({ width, horizonY, depth, random, detail }: Canvas): Mark[] {
  const path = merged(width / 2.5, () => {
    const blade = mix(5, 18, random() ** 2) * detail;
    return `M${at(random() * width, horizonY + depth)}q${at(0, -blade * 0.6)} ${at(either(random) * blade * 0.4, -blade)}`;
  });
  return [{ path, ink: WHITE, strokeWidth: 0.7, opacity: 0.7 }];
}
