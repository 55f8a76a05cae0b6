import { roughDistanceM } from '@fellglow/core/geo/geodesy';
import type { LatLon } from '@fellglow/core/geo/place';
import { RAD_PER_DEG } from '@fellglow/core/math/angles';
import { clamp, mix } from '@fellglow/core/math/scalar';
import { DAY_MS } from '@fellglow/core/time/durations';
import { SCENARIOS, type ScenarioId } from '../../shared/scenarios';
import { getDemoWeight } from '../land/demoTerrain';
import { getRegionalFloorM } from '../land/hills';
import { applySmoothstep, noise3D } from '../noise';
import { computeAirMass, type AirMass } from './script';
import { SCRIPTS } from './scripts';
import { getSeasonFactor, getSolarTime } from './solarTime';

/** The San Luis Valley. One floor for the whole demo region keeps its cloud top level. */
const DEMO_FLOOR_M = 2300;
const BAND_SPACING_DEG = 12;
const FAR_BANK_WEST_DEG = 3.5;
const SEASON_LAG_MS = 25 * DAY_MS;
/** A high plateau is warmer than the free air at its height. */
const PLATEAU_K_PER_M = 0.0018;

export interface Site extends LatLon {
  scenario: ScenarioId;
  groundM: number;
  /** 0 is the weather as observed. Each forecast model has its own number, and so its own errors. */
  errorSeed: number;
}

/** All that is decided about one place and hour. Surface and upper air both follow from it. */
export interface Situation extends AirMass {
  groundM: number;
  deckTopM: number;
  /** The day's mean temperature, taken at sea level. */
  seaLevelC: number;
  hour: number;
  sunElevationDeg: number;
}

export function getClimateMeanC(lat: number, timeMs: number, seasonalSwingK: number): number {
  const poleward = Math.sin(lat * RAD_PER_DEG);
  return (
    27 - 29 * poleward ** 2 + seasonalSwingK * poleward * getSeasonFactor(timeMs - SEASON_LAG_MS)
  );
}

function getBandDistanceDeg(eastOfBandDeg: number): number {
  return Math.abs(eastOfBandDeg - Math.round(eastOfBandDeg / BAND_SPACING_DEG) * BAND_SPACING_DEG);
}

/** From -1 to 1: local variation that drifts east, plus the model's own error. */
function getVariation({ lat, lon, errorSeed }: Site, timeMs: number, field: number): number {
  const days = timeMs / DAY_MS;
  const local = noise3D(lon * 0.9 - days * 2, lat * 0.9, field * 7);
  const error = errorSeed && noise3D(lon / 9 + days, lat / 9, field * 7 + errorSeed * 100);
  return 0.6 * local + 0.4 * error;
}

function computeCloudLayers(site: Site, timeMs: number, air: AirMass) {
  const { place } = SCENARIOS[site.scenario];
  const inBand = applySmoothstep(getBandDistanceDeg(site.lon - place.lon), 1.6, 0.8);
  const inBank = applySmoothstep(
    getBandDistanceDeg(site.lon - place.lon + FAR_BANK_WEST_DEG),
    0.7,
    0.35,
  );
  const abroad = SCRIPTS[site.scenario].drifts
    ? applySmoothstep(roughDistanceM(site, place), 5e5, 9e5)
    : 0;

  const computeLayerPct = (scriptedPct: number, field: number, systemPct: number) => {
    const system = noise3D((site.lon - (8 * timeMs) / DAY_MS) / 9, site.lat / 8, field * 11);
    const pct = Math.min(100, scriptedPct + abroad * systemPct * applySmoothstep(system, 0, 0.8));
    // A clear or a closed sky stays so; broken cloud varies most.
    return pct + 0.7 * Math.min(pct, 100 - pct) * getVariation(site, timeMs, field);
  };
  return {
    lowPct: computeLayerPct(Math.max(air.lowPct, air.farBankPct * inBank), 1, 55),
    midPct: computeLayerPct(Math.max(air.midPct, air.bandMidPct * inBand), 2, 65),
    highPct: computeLayerPct(Math.max(air.highPct, air.bandHighPct * inBand), 3, 80),
  };
}

export function computeSituation(site: Site, timeMs: number): Situation {
  const script = SCRIPTS[site.scenario];
  const { day, hour, sunElevationDeg } = getSolarTime(site, timeMs);
  const air = computeAirMass(script, day, hour);
  const floorM = Math.max(0, getRegionalFloorM(site.lat, site.lon));
  const meanC =
    script.seaLevelMeanC ?? getClimateMeanC(site.lat, timeMs, 13) + PLATEAU_K_PER_M * floorM;
  const getVariationFactor = (field: number, by: number) =>
    1 + by * getVariation(site, timeMs, field);

  return Object.assign(air, computeCloudLayers(site, timeMs, air), {
    windMps: air.windMps * getVariationFactor(4, 0.5),
    windAloftMps: air.windAloftMps * getVariationFactor(4, 0.25),
    windFromDeg: air.windFromDeg + 18 * getVariation(site, timeMs, 5),
    wave: clamp(air.wave * getVariationFactor(6, 0.5), 0, 1),
    dawnSpreadK: air.dawnSpreadK * getVariationFactor(7, 0.4),
    precipitationMm: air.precipitationMm * getVariationFactor(8, 0.9),
    aerosolOpticalDepth: air.aerosolOpticalDepth * getVariationFactor(9, 0.3),
    swellM: air.swellM * getVariationFactor(10, 0.15),
    seaLevelC: meanC + air.warmthK + 1.5 * getVariation(site, timeMs, 11),
    groundM: site.groundM,
    deckTopM: mix(floorM, DEMO_FLOOR_M, getDemoWeight(site.lat, site.lon)) + air.deckDepthM,
    hour,
    sunElevationDeg,
  });
}
