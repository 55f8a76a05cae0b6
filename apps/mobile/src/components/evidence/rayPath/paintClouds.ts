import { PATH_STEP_KM } from '@fellglow/core/api/forecast';
import { CLOUD_LAYERS, type ModelRayPath } from '@fellglow/core/conditions/evidence/evidence';
import { DEG_PER_RAD } from '@fellglow/core/math/angles';
import { mix } from '@fellglow/core/math/scalar';
import { glow, soft, type Mark } from '@/components/art/paint/marks';
import { at, lens, polygon } from '@/components/art/paint/shapes';
import { mixColours } from '@/theme/colour';
import { RAY_PATH_COLOURS } from '@/theme/evidenceColours';
import { getLayerBoundsKm, isTargetLayerEmpty, MIN_DRAWN_COVER_PCT } from './findings';
import type { Projection } from './projection';

/** Both are centred on the origin and about 26 wide. */
const CUMULUS_PATH =
  'M-9 5a4 4 0 0 1-.6-7.9a5.4 5.4 0 0 1 9.8-2.4a4.4 4.4 0 0 1 7.4 2.7A3.9 3.9 0 1 1 9 5z';
const CIRRUS_PATH = lens(1, 0, 14, 2.6) + lens(6, -3, 9, 1.4) + lens(-5, 2.8, 9, 1.5);

/** Varies the heights of neighbouring clouds, as shares of their layer's depth. */
const HEIGHT_SHARES = [0.5, 0.36, 0.6, 0.42, 0.66];

/** Places a shape level with the curved ground. */
function getTransform({ project }: Projection, distanceKm: number, heightKm: number, size: number) {
  const [x, y] = project(distanceKm, heightKm);
  const [nextX, nextY] = project(distanceKm + 1, heightKm);
  const tiltDeg = 0.7 * Math.atan2(nextY - y, nextX - x) * DEG_PER_RAD;
  return `translate(${at(x, y)}) rotate(${Math.round(tiltDeg)}) scale(${size.toFixed(2)})`;
}

/** One cloud for each column and layer, which grows with the cover. */
export function paintPathClouds({ columns }: ModelRayPath, projection: Projection): Mark[] {
  const { getX, project, pointsPerKm, spanKm, isDirect } = projection;
  const columnWidth = getX(PATH_STEP_KM) - getX(0);
  const drawnColumns = columns.filter(({ distanceKm }) => distanceKm <= spanKm);

  return CLOUD_LAYERS.flatMap((layer) => {
    const colour = RAY_PATH_COLOURS.clouds[layer];
    const haze = soft(colour);
    return drawnColumns.flatMap((column, index): Mark[] => {
      const coverPct = column.coverPct?.[layer] ?? 0;
      const [baseKm, topKm] = getLayerBoundsKm(column, layer);
      if (coverPct < MIN_DRAWN_COVER_PCT || topKm <= baseKm) return [];

      const cover = coverPct / 100;
      const [x, y] = project(column.distanceKm, (baseKm + topKm) / 2);
      const radiusY = 0.8 * (topKm - baseKm) * pointsPerKm;
      const heightKm = mix(baseKm, topKm, HEIGHT_SHARES[index % HEIGHT_SHARES.length]);
      const size = mix(0.45, 1.15, cover) * (isDirect ? 1.4 : 1);
      return [
        glow(haze, 0.34 * cover, { x, y, radiusX: 1.7 * columnWidth, radiusY }),
        {
          path: layer === 'high' ? CIRRUS_PATH : CUMULUS_PATH,
          ink: mixColours(colour, RAY_PATH_COLOURS.unlitTarget, 0.3 * (index % 2)),
          opacity: mix(0.6, 0.85, cover),
          transform: getTransform(projection, column.distanceKm, heightKm, size),
        },
      ];
    });
  });
}

/** The cloud or summit that the rays light, coloured by the share of the light that arrives. */
export function paintTarget(path: ModelRayPath, projection: Projection): Mark[] {
  if (isTargetLayerEmpty(path)) return [];
  const { canvas, lit } = path;
  const { litTarget, litHalo, unlitTarget } = RAY_PATH_COLOURS;
  const [x, y] = projection.project(0, canvas.heightKm);
  const halo = glow(soft(litHalo), 0.85 * lit, { x, y, radiusX: 44, radiusY: 24, turnDeg: -24 });
  const ink = mixColours(unlitTarget, litTarget, lit);
  if (canvas.kind === 'ground') return [halo];
  if (canvas.kind === 'summit') {
    const litFace = polygon([
      [x, y - 5],
      [x + 8, y + 9],
      [x + 2, y + 5],
      [x - 2, y + 10],
      [x - 8, y + 8],
    ]);
    return [halo, { path: litFace, ink }];
  }
  const isHigh = canvas.kind === 'high';
  const transform = getTransform(projection, 0, canvas.heightKm, isHigh ? 2 : 1.35);
  return [halo, { path: isHigh ? CIRRUS_PATH : CUMULUS_PATH, ink, transform }];
}
