import type { ModelColumn, Surface } from '../api/forecast';
import { clamp, mix } from '../math/scalar';
import { HOUR_MS } from '../time/durations';
import { memoize } from '../work/memoize';
import { createCorrection, type Observation } from './metar';
import { findMaxCloudPct, interpolateProfile, readProfile, type Profile } from './profile';
import { combineCloudLayers, readSurfaceWeather, type SurfaceWeather } from './surfaceWeather';
import { getDewPointC, STANDARD_LAPSE_K_PER_M } from './thermo';

/** Over ground higher than this, a model's "low" layer can lie inside the mountain. */
const HIGH_GROUND_M = 1500;
const LOW_LAYER_DEPTH_M = 2000;
/** Between these heights over the model's ground, the free air replaces the 2 m values. */
const FREE_AIR_FROM_M = 300;
const FREE_AIR_TO_M = 700;

/** One model's column, read at a height that differs from the model's own ground. */
export interface LocalColumn {
  /** For the fields that need no adjustment. */
  surface: Surface;
  groundM: number;
  observation: Observation | null;
  getWeather(timeMs: number): SurfaceWeather;
  getProfile(timeMs: number): Profile;
}

export interface LocalColumnOptions {
  heightM: number;
  /** Levels under this height are dropped, as are those under the model's ground. */
  floorM: number;
  observation: Observation | null;
}

export function createLocalColumn(
  column: ModelColumn,
  { heightM, floorM, observation }: LocalColumnOptions,
): LocalColumn {
  const groundM = column.groundM ?? column.surfaceM ?? heightM;
  const lapseK = STANDARD_LAPSE_K_PER_M * ((column.surfaceM ?? heightM) - heightM);
  const freeAirShare = clamp(
    (heightM - groundM - FREE_AIR_FROM_M) / (FREE_AIR_TO_M - FREE_AIR_FROM_M),
    0,
    1,
  );

  const getUpperAir = memoize((hour: number) => {
    const profile = readProfile(column.levels, hour * HOUR_MS, Math.max(groundM, floorM));
    const isWithinProfile = profile.length > 0 && profile[0].heightM <= heightM;
    return {
      profile,
      freeAir: freeAirShare > 0 && isWithinProfile ? interpolateProfile(profile, heightM) : null,
      lowPct:
        groundM > HIGH_GROUND_M
          ? findMaxCloudPct(profile, groundM, groundM + LOW_LAYER_DEPTH_M)
          : null,
    };
  });

  function readAtHeight(timeMs: number): SurfaceWeather {
    const weather = readSurfaceWeather(column.surface, timeMs);
    const { freeAir, lowPct } = getUpperAir(Math.round(timeMs / HOUR_MS));
    if (weather.temperatureC !== null) weather.temperatureC += lapseK;
    if (weather.dewPointC !== null) weather.dewPointC += lapseK;
    // The fixed lapse rate has the wrong sign in an inversion; the pressure levels do not.
    if (freeAir && weather.temperatureC !== null && weather.dewPointC !== null) {
      const freeDewPointC = getDewPointC(freeAir.temperatureC, freeAir.humidityPct);
      weather.temperatureC = mix(weather.temperatureC, freeAir.temperatureC, freeAirShare);
      weather.dewPointC = mix(weather.dewPointC, freeDewPointC, freeAirShare);
    }
    weather.lowPct = lowPct ?? weather.lowPct;
    weather.totalPct ??= combineCloudLayers(weather);
    return weather;
  }

  const correctWeather =
    observation && createCorrection(observation, readAtHeight(observation.metar.observedAtMs));

  return {
    surface: column.surface,
    groundM,
    observation,
    getWeather: correctWeather
      ? (timeMs) => correctWeather(readAtHeight(timeMs), timeMs)
      : readAtHeight,
    getProfile: (timeMs) => getUpperAir(Math.round(timeMs / HOUR_MS)).profile,
  };
}
