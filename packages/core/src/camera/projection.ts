import { RAD_PER_DEG } from '../math/angles';
import type { Direction } from '../sky/direction';
import { frameSizeMm, type Camera } from './lens';

/** From the picture's top left corner. It can lie outside the picture. */
export interface PicturePoint {
  x: number;
  y: number;
}

export interface Projection {
  width: number;
  height: number;
  /** At the picture's centre. */
  unitsPerDeg: number;
  /** Null for what is behind the camera. */
  project(direction: Direction): PicturePoint | null;
}

/** What a level camera aimed at `aim` records, on a picture `width` units wide. */
export function createProjection(camera: Camera, aim: Direction, width: number): Projection {
  const { widthMm, heightMm } = frameSizeMm(camera);
  const height = (width * heightMm) / widthMm;
  const focal = (width * camera.focalMm) / widthMm;
  const sinTilt = Math.sin(aim.elevationDeg * RAD_PER_DEG);
  const cosTilt = Math.cos(aim.elevationDeg * RAD_PER_DEG);

  function project({ azimuthDeg, elevationDeg }: Direction): PicturePoint | null {
    const turn = (azimuthDeg - aim.azimuthDeg) * RAD_PER_DEG;
    const up = Math.sin(elevationDeg * RAD_PER_DEG);
    const level = Math.cos(elevationDeg * RAD_PER_DEG);
    const ahead = level * Math.cos(turn);
    const depth = ahead * cosTilt + up * sinTilt;
    if (depth <= 0) return null;
    return {
      x: width / 2 + (focal * level * Math.sin(turn)) / depth,
      y: height / 2 - (focal * (up * cosTilt - ahead * sinTilt)) / depth,
    };
  }

  return { width, height, unitsPerDeg: focal * RAD_PER_DEG, project };
}
