import type { Surface } from '../api/forecast';
import { getHourValue, interpolateSeries } from './series';

/** One model's weather near the ground at one time. Null is missing. */
export interface SurfaceWeather {
  temperatureC: number | null;
  dewPointC: number | null;
  windMps: number | null;
  lowPct: number | null;
  midPct: number | null;
  highPct: number | null;
  totalPct: number | null;
  visibilityKm: number | null;
  /** In the hour that holds the time. */
  precipitationMm: number | null;
}

/** Total cover of randomly overlapping layers. Null if a layer is missing. */
export function combineCloudLayers({ lowPct, midPct, highPct }: SurfaceWeather): number | null {
  if (lowPct === null || midPct === null || highPct === null) return null;
  return 100 - (100 - lowPct) * (1 - midPct / 100) * (1 - highPct / 100);
}

export function readSurfaceWeather(surface: Surface, timeMs: number): SurfaceWeather {
  return {
    temperatureC: interpolateSeries(surface.temperatureC, timeMs),
    dewPointC: interpolateSeries(surface.dewPointC, timeMs),
    // As a scalar: a vector mean of a wind that reverses would invent a calm.
    windMps: interpolateSeries(surface.windMps, timeMs),
    lowPct: interpolateSeries(surface.cloudLowPct, timeMs),
    midPct: interpolateSeries(surface.cloudMidPct, timeMs),
    highPct: interpolateSeries(surface.cloudHighPct, timeMs),
    totalPct: interpolateSeries(surface.cloudTotalPct, timeMs),
    visibilityKm: interpolateSeries(surface.visibilityKm, timeMs),
    precipitationMm: getHourValue(surface.precipitationMm, timeMs),
  };
}

/** Temperature minus dew point, never negative. */
export function getSpreadK({
  temperatureC,
  dewPointC,
}: Pick<SurfaceWeather, 'temperatureC' | 'dewPointC'>): number | null {
  return temperatureC === null || dewPointC === null ? null : Math.max(0, temperatureC - dewPointC);
}
