import { createEndpoint, type Shot } from '@fellglow/core/alignment/shot';
import type { ConditionId } from '@fellglow/core/conditions/ids';
import type { Prediction } from '@fellglow/core/conditions/prediction';
import { DEFAULT_EYE_HEIGHT_M, type Place } from '@fellglow/core/geo/place';

/** A full-frame focal length that suits each condition, as a starting point for its plan. */
const FOCAL_LENGTHS_MM: Record<ConditionId, number> = {
  colourfulDawn: 20,
  afterglow: 20,
  goldenLight: 35,
  alpenglow: 135,
  cloudInversion: 50,
  groundFog: 85,
  steamFog: 70,
  reflectingWater: 24,
  hoarfrost: 50,
  freshSnow: 35,
  lenticularClouds: 70,
  brockenSpectre: 50,
  rainbow: 16,
  bigSurf: 300,
  milkyWay: 20,
  aurora: 14,
};

/** A shot from `place` in the prediction's direction, at its suggested time. */
export function createPredictionShot(place: Place, prediction: Prediction): Shot {
  const { azimuthDeg, elevationDeg, target } = prediction.direction;
  const subject = target === 'subject' ? place.subject : undefined;
  return {
    photographer: createEndpoint(place, DEFAULT_EYE_HEIGHT_M),
    subject: subject
      ? {
          ...subject,
          heightM: subject.heightM ?? 0,
          name: null,
          elevationM: null,
          zone: place.zone,
        }
      : null,
    timeMs: prediction.suggestedTime,
    body: target === 'sun' ? 'sun' : null,
    camera: {
      focalMm: FOCAL_LENGTHS_MM[prediction.condition],
      sensor: 'fullFrame',
      orientation: 'landscape',
    },
    aim: { azimuthDeg, elevationDeg },
  };
}
