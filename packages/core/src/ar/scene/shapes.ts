import type { LocalVector } from '../../sky/direction';

/** Neighbouring vertices inside a bounding cone, so that one test culls them all. */
export interface ShapeChunk {
  vertices: LocalVector[];
  axis: LocalVector;
  halfAngleSine: number;
}

/** Geometry on the unit sphere. Each chunk is one polyline, one polygon or one set of points. */
export interface SkyShape {
  kind: 'line' | 'area' | 'points';
  chunks: ShapeChunk[];
}

/** `vertices` are unit vectors within 90° of their mean. */
export function createChunk(vertices: LocalVector[]): ShapeChunk {
  const sum = vertices.reduce((a, b) => ({
    east: a.east + b.east,
    north: a.north + b.north,
    up: a.up + b.up,
  }));
  const length = Math.hypot(sum.east, sum.north, sum.up);
  const axis = { east: sum.east / length, north: sum.north / length, up: sum.up / length };
  const cosines = vertices.map(
    ({ east, north, up }) => east * axis.east + north * axis.north + up * axis.up,
  );
  return { vertices, axis, halfAngleSine: Math.sqrt(1 - Math.min(1, ...cosines) ** 2) };
}

export function createLineShape(polylines: LocalVector[][], segmentsPerChunk: number): SkyShape {
  const chunks = [];
  for (const vertices of polylines) {
    for (let index = 0; index < vertices.length - 1; index += segmentsPerChunk) {
      chunks.push(createChunk(vertices.slice(index, index + segmentsPerChunk + 1)));
    }
  }
  return { kind: 'line', chunks };
}

/** For points that lie far apart. */
export function createPointShape(vertices: LocalVector[]): SkyShape {
  return { kind: 'points', chunks: vertices.map((vertex) => createChunk([vertex])) };
}

/** Evenly spaced values from `start` to `end` inclusive, at most `maxStep` apart. */
export function sampleRange(start: number, end: number, maxStep: number): number[] {
  const stepCount = Math.max(1, Math.ceil((end - start) / maxStep));
  return Array.from(
    { length: stepCount + 1 },
    (_, index) => start + ((end - start) * index) / stepCount,
  );
}
