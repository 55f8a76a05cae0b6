import type { LatLon } from '@fellglow/core/geo/place';
import type { Bounds } from '@fellglow/core/geo/tiles';

const BOX = /-?[\d.]+(,-?[\d.]+){3}/;

/** The first `south,west,north,east` in a text. */
export function parseBox(text: string): Bounds {
  const found = BOX.exec(text);
  if (!found) throw new Error(`No box in "${text}".`);
  const [south, west, north, east] = found[0].split(',').map(Number);
  return { south, west, north, east };
}

export function getBoxCentre({ south, west, north, east }: Bounds): LatLon {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** Whether the box around some points overlaps this one. */
export function intersectsBox(points: LatLon[], { south, west, north, east }: Bounds): boolean {
  return (
    points.some(({ lat }) => lat >= south) &&
    points.some(({ lat }) => lat <= north) &&
    points.some(({ lon }) => lon >= west) &&
    points.some(({ lon }) => lon <= east)
  );
}

export const isInBox = (point: LatLon, box: Bounds) => intersectsBox([point], box);
