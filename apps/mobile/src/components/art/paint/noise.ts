import { mix } from '@fellglow/core/math/scalar';
import { series } from './shapes';

export type Random = () => number;

/** Evenly between -1 and 1. */
export const either = (random: Random) => random() * 2 - 1;

/** Between -1.5 and 1.5, and mostly near 0. */
export const bell = (random: Random) => random() + random() + random() - 1.5;

/** A broken line over 0 to 1, about -1 to 1 high, with `bends` big kinks and ever finer ones. */
export function cragNoise(random: Random, bends: number, octaves: number) {
  const layers = series(octaves, (_, octave) =>
    series(bends * 2.1 ** octave + 2, () => either(random) * 0.5 ** octave),
  );
  return (share: number) =>
    layers.reduce((sum, knots) => {
      const position = share * (knots.length - 2);
      const index = Math.floor(position);
      return sum + mix(knots[index], knots[index + 1], position - index);
    }, 0);
}

/** A smooth swell over 0 to 1, between -1 and 1 high. */
export function rollNoise(random: Random, crests: number) {
  const [first, second] = [random(), random()];
  const wave = (turns: number) => Math.sin(turns * 2 * Math.PI);
  return (share: number) =>
    0.7 * wave(share * crests + first) + 0.3 * wave(share * crests * 2.3 + second);
}
