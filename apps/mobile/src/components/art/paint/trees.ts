import { mix } from '@fellglow/core/math/scalar';
import { pointAlong, type Canvas } from './canvas';
import { either, rollNoise, type Random } from './noise';
import { disc, merged, polygon, series, type Point } from './shapes';

function fir(random: Random, [x, groundY]: Point, height: number): string {
  const tiers = Math.max(3, Math.round(height / 4));
  const side = (direction: number) =>
    series(tiers, (_, index): Point[] => {
      const down = (index + 1) / tiers;
      const reach = direction * height * 0.24 * down * mix(0.8, 1.2, random());
      const y = groundY - height * (0.92 - down);
      return [
        [x + reach, y],
        [x + reach * 0.45, y - height * 0.03],
      ];
    }).flat();
  return polygon([[x, groundY - height], ...side(1), ...side(-1).reverse()]);
}

/** Stands of firs along a crest, tallest in their middles, with clearings between. */
export function firs({ width, random, detail }: Canvas, crest: Point[], tallest: number): string {
  const thickness = rollNoise(random, 2.2);
  return merged(width / (tallest * detail * 0.3), (share) => {
    const growth = thickness(share) + 0.35 * either(random);
    if (growth < -0.1) return '';
    const height = tallest * detail * mix(0.4, 0.9, growth) * mix(0.75, 1.1, random());
    return fir(random, pointAlong(crest, share), height);
  });
}

/** Hedges and copses, which give flat land its scale. */
export function groves({ width, random, detail }: Canvas, crest: Point[], tallest: number): string {
  const thickness = rollNoise(random, 2.6);
  return merged(width / 2.5, (share) => {
    const growth = thickness(share) - 0.25;
    if (growth < 0) return '';
    const [x, y] = pointAlong(crest, share);
    const radius = tallest * detail * mix(0.2, 0.6, growth) * mix(0.5, 1.1, random());
    return disc(x, y - radius * random(), radius);
  });
}
