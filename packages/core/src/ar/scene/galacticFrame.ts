import * as Astronomy from 'astronomy-engine';
import type { LatLon } from '../../geo/place';
import { RAD_PER_DEG } from '../../math/angles';
import type { LocalVector } from '../../sky/direction';

/** A unit vector with x toward the galactic centre and z toward the north galactic pole. */
export type GalacticVector = readonly [x: number, y: number, z: number];

export function createGalacticVector(longitudeDeg: number, latitudeDeg: number): GalacticVector {
  const inPlane = Math.cos(latitudeDeg * RAD_PER_DEG);
  return [
    inPlane * Math.cos(longitudeDeg * RAD_PER_DEG),
    inPlane * Math.sin(longitudeDeg * RAD_PER_DEG),
    Math.sin(latitudeDeg * RAD_PER_DEG),
  ];
}

/** The rotation from galactic axes to the observer's at `timeMs`, without refraction. */
export function createGalacticTransform(
  { lat, lon }: LatLon,
  timeMs: number,
): (vector: GalacticVector) => LocalVector {
  // The library's horizontal axes are north, west and up.
  const [xAxis, yAxis, zAxis] = Astronomy.CombineRotation(
    Astronomy.Rotation_GAL_EQJ(),
    Astronomy.Rotation_EQJ_HOR(new Date(timeMs), new Astronomy.Observer(lat, lon, 0)),
  ).rot;
  return ([x, y, z]) => ({
    east: -(xAxis[1] * x + yAxis[1] * y + zAxis[1] * z),
    north: xAxis[0] * x + yAxis[0] * y + zAxis[0] * z,
    up: xAxis[2] * x + yAxis[2] * y + zAxis[2] * z,
  });
}
