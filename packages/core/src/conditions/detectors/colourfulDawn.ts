import type { Detector } from '../engine/detector';
import { detectTwilightColour } from '../light/twilightColour';

/** Cloud glowing orange, red or pink before sunrise. */
export const colourfulDawn: Detector = {
  version: 1,
  schedule: 'daily',
  detect: (context, day) => detectTwilightColour(context, day, 'morning'),
};
