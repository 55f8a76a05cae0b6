import type { ScenePalette } from '@/theme/scenePalettes';
import type { Random } from './noise';
import { polygon, type Point } from './shapes';
import type { Heights, Skyline } from './skyline';

/** What every painter works from. Lengths are in points, and y runs down from the top. */
export interface Canvas {
  width: number;
  height: number;
  /** The foot of the far range. */
  horizonY: number;
  /** How high a full-sized far range stands. */
  rise: number;
  /** The room for the ground, from the horizon down. */
  depth: number;
  /** The far range's outline, from left to right. */
  crest: Point[];
  summitY: number;
  /** Scales small things such as trees: 1 on a card, and about half on a thumbnail. */
  detail: number;
  palette: ScenePalette;
  skyline: Skyline;
  random: Random;
}

export function crestOf(heights: Heights, width: number, footY: number, rise: number): Point[] {
  const step = width / (heights.length - 1);
  return heights.map((height, index) => [index * step, footY - height * rise]);
}

export function pointAlong(crest: Point[], share: number): Point {
  return crest[Math.round(share * (crest.length - 1))];
}

export function groundUnder({ width, height }: Canvas, crest: Point[]): string {
  return polygon([...crest, [width, height], [0, height]]);
}
