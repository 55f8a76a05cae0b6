import { wrapAzimuthDeg, wrapSignedDeg } from '../math/angles';
import { clamp } from '../math/scalar';
import { separationDeg, type Direction } from '../sky/direction';
import { airlessElevationDeg } from '../sky/refraction';
import { above, appendSpan, below, clockwiseOf, spansWithin, type Side } from '../sky/region';
import type { Track } from '../sky/track';
import { DAY_MS } from '../time/durations';
import type { TimeSpan } from '../time/zoned';
import type { Steps } from '../work/steps';

const STEP_MS = 12 * DAY_MS;

/** Degrees, limits included. */
export interface AzimuthRange {
  /** The range runs clockwise from `azMin`, so it crosses north when `azMin > azMax`. */
  azMin: number;
  /** 0 to 360 is the full circle. */
  azMax: number;
}

/** Apparent degrees, limits included. */
export interface ElevationRange {
  elMin: number;
  elMax: number;
}

export interface SkyBox extends AzimuthRange, ElevationRange {}

export function getBoxWidthDeg({ azMin, azMax }: AzimuthRange): number {
  return azMax - azMin >= 360 ? 360 : wrapAzimuthDeg(azMax - azMin);
}

export function getBoxCentre(box: SkyBox): Direction {
  return {
    azimuthDeg: wrapAzimuthDeg(box.azMin + getBoxWidthDeg(box) / 2),
    elevationDeg: (box.elMin + box.elMax) / 2,
  };
}

export function createAzimuthRange(centreDeg: number, toleranceDeg: number): AzimuthRange {
  if (toleranceDeg >= 180) return { azMin: 0, azMax: 360 };
  return {
    azMin: wrapAzimuthDeg(centreDeg - toleranceDeg),
    azMax: wrapAzimuthDeg(centreDeg + toleranceDeg),
  };
}

export function createElevationRange(centreDeg: number, toleranceDeg: number): ElevationRange {
  return {
    elMin: Math.max(-90, centreDeg - toleranceDeg),
    elMax: Math.min(90, centreDeg + toleranceDeg),
  };
}

export function containsAzimuth(range: AzimuthRange, azimuthDeg: number): boolean {
  return wrapAzimuthDeg(azimuthDeg - range.azMin) <= getBoxWidthDeg(range);
}

/** The angle from the centre of `box`. A full circle has no central azimuth, so only elevation counts. */
export function getCentreOffsetDeg(box: SkyBox, direction: Direction): number {
  const centre = getBoxCentre(box);
  return getBoxWidthDeg(box) === 360
    ? Math.abs(direction.elevationDeg - centre.elevationDeg)
    : separationDeg(centre, direction);
}

/** How far a direction lies beyond each range: zero within it, negative to the left or below. */
export function getOvershoot(box: SkyBox, { azimuthDeg, elevationDeg }: Direction) {
  const offsetDeg = wrapSignedDeg(azimuthDeg - getBoxCentre(box).azimuthDeg);
  const halfWidthDeg = getBoxWidthDeg(box) / 2;
  return {
    rightDeg: offsetDeg - clamp(offsetDeg, -halfWidthDeg, halfWidthDeg),
    upDeg: elevationDeg - clamp(elevationDeg, box.elMin, box.elMax),
  };
}

/**
 * Refraction is removed once, from the limits. An intersection of half-spaces spans at most 180° of
 * azimuth, so a wider box is split into two regions.
 */
function splitIntoRegions(box: SkyBox, airDensity: number): Side[][] {
  const lowerSide = above(airlessElevationDeg(box.elMin, airDensity));
  const upperSide = below(Math.min(90, airlessElevationDeg(box.elMax, airDensity)));
  const widthDeg = getBoxWidthDeg(box);
  if (widthDeg === 360) return [[lowerSide, upperSide]];
  const regionWidthDeg = widthDeg > 180 ? widthDeg / 2 : widthDeg;
  const startsDeg = widthDeg > 180 ? [box.azMin, box.azMin + regionWidthDeg] : [box.azMin];
  return startsDeg.map((startDeg) => [
    clockwiseOf(startDeg),
    clockwiseOf(startDeg + regionWidthDeg + 180),
    lowerSide,
    upperSide,
  ]);
}

/** Every interval that the body's centre spends in `box`, however short. */
export function* findWindows(track: Track, box: SkyBox, span: TimeSpan): Steps<TimeSpan[]> {
  const regions = splitIntoRegions(box, track.airDensity);
  const windows: TimeSpan[] = [];
  for (let startMs = span.startMs; startMs < span.endMs; startMs += STEP_MS) {
    const step = { startMs, endMs: Math.min(startMs + STEP_MS, span.endMs) };
    regions
      .flatMap((sides) => spansWithin(track, sides, step))
      .sort((a, b) => a.startMs - b.startMs)
      .forEach((interval) => appendSpan(windows, interval.startMs, interval.endMs));
    yield (step.endMs - span.startMs) / (span.endMs - span.startMs);
  }
  return windows;
}
