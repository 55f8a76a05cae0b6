import { polygon, polyline, type Point } from '@/components/art/paint/shapes';

/** The runs of consecutive non-null items, so that a curve is never drawn across missing data. */
export function splitAtNulls<Item>(items: readonly (Item | null)[]): Item[][] {
  const runs: Item[][] = [[]];
  for (const item of items) {
    if (item === null) runs.push([]);
    else runs[runs.length - 1].push(item);
  }
  return runs.filter((run) => run.length > 0);
}

export function createLinePath(points: readonly (Point | null)[]): string {
  return splitAtNulls(points).map(polyline).join('');
}

export interface AreaPoint {
  x: number;
  topY: number;
  bottomY: number;
}

export function createAreaPath(points: readonly (AreaPoint | null)[]): string {
  return splitAtNulls(points)
    .map((run) =>
      polygon([
        ...run.map(({ x, topY }): Point => [x, topY]),
        ...run.map(({ x, bottomY }): Point => [x, bottomY]).reverse(),
      ]),
    )
    .join('');
}
