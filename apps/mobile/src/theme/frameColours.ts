import type { Body } from '@fellglow/core/sky/bodies';
import { colourOnScale } from './colour';

type Stop = readonly [sunElevationDeg: number, colours: readonly string[]];

// The colours of each stop: sky top, sky middle, sky at the skyline, far ridge, near ridge, halo.
const STOPS: Record<Body, readonly Stop[]> = {
  moon: [
    [-18, ['#090C24', '#141A42', '#2A2D60', '#1D1E42', '#07081A', '#C8CCF0']],
    [-10, ['#141C4C', '#27357A', '#4A5196', '#2A2A58', '#0E0D24', '#E4DDF0']],
    [-5, ['#27346F', '#565699', '#9A74A8', '#483A74', '#17132E', '#FFE9D0']],
    [-1, ['#35427F', '#8468A6', '#E59AAE', '#6A4A84', '#1E1836', '#FFE9D0']],
    [4, ['#3A5C9A', '#8C9AC4', '#F2C4AC', '#B0786C', '#2E2034', '#FFF1DC']],
    [14, ['#33649F', '#6E9FD0', '#BDD6E8', '#6C84A8', '#1E2E3E', '#EAF2FA']],
  ],
  sun: [
    [-1, ['#4A2C62', '#C8505A', '#FFAE5C', '#74304F', '#1B1124', '#FFC46A']],
    [4, ['#7A4450', '#DE8450', '#FFCE78', '#94503C', '#2A160F', '#FFDC94']],
    [10, ['#48648E', '#C4A98C', '#FBDA9C', '#8C6A58', '#2C2019', '#FFEFC0']],
    [22, ['#33649F', '#7CAAD4', '#D2E2EA', '#6C84A8', '#1E2E3E', '#FFF6DC']],
  ],
};

export const PHOTOGRAPHER_COLOUR = '#5B9BD5';
export const SUBJECT_COLOUR = '#C9915A';

/** The sky and land when facing `body`. */
export function getFrameColours(body: Body, sunElevationDeg: number) {
  const getColour = (index: number) =>
    colourOnScale(
      STOPS[body].map(([stopDeg, colours]) => [stopDeg, colours[index]] as const),
      sunElevationDeg,
    );
  return {
    sky: [getColour(0), getColour(1), getColour(2)],
    far: getColour(3),
    near: getColour(4),
    halo: getColour(5),
  };
}

export type FrameColours = ReturnType<typeof getFrameColours>;
