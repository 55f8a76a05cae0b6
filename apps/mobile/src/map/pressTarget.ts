import { roughDistanceM } from '@fellglow/core/geo/geodesy';
import type { LatLon } from '@fellglow/core/geo/place';
import type { Feature } from 'geojson';

export type PressTarget =
  | { kind: 'pin'; id: string }
  | { kind: 'cluster'; position: LatLon }
  | { kind: 'line'; id: string }
  | { kind: 'ground' };

/** Of the `features` under a touch, the nearest pin or cluster takes precedence over any line. */
export function findPressTarget(features: readonly Feature[], pressed: LatLon): PressTarget {
  const points = features.flatMap(({ geometry, properties }) => {
    if (geometry.type !== 'Point') return [];
    const position = { lon: geometry.coordinates[0], lat: geometry.coordinates[1] };
    return { position, id: properties?.pinId, distanceM: roughDistanceM(pressed, position) };
  });
  if (points.length > 0) {
    const [{ id, position }] = points.sort((a, b) => a.distanceM - b.distanceM);
    return id === undefined ? { kind: 'cluster', position } : { kind: 'pin', id };
  }
  const lineId = features[0]?.properties?.lineId;
  return lineId === undefined ? { kind: 'ground' } : { kind: 'line', id: lineId };
}
