import { at, disc } from './shapes';

export type Stop = readonly [offset: number, colour: string, opacity?: number];

export type Gradient =
  | { kind: 'vertical'; stops: Stop[]; top: number; bottom: number }
  | { kind: 'radial'; stops: Stop[] };

/** One SVG path: stroked if it has a stroke width, otherwise filled. */
export interface Shape {
  path: string;
  ink: string | Gradient;
  opacity?: number;
  strokeWidth?: number;
  transform?: string;
}

export interface Group {
  marks: Mark[];
  clip?: string;
  transform?: string;
}

/** Painters return marks from the back to the front. */
export type Mark = Shape | Group;

/** Radial gradients lie round the origin with this radius, and are moved with their shape. */
export const RADIAL_RADIUS = 100;
const RADIAL_DISC = disc(0, 0, RADIAL_RADIUS);

export function vertical(top: number, bottom: number, ...stops: Stop[]): Gradient {
  return { kind: 'vertical', stops, top, bottom };
}

export const radial = (...stops: Stop[]): Gradient => ({ kind: 'radial', stops });

/** Stands in for a blur, which is slow on phones. Shapes that share one share its definition. */
export const soft = (colour: string) =>
  radial([0, colour], [0.35, colour, 0.62], [0.7, colour, 0.16], [1, colour, 0]);

export interface Oval {
  x: number;
  y: number;
  radiusX: number;
  radiusY?: number;
  turnDeg?: number;
}

export function glow(ink: Gradient, opacity: number, oval: Oval): Shape {
  const { x, y, radiusX, radiusY = radiusX, turnDeg = 0 } = oval;
  const scale = [radiusX, radiusY].map((radius) => (radius / RADIAL_RADIUS).toFixed(3)).join(' ');
  const transform = `translate(${at(x, y)}) rotate(${Math.round(turnDeg)}) scale(${scale})`;
  return { path: RADIAL_DISC, ink, opacity, transform };
}
