import { RAD_PER_DEG } from '../../math/angles';
import { separationDeg, type Direction } from '../../sky/direction';
import { moonPhaseAt } from '../../sky/moonPhase';
import { createTrack, type Track } from '../../sky/track';
import { interpolateSeries } from '../../weather/series';
import type { Context } from '../engine/context';
import type { SolarDay } from '../engine/solarDay';

/** In magnitudes per air mass. */
const CLEAN_AIR_EXTINCTION = 0.15;
const ASSUMED_AEROSOL_DEPTH = 0.1;

export interface MoonlightConditions {
  phaseAngleDeg: number;
  /** In magnitudes per air mass. */
  extinction: number;
}

/** The moon during one night. Its phase and the air are taken at solar midnight. */
export interface NightMoon extends MoonlightConditions {
  track: Track;
  litPct: number;
}

export function getNightMoon({ place, forecast }: Context, day: SolarDay): NightMoon {
  const midnightMs = day.span.endMs;
  const { litFraction, phaseAngleDeg } = moonPhaseAt(midnightMs);
  const aerosolDepth = interpolateSeries(forecast.aerosolOpticalDepth, midnightMs);
  return {
    track: createTrack('moon', place),
    litPct: 100 * litFraction,
    phaseAngleDeg,
    extinction: CLEAN_AIR_EXTINCTION + (aerosolDepth ?? ASSUMED_AEROSOL_DEPTH),
  };
}

function getAirMass({ elevationDeg }: Direction): number {
  return 1 / Math.sqrt(1 - 0.96 * Math.cos(elevationDeg * RAD_PER_DEG) ** 2);
}

/**
 * The sky's brightness toward `target` with the moon's light added, in mag/arcsec² like the moonless
 * `zenithSqm`. The model is that of Krisciunas and Schaefer (1991).
 */
export function addMoonlight(
  zenithSqm: number,
  target: Direction,
  moon: Direction,
  { phaseAngleDeg, extinction }: MoonlightConditions,
): number {
  if (moon.elevationDeg <= 0) return zenithSqm;
  const getTransmission = (airMass: number) => 10 ** (-0.4 * extinction * airMass);
  const targetAirMass = getAirMass(target);
  const angleDeg = separationDeg(moon, target);
  const illuminance = 10 ** (-0.4 * (3.84 + 0.026 * phaseAngleDeg + 4e-9 * phaseAngleDeg ** 4));
  const scattering =
    10 ** 5.36 * (1.06 + Math.cos(angleDeg * RAD_PER_DEG) ** 2) + 10 ** (6.15 - angleDeg / 40);
  const moonNanolamberts =
    scattering *
    illuminance *
    getTransmission(getAirMass(moon)) *
    (1 - getTransmission(targetAirMass));
  const skyNanolamberts =
    34.08 *
    Math.exp(20.7233 - 0.92104 * zenithSqm) *
    targetAirMass *
    getTransmission(targetAirMass - 1);
  return zenithSqm - 2.5 * Math.log10(1 + moonNanolamberts / skyNanolamberts);
}
