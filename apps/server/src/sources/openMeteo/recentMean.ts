import type { Forecast } from '@fellglow/core/api/forecast';
import { positionKey, type LatLon } from '@fellglow/core/geo/place';
import { roundTo } from '@fellglow/core/math/scalar';
import { DAY_MS } from '@fellglow/core/time/durations';
import { averageKnownValues } from '@fellglow/core/weather/series';
import type { Dataset } from '../../cache/dataset';
import { snapToGrid } from '../grid';
import type { OpenMeteoClient } from './client';
import { parseLocation, readSeries, type LocationData } from './parse';
import { SURFACE_VARIABLES } from './variables';

const GRID_STEP_DEG = 0.1;
const PAST_DAYS = 21;
/** A mean over less than two weeks is a poor estimate of a lake's temperature. */
const MIN_HOUR_COUNT = 14 * 24;

type RecentMean = Forecast['recentMean'];

function readMean(location: LocationData): RecentMean | undefined {
  const series = readSeries(location, SURFACE_VARIABLES.temperatureC);
  const temperaturesC = series?.values.filter((value) => value !== null) ?? [];
  const meanC = averageKnownValues(temperaturesC);
  if (meanC === null) return undefined;
  if (temperaturesC.length < MIN_HOUR_COUNT) return null;
  return { temperatureC: roundTo(meanC, 1), elevationM: location.elevation };
}

/** The value is null if the source's history is too short, as on a new self-hosted server. */
export function createRecentMeanDataset(client: OpenMeteoClient): Dataset<LatLon, RecentMean> {
  return {
    name: 'recentMean.v1',
    upstream: client.upstream,
    ttlMs: DAY_MS,
    retentionMs: 5 * DAY_MS,
    getKey: (position) => positionKey(snapToGrid(position, GRID_STEP_DEG)),
    fetchValue: (position) =>
      client.fetchHourly({
        positions: [snapToGrid(position, GRID_STEP_DEG)],
        variables: [SURFACE_VARIABLES.temperatureC],
        parameters: { past_days: PAST_DAYS, forecast_days: 0 },
        parseResponse: (response) => readMean(parseLocation(response)),
      }),
  };
}
