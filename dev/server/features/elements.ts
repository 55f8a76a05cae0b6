import type { LatLon } from '@fellglow/core/geo/place';
import { hashText } from '@fellglow/core/math/random';
import { roundTo } from '@fellglow/core/math/scalar';

export type Tags = Record<string, string | undefined>;

/** An OpenStreetMap element, as Overpass gives it with `out geom`. */
export type Element = { id: number; tags: Tags } & (
  | ({ type: 'node' } & LatLon)
  | { type: 'way'; geometry: LatLon[] }
  | { type: 'relation'; members: { type: 'way'; ref: number; role: string; geometry: LatLon[] }[] }
);

export const PHOTO_POINT_TAGS = {
  viewpoint: { tourism: 'viewpoint' },
  waterfall: { waterway: 'waterfall' },
  castle: { historic: 'castle' },
  bridge: { man_made: 'bridge' },
};

const roundPoint = ({ lat, lon }: LatLon) => ({ lat: roundTo(lat, 6), lon: roundTo(lon, 6) });
const createElementId = (...parts: unknown[]) => hashText(JSON.stringify(parts));

export function createNode(position: LatLon, tags: Tags): Element {
  return { type: 'node', id: createElementId(position, tags), ...roundPoint(position), tags };
}

export function createWay(line: LatLon[], tags: Tags): Element {
  return {
    type: 'way',
    id: createElementId(line[0], line[1], tags),
    geometry: line.map(roundPoint),
    tags,
  };
}

/** The first ring is the outer one. */
export function createMultipolygon(rings: LatLon[][], tags: Tags): Element {
  return {
    type: 'relation',
    id: createElementId(rings[0][0], tags),
    members: rings.map((ring, index) => ({
      type: 'way',
      ref: createElementId(ring[0]),
      role: index === 0 ? 'outer' : 'inner',
      geometry: ring.map(roundPoint),
    })),
    tags: { ...tags, type: 'multipolygon' },
  };
}

export function getElementPoints(element: Element): LatLon[] {
  if (element.type === 'node') return [element];
  return element.type === 'way' ? element.geometry : element.members[0].geometry;
}
