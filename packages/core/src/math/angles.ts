export const RAD_PER_DEG = Math.PI / 180;
export const DEG_PER_RAD = 180 / Math.PI;

/** Into [0, 360). */
export function wrapAzimuthDeg(angleDeg: number): number {
  return angleDeg >= 0 && angleDeg < 360 ? angleDeg : ((angleDeg % 360) + 360) % 360;
}

/** Into [-180, 180). Suits longitudes and differences of azimuths. */
export function wrapSignedDeg(angleDeg: number): number {
  return angleDeg >= -180 && angleDeg < 180 ? angleDeg : wrapAzimuthDeg(angleDeg + 180) - 180;
}

/** The shorter way round between two azimuths, 0 to 180. */
export function azimuthGapDeg(aDeg: number, bDeg: number): number {
  return Math.abs(wrapSignedDeg(aDeg - bDeg));
}
