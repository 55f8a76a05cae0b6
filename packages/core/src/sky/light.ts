/** The sun's geometric elevation down to which each light lasts. */
export const LIGHT_FLOOR_DEG = {
  day: 6,
  golden: -4,
  blue: -6,
  nautical: -12,
  astronomical: -18,
  night: -90,
};

/** The almanacs' allowance for refraction at a sea-level horizon. */
const HORIZON_REFRACTION_DEG = 34 / 60;

/** The geometric elevation of a disc's centre as its upper limb rises or sets. */
export function getRiseAirlessDeg(diameterDeg: number): number {
  return -HORIZON_REFRACTION_DEG - diameterDeg / 2;
}

export const SUNRISE_AIRLESS_DEG = getRiseAirlessDeg(32 / 60);
