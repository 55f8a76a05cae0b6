import type { Detector } from '../engine/detector';
import { detectTwilightColour } from '../light/twilightColour';

/** Cloud glowing orange, red or pink after sunset. */
export const afterglow: Detector = {
  version: 1,
  schedule: 'daily',
  detect: (context, day) => detectTwilightColour(context, day, 'evening'),
};
