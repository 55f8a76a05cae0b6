import { wrapAzimuthDeg, wrapSignedDeg } from '../math/angles';
import { clamp } from '../math/scalar';
import type { Direction } from '../sky/direction';
import { fieldOfView, FOCAL_STOPS_MM, MIN_FOCAL_MM, type Camera } from './lens';

/** The fraction of the frame's width or height that may separate the disc from the landmark. */
const MAX_SPREAD = 0.55;
/** The disc's height above the frame's centre, as a fraction of the frame's height. */
const MIN_DISC_OFFSET = 0.1;
const MAX_DISC_OFFSET = MAX_SPREAD / 2;

function getOffset(disc: Direction, landmark: Direction) {
  return {
    rightDeg: wrapSignedDeg(disc.azimuthDeg - landmark.azimuthDeg),
    upDeg: disc.elevationDeg - landmark.elevationDeg,
  };
}

/** The longest common focal length whose frame holds both `disc` and `landmark`. */
export function chooseFocalMm(
  format: Omit<Camera, 'focalMm'>,
  disc: Direction,
  landmark: Direction,
): number {
  const { rightDeg, upDeg } = getOffset(disc, landmark);
  const fittingStopsMm = FOCAL_STOPS_MM.filter((focalMm) => {
    const { widthDeg, heightDeg } = fieldOfView({ ...format, focalMm });
    return Math.abs(rightDeg) <= widthDeg * MAX_SPREAD && Math.abs(upDeg) <= heightDeg * MAX_SPREAD;
  });
  return Math.max(MIN_FOCAL_MM, ...fittingStopsMm);
}

/** Aims midway between `disc` and `landmark`, but keeps the disc inside the frame's upper half. */
export function chooseAim(camera: Camera, disc: Direction, landmark: Direction): Direction {
  const { rightDeg, upDeg } = getOffset(disc, landmark);
  const { widthDeg, heightDeg } = fieldOfView(camera);
  const maxRightDeg = widthDeg * MAX_DISC_OFFSET;
  const discUpDeg = clamp(upDeg / 2, heightDeg * MIN_DISC_OFFSET, heightDeg * MAX_DISC_OFFSET);
  return {
    azimuthDeg: wrapAzimuthDeg(disc.azimuthDeg - clamp(rightDeg / 2, -maxRightDeg, maxRightDeg)),
    elevationDeg: Math.max(-90, disc.elevationDeg - discUpDeg),
  };
}
