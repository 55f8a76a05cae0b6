import { mix } from '../../math/scalar';
import { unitVectorOf, type Direction } from '../../sky/direction';
import type { HorizonProfile, Relief } from '../../terrain/surroundings';
import { RIDGE_SHAPE_IDS, type Scene } from './scene';
import { createChunk, sampleRange, type SkyShape } from './shapes';

export type SkylineProfiles = Pick<Relief, 'horizonDeg' | 'ridgeBandsDeg'>;

const SECTOR_COUNT = 24;
/** Under a pixel in the phone camera's view. */
const SKYLINE_TOLERANCE_DEG = 0.06;
const RIDGE_TOLERANCE_DEG = 0.12;
const NADIR = { azimuthDeg: 0, elevationDeg: -90 };

/** The skyline to use where the terrain is unknown. */
export const LEVEL_HORIZON: HorizonProfile = new Array(SECTOR_COUNT).fill(0);

/** Douglas–Peucker simplification of points at evenly spaced azimuths. It preserves summits. */
function simplifyProfile(points: Direction[], toleranceDeg: number): Direction[] {
  const lastIndex = points.length - 1;
  const [first, last] = [points[0], points[lastIndex]];
  const errorsDeg = points.map(({ elevationDeg }, index) =>
    Math.abs(elevationDeg - mix(first.elevationDeg, last.elevationDeg, index / lastIndex)),
  );
  const maxErrorDeg = Math.max(...errorsDeg);
  if (maxErrorDeg <= toleranceDeg) return [first, last];
  const splitIndex = errorsDeg.indexOf(maxErrorDeg);
  return [
    ...simplifyProfile(points.slice(0, splitIndex + 1), toleranceDeg),
    ...simplifyProfile(points.slice(splitIndex), toleranceDeg).slice(1),
  ];
}

/** Adjacent sectors share their boundary point. */
function splitIntoSectors(profile: HorizonProfile, toleranceDeg: number): Direction[][] {
  const points = [...profile, profile[0]].map((elevationDeg, index) => ({
    azimuthDeg: (360 * index) / profile.length,
    elevationDeg,
  }));
  const boundaries = sampleRange(0, profile.length, Math.ceil(profile.length / SECTOR_COUNT)).map(
    Math.round,
  );
  return boundaries
    .slice(1)
    .map((endIndex, index) =>
      simplifyProfile(points.slice(boundaries[index], endIndex + 1), toleranceDeg),
    );
}

/** The points at `floorDeg` under the start and the end of `sector`. */
function getFloorCorners(sector: Direction[], floorDeg: number): Direction[] {
  return [sector[0], sector[sector.length - 1]].map(({ azimuthDeg }) => ({
    azimuthDeg,
    elevationDeg: floorDeg,
  }));
}

function createShape(kind: SkyShape['kind'], outlines: Direction[][]): SkyShape {
  return { kind, chunks: outlines.map((outline) => createChunk(outline.map(unitVectorOf))) };
}

/** The skyline and the filled ridges. Without `profiles` there is only level ground. */
export function createTerrainLayer(profiles: SkylineProfiles | null): Pick<Scene, 'shapes'> {
  const skyline = splitIntoSectors(profiles?.horizonDeg ?? LEVEL_HORIZON, SKYLINE_TOLERANCE_DEG);
  if (!profiles) {
    return {
      shapes: {
        foreground: createShape(
          'area',
          skyline.map((sector) => [...sector, NADIR]),
        ),
      },
    };
  }

  const { horizonDeg, ridgeBandsDeg } = profiles;
  const bands = ridgeBandsDeg.map((band) => splitIntoSectors(band, RIDGE_TOLERANCE_DEG)).reverse();
  // Ridges end at a common floor, which keeps their bounding cones small.
  const floorDeg =
    Math.min(...[horizonDeg, ...ridgeBandsDeg].map((profile) => Math.min(...profile))) - 1;
  const belowFloor = skyline.map((sector) => [...getFloorCorners(sector, floorDeg), NADIR]);

  const shapes: Scene['shapes'] = { skyline: createShape('line', skyline) };
  [skyline, ...bands].forEach((sectors, index) => {
    const id = RIDGE_SHAPE_IDS[index];
    const strips = sectors.map((sector) => [
      ...sector,
      ...getFloorCorners(sector, floorDeg).reverse(),
    ]);
    shapes[id] = createShape('area', id === 'foreground' ? [...strips, ...belowFloor] : strips);
  });
  return { shapes };
}
