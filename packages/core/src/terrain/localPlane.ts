import type { LonLat } from '../api/features';
import { EARTH_RADIUS_M } from '../geo/geodesy';
import type { LatLon } from '../geo/place';
import { DEG_PER_RAD, RAD_PER_DEG, wrapAzimuthDeg, wrapSignedDeg } from '../math/angles';

/** Metres from a place. Good for the few kilometres in which the Earth is flat enough. */
export interface Offset {
  eastM: number;
  northM: number;
}

export type Edge = [Offset, Offset];

/** The edges of a line as seen from `origin`. */
export function edgesFrom(origin: LatLon, line: LonLat[]): Edge[] {
  const northPerDeg = EARTH_RADIUS_M * RAD_PER_DEG;
  const eastPerDeg = northPerDeg * Math.cos(origin.lat * RAD_PER_DEG);
  const points = line.map(([lon, lat]) => ({
    eastM: wrapSignedDeg(lon - origin.lon) * eastPerDeg,
    northM: (lat - origin.lat) * northPerDeg,
  }));
  return points.slice(1).map((point, index) => [points[index], point]);
}

/** The same for a ring, whether or not its first point is repeated at its end. */
export function ringEdgesFrom(origin: LatLon, ring: LonLat[]): Edge[] {
  return edgesFrom(origin, [...ring, ...ring.slice(0, 1)]);
}

export function lengthOf({ eastM, northM }: Offset): number {
  return Math.hypot(eastM, northM);
}

export function azimuthOf({ eastM, northM }: Offset): number {
  return wrapAzimuthDeg(Math.atan2(eastM, northM) * DEG_PER_RAD);
}

export function runOf([from, to]: Edge): Offset {
  return { eastM: to.eastM - from.eastM, northM: to.northM - from.northM };
}

/** The point of an edge that lies nearest the origin. */
export function nearestOn(edge: Edge): Offset {
  const [{ eastM, northM }] = edge;
  const run = runOf(edge);
  const share = -(eastM * run.eastM + northM * run.northM) / lengthOf(run) ** 2;
  const within = share > 0 ? Math.min(share, 1) : 0;
  return { eastM: eastM + run.eastM * within, northM: northM + run.northM * within };
}

/** Whether the origin lies inside the rings that these edges form, by the even-odd rule. */
export function enclosesOrigin(edges: Edge[]): boolean {
  const crossings = edges.filter(([from, to]) => {
    if (from.northM > 0 === to.northM > 0) return false;
    return from.eastM + ((to.eastM - from.eastM) * from.northM) / (from.northM - to.northM) > 0;
  });
  return crossings.length % 2 === 1;
}
