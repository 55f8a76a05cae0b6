import type { DrawnRay, ModelRayPath } from '@fellglow/core/conditions/evidence/evidence';
import { HIGH_TOP_KM } from '@fellglow/core/conditions/light/transmission';
import { seededRandom } from '@fellglow/core/math/random';
import { glow, soft, vertical, type Mark } from '@/components/art/paint/marks';
import { cragNoise } from '@/components/art/paint/noise';
import { box, merged, polygon, polyline, series, speck } from '@/components/art/paint/shapes';
import { colourOnScale } from '@/theme/colour';
import { RAY_PATH_COLOURS } from '@/theme/evidenceColours';
import { createScale } from '../scale';
import { findObstacleKm, isArriving } from './findings';
import { paintPathClouds, paintTarget } from './paintClouds';
import { interpolateAlongPath, SCENE_HEIGHT, type Projection } from './projection';

const SAMPLE_SPACING = 4;
const DOT_SPACING = 5;

/** Samples a height profile across the scene. `share` runs from 0 at the left edge to 1. */
function traceProfile(
  { width, getDistanceKm, project }: Projection,
  getHeightKm: (distanceKm: number, share: number) => number,
) {
  return series(width / SAMPLE_SPACING, (share) => {
    const distanceKm = getDistanceKm(share * width);
    return project(distanceKm, getHeightKm(distanceKm, share));
  });
}

const closeBelow = (path: string) => `${path}V${2 * SCENE_HEIGHT}H0z`;

function paintSky({ width, isDirect }: Projection): Mark[] {
  const { zenith, horizon, halo, sun } = RAY_PATH_COLOURS[isDirect ? 'daylight' : 'twilight'];
  const y = isDirect ? 0 : 0.62 * SCENE_HEIGHT;
  return [
    {
      path: box(0, 0, width, SCENE_HEIGHT),
      ink: vertical(0, SCENE_HEIGHT, [0, zenith], [1, horizon]),
    },
    glow(soft(halo), 0.95, { x: width, y, radiusX: width, radiusY: 1.7 * SCENE_HEIGHT }),
    glow(soft(sun), 0.95, { x: width + 10, y, radiusX: 0.4 * width, radiusY: 150 }),
  ];
}

function paintLayers(projection: Projection): Mark[] {
  const layers = [
    { getTopKm: () => HIGH_TOP_KM, opacity: 0.04 },
    { getTopKm: projection.getMidTopKm, opacity: 0.06 },
    { getTopKm: projection.getMidBaseKm, opacity: 0.13 },
  ];
  return layers.flatMap(({ getTopKm, opacity }): Mark[] => {
    const points = traceProfile(projection, getTopKm);
    const dashes = merged(Math.floor(points.length / 2), (_, index) =>
      polyline(points.slice(2 * index, 2 * index + 2)),
    );
    const ink = RAY_PATH_COLOURS.layer;
    return [
      { path: closeBelow(polyline(points)), ink, opacity },
      { path: dashes, ink, opacity: 0.3, strokeWidth: 0.8 },
    ];
  });
}

/** Bright from the sun to its obstacle. From there it is dimmed, or dotted if it is stopped. */
function paintRay(ray: DrawnRay, obstacleKm: number, ink: string, projection: Projection): Mark[] {
  const { project, getX, spanKm, width } = projection;
  const [startX, startY] = project(0, ray.heightsKm[0]);
  const [endX, endY] = project(spanKm, interpolateAlongPath(ray.heightsKm, spanKm));
  const getY = createScale([startX, endX], [startY, endY]);
  const paintBeam = (fromX: number, toX: number, opacity: number): Mark[] => {
    const path = polyline([fromX, toX].map((x) => [x, getY(x)]));
    return [
      { path, ink, strokeWidth: 5, opacity: 0.16 * opacity },
      { path, ink, strokeWidth: 1.6, opacity },
    ];
  };

  const obstacleX = ray.timeMs === null ? width : Math.min(width, getX(obstacleKm));
  const sunlitBeam = obstacleX < width ? paintBeam(obstacleX, width, 1) : [];
  if (isArriving(ray)) return [...sunlitBeam, ...paintBeam(startX, obstacleX, ray.transmission)];

  const dotCount = Math.hypot(obstacleX - startX, getY(obstacleX) - startY) / DOT_SPACING;
  const getDotX = createScale([0, 1], [startX, obstacleX]);
  const dots = merged(dotCount + 1, (share) => speck(getDotX(share), getY(getDotX(share))));
  return [
    ...sunlitBeam,
    { path: dots, ink: RAY_PATH_COLOURS.layer, strokeWidth: 1.4, opacity: 0.7 },
  ];
}

function paintGround({ canvas }: ModelRayPath, spotKm: number, projection: Projection): Mark[] {
  const { getTerrainKm, project } = projection;
  // The terrain is known only every 25 km, so land gets a little texture. The sea stays level.
  const getTexture = cragNoise(seededRandom('rayPath'), 34, 2);
  const profile = traceProfile(projection, (distanceKm, share) => {
    const terrainKm = getTerrainKm(distanceKm);
    return terrainKm + Math.min(0.16, 0.15 * terrainKm) * getTexture(share);
  });
  const isSummit = canvas.kind === 'summit';
  const [x, y] = project(0, isSummit ? canvas.heightKm : spotKm);
  const peak = polygon([
    [x - 40, y + 62],
    [x, isSummit ? y - 5 : y],
    [x + 40, y + 62],
  ]);
  const { ridge, ground } = RAY_PATH_COLOURS;
  const ink = vertical(0.6 * SCENE_HEIGHT, SCENE_HEIGHT, [0, ridge], [1, ground]);
  return [peak, closeBelow(polyline(profile))].map((path) => ({ path, ink }));
}

export function paintRayPath(path: ModelRayPath, spotKm: number, projection: Projection): Mark[] {
  const redness = projection.isDirect ? 0.5 : 1;
  const getRayShare = createScale([0, path.rays.length - 1], [0, redness]);
  const marks = [
    ...paintSky(projection),
    ...paintLayers(projection),
    ...paintPathClouds(path, projection),
    ...path.rays.flatMap((ray, index) => {
      const ink = colourOnScale(RAY_PATH_COLOURS.rays, getRayShare(index));
      return paintRay(ray, findObstacleKm(ray, path.columns), ink, projection);
    }),
    ...paintGround(path, spotKm, projection),
    ...paintTarget(path, projection),
  ];
  return [{ marks, clip: box(0, 0, projection.width, SCENE_HEIGHT) }];
}
