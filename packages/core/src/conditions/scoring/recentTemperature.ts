import { HOUR_MS } from '../../time/durations';
import { averageKnownValues, listTimes } from '../../weather/series';
import { STANDARD_LAPSE_K_PER_M } from '../../weather/thermo';
import type { Context } from '../engine/context';

export interface RecentTemperature {
  meanC: number;
  /** True when the 21-day mean is missing, and the mean of the last 48 h replaces it. */
  isShortMean: boolean;
}

/** The recent mean air temperature at `heightM`, which indicates ice, snow and water temperature. */
export function getRecentTemperature(context: Context, heightM: number): RecentTemperature | null {
  const { forecast, models, spotM } = context;
  if (forecast.recentMean) {
    const { temperatureC, elevationM } = forecast.recentMean;
    const lapseK = STANDARD_LAPSE_K_PER_M * ((elevationM ?? spotM) - heightM);
    return { meanC: temperatureC + lapseK, isShortMean: false };
  }
  const timesMs = listTimes(forecast.fetchedAtMs - 48 * HOUR_MS, forecast.fetchedAtMs);
  const spotMeanC = averageKnownValues(
    models.flatMap((model) => timesMs.map((timeMs) => model.getWeather(timeMs).temperatureC)),
  );
  if (spotMeanC === null) return null;
  return { meanC: spotMeanC + STANDARD_LAPSE_K_PER_M * (spotM - heightM), isShortMean: true };
}
