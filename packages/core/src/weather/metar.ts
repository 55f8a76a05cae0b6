import type { Forecast, Metar } from '../api/forecast';
import { roughDistanceM } from '../geo/geodesy';
import type { LatLon } from '../geo/place';
import { clamp } from '../math/scalar';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import type { SurfaceWeather } from './surfaceWeather';
import { STANDARD_LAPSE_K_PER_M } from './thermo';

const MAX_AGE_MS = 90 * MINUTE_MS;
const MAX_DISTANCE_KM = 50;
const MAX_HEIGHT_DIFFERENCE_M = 150;
const WEIGHT_DECAY_MS = 6 * HOUR_MS;
const WEIGHT_DECAY_KM = 30;
const MAX_LOW_CLOUD_BASE_M = 2000;
const FOG_GROUP = /^(MI|BC|FZ)?FG$/;

/** An airport report that is recent and near enough to correct the models. */
export interface Observation {
  metar: Metar;
  distanceKm: number;
  /** The height of interest minus the station's. */
  aboveStationM: number;
}

/** The nearest usable report for `heightM` at `position`. Its age counts from the forecast's fetch. */
export function findObservation(
  { metars, fetchedAtMs }: Forecast,
  position: LatLon,
  heightM: number,
): Observation | null {
  for (const metar of metars) {
    if (metar.elevationM === null || fetchedAtMs - metar.observedAtMs > MAX_AGE_MS) continue;
    const distanceKm = roughDistanceM(position, metar) / 1000;
    const aboveStationM = heightM - metar.elevationM;
    if (distanceKm <= MAX_DISTANCE_KM && Math.abs(aboveStationM) <= MAX_HEIGHT_DIFFERENCE_M) {
      return { metar, distanceKm, aboveStationM };
    }
  }
  return null;
}

/** How much the report says about `timeMs` at the place, 0 to 1. */
export function getObservationWeight({ metar, distanceKm }: Observation, timeMs: number): number {
  const ageMs = Math.abs(timeMs - metar.observedAtMs);
  return Math.exp(-ageMs / WEIGHT_DECAY_MS - distanceKm / WEIGHT_DECAY_KM);
}

export function isFogReported({ metar }: Observation): boolean {
  return metar.weather.some((group) => FOG_GROUP.test(group));
}

function getReportedLowPct({ clouds }: Metar): number | null {
  if (!clouds) return null;
  const lowLayers = clouds.filter(({ baseM }) => (baseM ?? 0) <= MAX_LOW_CLOUD_BASE_M);
  return Math.max(0, ...lowLayers.map(({ coverPct }) => coverPct));
}

function getError(observed: number | null, modelled: number | null, offset = 0): number {
  return observed === null || modelled === null ? 0 : observed + offset - modelled;
}

/**
 * Returns a function that removes a model's error at the time of the report, fading with time.
 * Mid and high cloud are left alone, because CAVOK and an automatic CLR say nothing about them.
 */
export function createCorrection(observation: Observation, modelled: SurfaceWeather) {
  const { metar, aboveStationM } = observation;
  const lapseK = -STANDARD_LAPSE_K_PER_M * aboveStationM;
  const temperatureErrorK = getError(metar.temperatureC, modelled.temperatureC, lapseK);
  const dewPointErrorK = getError(metar.dewPointC, modelled.dewPointC, lapseK);
  const windErrorMps = getError(metar.windMps, modelled.windMps);
  const lowErrorPct = getError(getReportedLowPct(metar), modelled.lowPct);

  return (weather: SurfaceWeather, timeMs: number): SurfaceWeather => {
    const weight = getObservationWeight(observation, timeMs);
    const correctValue = (value: number | null, error: number, min: number, max: number) =>
      value === null ? null : clamp(value + weight * error, min, max);
    const temperatureC = correctValue(weather.temperatureC, temperatureErrorK, -Infinity, Infinity);
    return {
      ...weather,
      temperatureC,
      dewPointC: correctValue(
        weather.dewPointC,
        dewPointErrorK,
        -Infinity,
        temperatureC ?? Infinity,
      ),
      windMps: correctValue(weather.windMps, windErrorMps, 0, Infinity),
      lowPct: correctValue(weather.lowPct, lowErrorPct, 0, 100),
    };
  };
}
