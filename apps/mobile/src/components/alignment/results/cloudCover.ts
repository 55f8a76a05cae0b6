import type { Forecast } from '@fellglow/core/api/forecast';
import { averageKnownValues, interpolateSeries } from '@fellglow/core/weather/series';

/** The mean total cloud of the models. Null where the forecast does not reach `timeMs`. */
export function getCloudCoverPct(forecast: Forecast | null, timeMs: number): number | null {
  const models = forecast?.models ?? [];
  return averageKnownValues(
    models.map(({ surface }) => interpolateSeries(surface.cloudTotalPct, timeMs)),
  );
}
