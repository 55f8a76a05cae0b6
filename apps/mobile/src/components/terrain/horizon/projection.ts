import type { ScreenPoint, ScreenSize } from '@fellglow/core/ar/overlay/screen';
import { sampleRange } from '@fellglow/core/ar/scene/shapes';
import { azimuthGapDeg, RAD_PER_DEG, wrapSignedDeg } from '@fellglow/core/math/angles';
import { clamp, mix } from '@fellglow/core/math/scalar';
import type { Direction } from '@fellglow/core/sky/direction';
import { profileAt } from '@fellglow/core/terrain/profile';

/** Maps the sky to a picture. The ring and the strip draw the same layers through one of these. */
export interface SkyProjection {
  project(direction: Direction): ScreenPoint;
  includesAzimuth(azimuthDeg: number): boolean;
  /** Where the ground is sampled, clockwise. */
  azimuthsDeg: number[];
  /** The elevation at which filled shapes are closed. */
  floorDeg: number;
}

export interface RingProjection extends SkyProjection {
  hubRadius: number;
  rimRadius: number;
  getRadius(elevationDeg: number): number;
}

/** Room outside the rim for ticks and peak names. */
const RING_MARGIN = 22;
const HUB_RADIUS = 54;
/** Shares of the ring's width: below the lowest skyline, and for the magnified band above it. */
const BELOW_HORIZON_SHARE = 0.13;
const MAGNIFIED_SHARE = 0.36;
const RING_AZIMUTHS_DEG = sampleRange(0, 360, 0.75);

/** North is up, the ground is inside and the zenith is the rim. The origin is the centre. */
export function createRingProjection(diameter: number, horizonDeg: Float32Array): RingProjection {
  const rimRadius = diameter / 2 - RING_MARGIN;
  // The magnified band adapts to the skyline, so that low hills and deep valleys both show relief.
  const baseDeg = Math.min(0, ...horizonDeg);
  const magnifiedDeg = clamp(0.8 * (Math.max(...horizonDeg) - baseDeg), 2, 14);

  function getRadius(elevationDeg: number): number {
    const aboveBaseDeg = elevationDeg - baseDeg;
    const share =
      aboveBaseDeg < 0
        ? BELOW_HORIZON_SHARE * Math.exp((2 * aboveBaseDeg) / magnifiedDeg)
        : BELOW_HORIZON_SHARE +
          MAGNIFIED_SHARE * (1 - Math.exp(-aboveBaseDeg / magnifiedDeg)) +
          ((1 - BELOW_HORIZON_SHARE - MAGNIFIED_SHARE) * aboveBaseDeg) / (90 - baseDeg);
    return mix(HUB_RADIUS, rimRadius, share);
  }

  return {
    hubRadius: HUB_RADIUS,
    rimRadius,
    getRadius,
    azimuthsDeg: RING_AZIMUTHS_DEG,
    floorDeg: -90,
    includesAzimuth: () => true,
    project: ({ azimuthDeg, elevationDeg }) => getPolarPoint(azimuthDeg, getRadius(elevationDeg)),
  };
}

/** `angleDeg` runs clockwise from up. */
export function getPolarPoint(angleDeg: number, radius: number): ScreenPoint {
  const angleRad = angleDeg * RAD_PER_DEG;
  return { x: radius * Math.sin(angleRad), y: -radius * Math.cos(angleRad) };
}

const MAX_STRIP_SAMPLE_COUNT = 240;
/** Paths are kept this far outside the strip, so that their last segment reaches its edge. */
const STRIP_OVERSCAN_DEG = 8;
/** Wide views stretch heights up to this scale, and by at most `MAX_STRETCH`. */
const STRETCHED_PT_PER_DEG = 14;
const MAX_STRETCH = 2;
/** Shares of the strip's height: the most that the skyline spans, and where its middle lies. */
const MAX_SKYLINE_SHARE = 0.45;
const SKYLINE_CENTRE_SHARE = 0.52;

export interface StripView {
  headingDeg: number;
  fieldDeg: number;
}

/** Azimuth runs left to right. The view follows the skyline's height, so it never leaves the strip. */
export function createStripProjection(
  { width, height }: ScreenSize,
  { headingDeg, fieldDeg }: StripView,
  horizonDeg: Float32Array,
): SkyProjection {
  const rayStepDeg = 360 / horizonDeg.length;
  const stepDeg = rayStepDeg * Math.ceil(fieldDeg / rayStepDeg / MAX_STRIP_SAMPLE_COUNT);
  // Samples stay on fixed azimuths, or the ridges would shimmer during a pan.
  const firstDeg = stepDeg * Math.floor((headingDeg - fieldDeg / 2) / stepDeg);
  const lastDeg = stepDeg * Math.ceil((headingDeg + fieldDeg / 2) / stepDeg);
  const azimuthsDeg = sampleRange(firstDeg, lastDeg, stepDeg);

  const skylineDeg = azimuthsDeg.map((azimuthDeg) => profileAt(horizonDeg, azimuthDeg));
  const minDeg = Math.min(...skylineDeg);
  const maxDeg = Math.max(...skylineDeg);
  const centreDeg = (minDeg + maxDeg) / 2;
  const xPerDeg = width / fieldDeg;
  const yPerDeg = Math.min(
    clamp(STRETCHED_PT_PER_DEG, xPerDeg, MAX_STRETCH * xPerDeg),
    (MAX_SKYLINE_SHARE * height) / (maxDeg - minDeg),
  );

  return {
    azimuthsDeg,
    floorDeg: centreDeg - height / yPerDeg,
    includesAzimuth: (azimuthDeg) =>
      azimuthGapDeg(azimuthDeg, headingDeg) < fieldDeg / 2 + STRIP_OVERSCAN_DEG,
    project: ({ azimuthDeg, elevationDeg }) => ({
      x: width / 2 + wrapSignedDeg(azimuthDeg - headingDeg) * xPerDeg,
      y: SKYLINE_CENTRE_SHARE * height - (elevationDeg - centreDeg) * yPerDeg,
    }),
  };
}
