import type { LatLon } from '../../geo/place';
import { DEG_PER_RAD } from '../../math/angles';
import { seededRandom } from '../../math/random';
import { clamp, mix } from '../../math/scalar';
import type { LocalVector } from '../../sky/direction';
import { LIGHT_FLOOR_DEG } from '../../sky/light';
import { profileAt } from '../../terrain/profile';
import type { HorizonProfile } from '../../terrain/surroundings';
import {
  createGalacticTransform,
  createGalacticVector,
  type GalacticVector,
} from './galacticFrame';
import type { Scene } from './scene';
import { createChunk, createLineShape, sampleRange, type SkyShape } from './shapes';
import { LEVEL_HORIZON } from './terrainLayer';

const SECTION_DEG = 20;
const SECTION_LONGITUDES_DEG = sampleRange(-180, 180 - SECTION_DEG, SECTION_DEG);
const BRIGHTNESS_FALLOFF_DEG = 55;

/** A soft ellipse in galactic coordinates, whose length lies along the galactic equator. */
export interface MilkyWayCloud {
  id: string;
  kind: 'band' | 'core' | 'dust';
  longitudeDeg: number;
  latitudeDeg: number;
  lengthDeg: number;
  widthDeg: number;
  opacity: number;
}

/** 1 at the galactic centre, falling toward 0 at the anticentre. */
function getRelativeBrightness(longitudeDeg: number): number {
  return Math.exp(-Math.abs(longitudeDeg) / BRIGHTNESS_FALLOFF_DEG);
}

/** An illustration, not photometry: the band, the bulge, two star clouds and the Great Rift. */
export const MILKY_WAY_CLOUDS: MilkyWayCloud[] = [
  ...SECTION_LONGITUDES_DEG.map((longitudeDeg) => ({
    id: `band-${longitudeDeg}`,
    kind: 'band' as const,
    longitudeDeg,
    latitudeDeg: 0,
    lengthDeg: 3 * SECTION_DEG,
    widthDeg: mix(20, 32, getRelativeBrightness(longitudeDeg)),
    opacity: mix(0.2, 0.42, getRelativeBrightness(longitudeDeg)),
  })),
  ...(
    [
      ['bulge', 'core', 0, -1, 34, 22, 0.5],
      ['sagittarius', 'core', 2, -4, 13, 8, 0.5],
      ['scutum', 'core', 27, -2.5, 12, 7, 0.35],
      ['innerRift', 'dust', 2, 1, 44, 4.5, 0.55],
      ['outerRift', 'dust', 36, 2.5, 50, 6, 0.45],
    ] as const
  ).map(([id, kind, longitudeDeg, latitudeDeg, lengthDeg, widthDeg, opacity]) => ({
    id,
    kind,
    longitudeDeg,
    latitudeDeg,
    lengthDeg,
    widthDeg,
    opacity,
  })),
];

/** Random texture for each section of the band. The points are not real stars. */
function createStipple(
  seed: string,
  maxPointCount: number,
  maxLatitudeDeg: number,
): GalacticVector[][] {
  const getRandom = seededRandom(seed);
  return SECTION_LONGITUDES_DEG.map((longitudeDeg) =>
    Array.from({ length: maxPointCount * mix(0.4, 1, getRelativeBrightness(longitudeDeg)) }, () =>
      createGalacticVector(
        longitudeDeg + (getRandom() - 0.5) * SECTION_DEG,
        (getRandom() - getRandom()) * maxLatitudeDeg,
      ),
    ),
  );
}

const FINE_STIPPLE = createStipple('fine', 40, 17);
const COARSE_STIPPLE = createStipple('coarse', 12, 30);
const EQUATOR = sampleRange(0, 360, 10).map((longitudeDeg) =>
  createGalacticVector(longitudeDeg, 0),
);
const EQUATOR_SEGMENTS_PER_CHUNK = 3;

/** From 0 at the start of the blue hour to 1 at the end of astronomical twilight. */
export function getDarkness(sunElevationDeg: number): number {
  const { golden, astronomical } = LIGHT_FLOOR_DEG;
  return clamp((sunElevationDeg - golden) / (astronomical - golden), 0, 1);
}

function isAboveSkyline({ east, north, up }: LocalVector, skylineDeg: HorizonProfile): boolean {
  return Math.asin(up) * DEG_PER_RAD > profileAt(skylineDeg, Math.atan2(east, north) * DEG_PER_RAD);
}

export function createMilkyWayLayer(
  position: LatLon,
  timeMs: number,
  skylineDeg: HorizonProfile | null,
): Pick<Scene, 'shapes' | 'sprites'> {
  const transformVector = createGalacticTransform(position, timeMs);
  const isVisible = (vector: LocalVector) => isAboveSkyline(vector, skylineDeg ?? LEVEL_HORIZON);
  const createStippleShape = (sections: GalacticVector[][]): SkyShape => ({
    kind: 'points',
    chunks: sections
      .map((vectors) => vectors.map(transformVector).filter(isVisible))
      .filter((vertices) => vertices.length > 0)
      .map(createChunk),
  });
  return {
    shapes: {
      galacticEquator: createLineShape([EQUATOR.map(transformVector)], EQUATOR_SEGMENTS_PER_CHUNK),
      fineStipple: createStippleShape(FINE_STIPPLE),
      coarseStipple: createStippleShape(COARSE_STIPPLE),
    },
    sprites: MILKY_WAY_CLOUDS.map(({ id, longitudeDeg, latitudeDeg, lengthDeg }) => ({
      id,
      centre: transformVector(createGalacticVector(longitudeDeg, latitudeDeg)),
      top: transformVector(createGalacticVector(longitudeDeg + 90, 0)),
      radiusDeg: lengthDeg / 2,
    })),
  };
}
