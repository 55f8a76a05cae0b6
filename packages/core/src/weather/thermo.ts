export const ZERO_CELSIUS_K = 273.15;
export const GRAVITY_MPS2 = 9.80665;
export const STANDARD_LAPSE_K_PER_M = 0.0065;

// Magnus formula with the constants of Alduchov and Eskridge (1996), over water and over ice.
const WATER = { hpa: 6.1094, slope: 17.625, offsetC: 243.04 };
const ICE = { hpa: 6.1121, slope: 22.587, offsetC: 273.86 };

/** Saturation vapour pressure over water. At the dew point, it is the air's vapour pressure. */
export function getSaturationHpa(temperatureC: number): number {
  return WATER.hpa * Math.exp((WATER.slope * temperatureC) / (WATER.offsetC + temperatureC));
}

function getSaturationPointC(vapourHpa: number, { hpa, slope, offsetC }: typeof WATER): number {
  const logRatio = Math.log(vapourHpa / hpa);
  return (offsetC * logRatio) / (slope - logRatio);
}

export function getRelativeHumidityPct(temperatureC: number, dewPointC: number): number {
  return Math.min(100, (100 * getSaturationHpa(dewPointC)) / getSaturationHpa(temperatureC));
}

/** Perfectly dry air has no dew point, so humidity counts as at least 0.1 %. */
export function getDewPointC(temperatureC: number, humidityPct: number): number {
  return getSaturationPointC(
    (getSaturationHpa(temperatureC) * Math.max(humidityPct, 0.1)) / 100,
    WATER,
  );
}

export function getFrostPointC(dewPointC: number): number {
  return getSaturationPointC(getSaturationHpa(dewPointC), ICE);
}

/** Solves the psychrometer equation by Newton's method, which three steps settle to 0.01 K. */
export function getWetBulbC(temperatureC: number, dewPointC: number, pressureHpa: number): number {
  const vapourHpa = getSaturationHpa(dewPointC);
  let wetC = temperatureC - (temperatureC - dewPointC) / 3;
  for (let step = 0; step < 3; step++) {
    const saturatedHpa = getSaturationHpa(wetC);
    const hpaPerK = 6.6e-4 * (1 + 0.00115 * wetC) * pressureHpa;
    const slope = (saturatedHpa * WATER.slope * WATER.offsetC) / (WATER.offsetC + wetC) ** 2;
    wetC -= (saturatedHpa - hpaPerK * (temperatureC - wetC) - vapourHpa) / (slope + hpaPerK);
  }
  return wetC;
}

/** Pressure in the standard atmosphere. */
export function getStandardPressureHpa(heightM: number): number {
  return 1013.25 * (1 - 2.25577e-5 * heightM) ** 5.25588;
}

export function getPotentialTemperatureK(temperatureC: number, pressureHpa: number): number {
  return (temperatureC + ZERO_CELSIUS_K) * (1000 / pressureHpa) ** 0.2857;
}

/** The squared Brunt–Väisälä frequency of a layer, in s⁻². Negative where the air overturns. */
export function getBuoyancySquared(
  lowerThetaK: number,
  upperThetaK: number,
  depthM: number,
): number {
  return (2 * GRAVITY_MPS2 * (upperThetaK - lowerThetaK)) / ((lowerThetaK + upperThetaK) * depthM);
}
