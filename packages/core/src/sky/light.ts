/** From brightest to darkest. */
export const LIGHTS = ['day', 'golden', 'blue', 'nautical', 'astronomical', 'night'] as const;
export type Light = (typeof LIGHTS)[number];

/** The sun's geometric elevation down to which each light lasts. */
export const LIGHT_FLOOR_DEG: Record<Light, number> = {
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
export function riseAirlessDeg(diameterDeg: number): number {
  return -HORIZON_REFRACTION_DEG - diameterDeg / 2;
}

export const SUNRISE_AIRLESS_DEG = riseAirlessDeg(32 / 60);

export function lightOf(sunAirlessDeg: number): Light {
  return LIGHTS.find((light) => sunAirlessDeg >= LIGHT_FLOOR_DEG[light]) ?? 'night';
}
