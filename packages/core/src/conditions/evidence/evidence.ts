import type { ModelId } from '../../api/forecast';
import type { CurveCode, Quantity } from '../codes';

export const CLOUD_LAYERS = ['low', 'mid', 'high'] as const;
export type CloudLayer = (typeof CLOUD_LAYERS)[number];

/** One column of the cross-section toward the sun. Heights are above sea level. */
export interface PathColumn {
  distanceKm: number;
  terrainKm: number;
  /** Under `midBaseKm` only over a sea of cloud, which leaves clear air between the two. */
  lowTopKm: number;
  midBaseKm: number;
  midTopKm: number;
  /** Null where the model gave no cloud for this column. */
  coverPct: Record<CloudLayer, number> | null;
}

export interface DrawnRay {
  /** Negative below the horizon. */
  sunElevationDeg: number;
  /** Null when the sun never stands there that day. */
  timeMs: number | null;
  /** Above sea level, one for each column. */
  heightsKm: number[];
  /** The share of its light that arrives, 0 to 1. */
  transmission: number;
  /** The columns where it runs through low cloud of 70 % or more. */
  blockedAtKm: number[];
  /** Where it runs into the ground, if it does. */
  groundedAtKm: number | null;
  /** The cloud that takes most of its light, if any takes some. */
  thickest: { distanceKm: number; layer: CloudLayer; coverPct: number } | null;
}

export interface ModelRayPath {
  model: ModelId;
  /** What the rays light up in this model. */
  canvas: { kind: CloudLayer | 'summit' | 'ground'; heightKm: number };
  /** Every 25 km from 0 to 450 km. */
  columns: PathColumn[];
  /** From the highest and yellowest to the lowest and reddest. */
  rays: DrawnRay[];
  /** The share of the light that arrives, 0 to 1: the score of the `lightPath` factor. */
  lit: number;
}

export interface RayPathEvidence {
  kind: 'rayPath';
  timeMs: number;
  azimuthDeg: number;
  spotM: number;
  /** At least one. For a prediction, draw the one of its `factorsModel`. */
  models: ModelRayPath[];
}

export interface CloudTop {
  lowM: number;
  topM: number;
  highM: number;
}

export interface CloudTopEvidence {
  kind: 'cloudTop';
  spotM: number;
  valleyFloorM: number;
  models: {
    model: ModelId;
    /** Null when the model has no cloud in the valley. */
    top: CloudTop | null;
    /** The model has the cloud, but its levels only bracket the top, which is a finer model's. */
    isTopBorrowed: boolean;
  }[];
  /** Over all the models that have a top. */
  range: CloudTop | null;
  /** Set when the spot may be too low. */
  climbAboveM: number | null;
}

export interface NightSkyEvidence {
  kind: 'nightSky';
  moonLitPct: number;
  /** Through the night, from dusk to dawn. */
  samples: {
    timeMs: number;
    sunElevationDeg: number;
    /** 0 in twilight to 1 in full night. */
    darkness: number;
    moonElevationDeg: number;
    coreElevationDeg: number;
    /** The terrain under the core. */
    skylineDeg: number;
    cloudPct: number | null;
  }[];
}

export interface AuroraEvidence {
  kind: 'aurora';
  magneticLatDeg: number;
  /** Through the night, from dusk to dawn. A needed Kp is null where even 9 is too little. */
  samples: {
    timeMs: number;
    /** 0 in twilight to 1 when dark enough. */
    darkness: number;
    kpForecast: number | null;
    /** For an even chance that the glow reaches this sky. */
    kpNeeded: number | null;
    kpOverhead: number | null;
  }[];
}

export interface Curve {
  code: CurveCode;
  quantity: Quantity;
  /** One for each of the evidence's times: the mean of the models, and their range. */
  points: ({ mean: number; min: number; max: number } | null)[];
  /** The side of a value on which the curve favours the event. */
  good: { side: 'above' | 'below'; value: number } | null;
}

export interface CurvesEvidence {
  kind: 'curves';
  /** Whole hours around the event. */
  timesMs: number[];
  /** The most telling first. */
  curves: Curve[];
}

/** What the detail screen draws to explain a prediction. */
export type Evidence =
  RayPathEvidence | CloudTopEvidence | NightSkyEvidence | AuroraEvidence | CurvesEvidence;
