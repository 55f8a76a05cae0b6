import { ALPENGLOW, CIRRUS, SUN, WINTER_FIR } from '@/theme/motifColours';
import type { Scene } from '@/theme/scenePalettes';
import type { Canvas } from './canvas';
import { cirrus, cloudDeck, cloudSea, lenticulars } from './clouds';
import { foggyRidges, foreground, NEAREST_RIDGE, ridge } from './land';
import type { Mark } from './marks';
import { aurora, milkyWay, stars } from './night';
import { rainbow, spectre } from './optics';
import { farRange } from './range';
import { clearSky, horizonGlow, lowSun } from './sky';
import { surf } from './surf';
import { mirroredInLake, steam } from './water';
import { rimedGrass, rimedTrees, snowfall } from './winter';

interface Composition {
  /** Where the far range stands and how high it rises, as shares of the height. */
  horizon?: number;
  rise?: number;
  /** From the back to the front. */
  layers(canvas: Canvas): Mark[][];
}

export const COMPOSITIONS: Record<Scene, Composition> = {
  colourfulDawn: {
    layers: (on) => [
      clearSky(on),
      horizonGlow(on, 0.26),
      cirrus(on, CIRRUS.dawn, 9),
      farRange(on),
      foreground(on),
    ],
  },
  afterglow: {
    layers: (on) => [
      clearSky(on),
      horizonGlow(on, 0.34, SUN.dusk),
      cirrus(on, CIRRUS.dusk, 10),
      farRange(on),
      foreground(on),
    ],
  },
  goldenLight: {
    layers: (on) => [
      clearSky(on),
      lowSun(on, 0.16),
      cirrus(on, CIRRUS.gold, 4, 0.6),
      farRange(on),
      foreground(on),
    ],
  },
  alpenglow: {
    rise: 0.38,
    layers: (on) => [
      clearSky(on),
      cirrus(on, CIRRUS.mauve, 3, 0.35),
      farRange(on, { reach: 0.75, blush: ALPENGLOW }),
      foreground(on),
    ],
  },
  cloudInversion: {
    horizon: 0.64,
    layers: (on) => [
      clearSky(on),
      horizonGlow(on, 0.95),
      cirrus(on, CIRRUS.pearl, 4, 0.55),
      farRange(on, { from: 'right' }),
      cloudSea(on),
      ridge(on, NEAREST_RIDGE, { foot: 1.04, wood: true }),
    ],
  },
  groundFog: {
    horizon: 0.62,
    rise: 0.24,
    layers: (on) => [
      clearSky(on),
      lowSun(on, 0.8),
      farRange(on, { from: 'right' }),
      foggyRidges(on),
    ],
  },
  steamFog: {
    horizon: 0.6,
    layers: (on) => [
      mirroredInLake(on, [clearSky(on), lowSun(on, 0.88), farRange(on, { from: 'right' })]),
      steam(on),
    ],
  },
  reflectingWater: {
    horizon: 0.56,
    layers: (on) => [
      mirroredInLake(on, [clearSky(on), cirrus(on, CIRRUS.pearl, 4, 0.55), farRange(on)]),
    ],
  },
  hoarfrost: {
    horizon: 0.68,
    layers: (on) => [
      clearSky(on),
      lowSun(on, 0.2),
      farRange(on, { reach: 0.6 }),
      foreground(on),
      rimedTrees(on),
      rimedGrass(on),
    ],
  },
  freshSnow: {
    horizon: 0.7,
    rise: 0.38,
    layers: (on) => [
      clearSky(on),
      farRange(on, { reach: 1.8 }),
      foreground(on, { wood: WINTER_FIR }),
      snowfall(on),
    ],
  },
  lenticularClouds: {
    layers: (on) => [clearSky(on), lenticulars(on), farRange(on), foreground(on)],
  },
  brockenSpectre: {
    horizon: 0.34,
    rise: 0.17,
    layers: (on) => [
      clearSky(on),
      farRange(on),
      cloudSea(on),
      spectre(on),
      ridge(on, NEAREST_RIDGE, { foot: 1.08 }),
    ],
  },
  rainbow: {
    rise: 0.22,
    layers: (on) => [clearSky(on), cloudDeck(on, 0.4), rainbow(on), farRange(on), foreground(on)],
  },
  bigSurf: {
    horizon: 0.62,
    layers: (on) => [clearSky(on), lowSun(on, 0.86), cirrus(on, CIRRUS.pearl, 4, 0.45), surf(on)],
  },
  milkyWay: {
    horizon: 0.78,
    rise: 0.16,
    layers: (on) => [clearSky(on), stars(on), milkyWay(on), farRange(on), foreground(on)],
  },
  aurora: {
    horizon: 0.78,
    rise: 0.22,
    layers: (on) => [clearSky(on), stars(on), aurora(on), farRange(on), foreground(on)],
  },
  overcast: {
    layers: (on) => [clearSky(on), cloudDeck(on, 0.62), farRange(on), foreground(on)],
  },
};
