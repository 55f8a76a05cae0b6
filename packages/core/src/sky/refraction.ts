import { RAD_PER_DEG } from '../math/angles';
import { clamp } from '../math/scalar';

const LOWEST_GROUND_M = -500;
const TROPOPAUSE_M = 11_000;
const FORMULA_FLOOR_DEG = -1;
/** Each round cuts the error to under a fifth, so these leave less than 0.000001°. */
const INVERSION_ROUNDS = 8;

/** The standard atmosphere's density against sea level: 0.82 at 2,000 m. */
export function airDensityAt(elevationM: number | null | undefined): number {
  const heightM = clamp(elevationM ?? 0, LOWEST_GROUND_M, TROPOPAUSE_M);
  return (1 - (0.0065 * heightM) / 288.15) ** 4.25577;
}

/**
 * Where the air shows a body whose geometric elevation is `airlessDeg`: Sæmundsson's formula,
 * scaled for thin air. Below -1° it no longer holds, and the lift fades out toward the nadir.
 */
export function apparentElevationDeg(airlessDeg: number, airDensity = 1): number {
  const isInRange = airlessDeg >= FORMULA_FLOOR_DEG;
  const heldDeg = isInRange ? airlessDeg : FORMULA_FLOOR_DEG;
  const fade = isInRange ? 1 : (airlessDeg + 90) / (FORMULA_FLOOR_DEG + 90);
  const liftArcmin = 1.02 / Math.tan((heldDeg + 10.3 / (heldDeg + 5.11)) * RAD_PER_DEG);
  return airlessDeg + (liftArcmin * fade * airDensity) / 60;
}

/** Undoes any gentle refraction, given as the function from airless to apparent. */
export function unrefractDeg(apparentDeg: number, refract: (airlessDeg: number) => number): number {
  let airlessDeg = apparentDeg;
  for (let round = 0; round < INVERSION_ROUNDS; round++) {
    airlessDeg += apparentDeg - refract(airlessDeg);
  }
  return airlessDeg;
}

/** The inverse of `apparentElevationDeg`. */
export function airlessElevationDeg(apparentDeg: number, airDensity = 1): number {
  return unrefractDeg(apparentDeg, (airlessDeg) => apparentElevationDeg(airlessDeg, airDensity));
}
