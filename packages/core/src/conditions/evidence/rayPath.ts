import { roundTo } from '../../math/scalar';
import type { DayPart } from '../codes';
import type { Context } from '../engine/context';
import type { ModelScore } from '../engine/modelScores';
import type { SolarDay } from '../engine/solarDay';
import type { Illumination } from '../light/illumination';
import { getRayHeightKm } from '../light/ray';
import type { Score } from '../scoring/score';
import type { ModelRayPath, RayPathEvidence } from './evidence';

export interface LightScore extends Score {
  illumination: Illumination;
}

export function buildRayPath(
  context: Context,
  { day, part }: { day: SolarDay; part: DayPart },
  timeMs: number,
  scores: ModelScore<LightScore>[],
): RayPathEvidence {
  const models = scores.map(({ model, score }): ModelRayPath => {
    const { section, target, heightKm, rays, lit } = score.illumination;
    return {
      model: model.id,
      canvas: { kind: target, heightKm },
      columns: section.columns,
      lit,
      rays: rays.map(
        ({ ray, sunAirlessDeg, transmission, blockedAtKm, groundedAtKm, thickest }) => ({
          sunElevationDeg: roundTo(sunAirlessDeg, 2),
          timeMs: day.findCrossingMs(part, sunAirlessDeg),
          heightsKm: section.columns.map(({ distanceKm }) =>
            roundTo(getRayHeightKm(ray, distanceKm), 3),
          ),
          transmission,
          blockedAtKm,
          groundedAtKm,
          thickest,
        }),
      ),
    };
  });
  const { azimuthDeg } = context.getSun(timeMs);
  return { kind: 'rayPath', timeMs, azimuthDeg, spotM: context.spotM, models };
}
