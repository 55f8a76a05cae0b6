import type { Series } from '@fellglow/core/api/forecast';
import { positionKey, type LatLon } from '@fellglow/core/geo/place';
import { DAY_MS, HOUR_MS } from '@fellglow/core/time/durations';
import type { Dataset } from '../../cache/dataset';
import { snapToGrid } from '../grid';
import { FORECAST_HOURS, PAST_HOURS, type OpenMeteoClient } from './client';
import { parseLocation, readSeries } from './parse';
import { AEROSOL_DEPTH } from './variables';

/** The resolution of the global CAMS model. */
const GRID_STEP_DEG = 0.4;

/** Optical depth comes only from the global CAMS model, which runs twice a day. */
export function createAerosolDataset(client: OpenMeteoClient): Dataset<LatLon, Series> {
  return {
    name: 'aerosols.v1',
    upstream: client.upstream,
    ttlMs: 3 * HOUR_MS,
    retentionMs: 2 * DAY_MS,
    getKey: (position) => positionKey(snapToGrid(position, GRID_STEP_DEG)),
    fetchValue: (position) =>
      client.fetchHourly({
        positions: [snapToGrid(position, GRID_STEP_DEG)],
        variables: [AEROSOL_DEPTH],
        parameters: {
          domains: 'cams_global',
          cell_selection: 'nearest',
          past_hours: PAST_HOURS,
          forecast_hours: FORECAST_HOURS,
        },
        parseResponse: (response) => readSeries(parseLocation(response), AEROSOL_DEPTH),
      }),
  };
}
