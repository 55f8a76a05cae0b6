/** SVG path data. Paths join by concatenation, so that many small marks cost one native view. */

export type Point = readonly [x: number, y: number];

const tenths = (value: number) => Math.round(value * 10) / 10;

export const at = (x: number, y: number) => `${tenths(x)} ${tenths(y)}`;

/** `share` runs from 0 at the first item to 1 at the last. */
export function series<Item>(count: number, make: (share: number, index: number) => Item): Item[] {
  const length = Math.ceil(count);
  return Array.from({ length }, (_, index) => make(index / Math.max(1, length - 1), index));
}

export const merged = (count: number, make: (share: number, index: number) => string) =>
  series(count, make).join('');

/** Empty without `points`: the native path parsers throw on a command that has no coordinates. */
export const polyline = (points: readonly Point[]) =>
  points.length === 0 ? '' : `M${points.map(([x, y]) => at(x, y)).join('L')}`;

export const polygon = (points: readonly Point[]) =>
  points.length === 0 ? '' : `${polyline(points)}z`;

export const box = (x: number, y: number, width: number, height: number) =>
  `M${at(x, y)}h${tenths(width)}v${tenths(height)}h${tenths(-width)}z`;

/** A round dot as wide as the stroke that draws it. */
export const speck = (x: number, y: number) => `M${at(x, y)}h0.01`;

export function disc(x: number, y: number, radius: number): string {
  const half = `a${at(radius, radius)} 0 1 0`;
  return `M${at(x - radius, y)}${half} ${2 * tenths(radius)} 0${half} ${-2 * tenths(radius)} 0z`;
}

/** A sliver with pointed ends, humped on top. */
export function lens(x: number, y: number, reach: number, hump: number): string {
  const to = (across: number, up: number) => at(x + across * reach, y - up * hump);
  return (
    `M${to(-1, 0)}C${to(-0.5, 0.3)} ${to(-0.4, 1)} ${to(0, 1)}S${to(0.5, 0.25)} ${to(1, 0)}` +
    `C${to(0.4, -0.55)} ${to(-0.4, -0.55)} ${to(-1, 0)}z`
  );
}
