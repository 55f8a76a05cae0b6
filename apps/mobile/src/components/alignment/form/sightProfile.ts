import { getTopPoint, type Endpoint, type Endpoints } from '@fellglow/core/alignment/shot';
import { courseBetween, destination } from '@fellglow/core/geo/geodesy';
import { FALL_PER_M2 } from '@fellglow/core/terrain/curvature';
import { heightAt, type Terrain } from '@fellglow/core/terrain/terrain';
import type { Point } from '@/components/art/paint/shapes';

const DEFAULT_LENGTH_M = 25_000;
const SAMPLE_COUNT = 100;
/** The profile extends this fraction of its length beyond each endpoint. */
export const PROFILE_OVERHANG = 0.12;
/** Limits the vertical exaggeration, so that a plain looks flat. */
const MIN_RELIEF_PER_LENGTH = 0.02;

/** x is 0 at the photographer and 1 at the subject. y is 0 at the lowest point and at most 1. */
export interface SightProfile {
  ground: Point[];
  eye: Point;
  subjectBase: Point | null;
  subjectTop: Point | null;
}

const SAMPLE_XS = Array.from(
  { length: SAMPLE_COUNT + 1 },
  (_, index) => (index / SAMPLE_COUNT) * (1 + 2 * PROFILE_OVERHANG) - PROFILE_OVERHANG,
);

/** A plain with a hill under the subject, and a mast on it if the subject has its own height. */
function createSchematicProfile(subject: Endpoint | null): SightProfile {
  const hillHeight = subject === null ? 0 : subject.heightM > 0 ? 0.3 : 0.85;
  return {
    ground: SAMPLE_XS.map((x) => [x, hillHeight * Math.exp(-7 * Math.abs(x - 1))]),
    eye: [0, 0],
    subjectBase: subject && [1, hillHeight],
    subjectTop: subject && [1, 0.85],
  };
}

/** A side view toward the subject, or along `azimuthDeg` without one. Schematic without terrain. */
export function createSightProfile(
  terrain: Terrain | null,
  { photographer, subject }: Endpoints,
  azimuthDeg: number,
): SightProfile {
  const course = subject
    ? courseBetween(photographer, subject)
    : { azimuthDeg, distanceM: DEFAULT_LENGTH_M };
  const samples = SAMPLE_XS.map((x): Point => {
    const position = destination(photographer, course.azimuthDeg, x * course.distanceM);
    return [x, (terrain && heightAt(terrain, position)) ?? NaN];
  }).filter(([, heightM]) => !Number.isNaN(heightM));
  const eye = getTopPoint(photographer);
  const top = subject && getTopPoint(subject);
  if (samples.length < 2 || !eye || course.distanceM === 0) return createSchematicProfile(subject);

  // Subtracting the Earth's curvature keeps the sight line straight.
  const getLevelM = ([x, heightM]: Point) => heightM - (x * course.distanceM) ** 2 * FALL_PER_M2;
  const endpoints: Point[] = top
    ? [
        [0, eye.altitudeM],
        [1, top.altitudeM],
      ]
    : [[0, eye.altitudeM]];
  const levelsM = [...samples, ...endpoints].map(getLevelM);
  const minM = Math.min(...levelsM);
  const reliefM = Math.max(Math.max(...levelsM) - minM, course.distanceM * MIN_RELIEF_PER_LENGTH);
  const normalize = (point: Point): Point => [point[0], (getLevelM(point) - minM) / reliefM];
  return {
    ground: samples.map(normalize),
    eye: normalize([0, eye.altitudeM]),
    subjectBase: top && normalize([1, top.altitudeM - subject.heightM]),
    subjectTop: top && normalize([1, top.altitudeM]),
  };
}
