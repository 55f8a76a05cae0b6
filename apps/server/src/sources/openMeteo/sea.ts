import type { Sea } from '@fellglow/core/api/forecast';
import { positionKey, roundPosition, type LatLon } from '@fellglow/core/geo/place';
import { DAY_MS, HOUR_MS } from '@fellglow/core/time/durations';
import type { Dataset } from '../../cache/dataset';
import { snapToGrid } from '../grid';
import type { SourceResponse } from '../response';
import { FORECAST_HOURS, PAST_HOURS, type OpenMeteoClient } from './client';
import { parseLocation, readFields } from './parse';
import { SEA_VARIABLES } from './variables';

const GRID_STEP_DEG = 0.04;
/** An invalid key or parameter is also a 400, and must not be cached as "inland". */
const NO_DATA_REASON = /no data/i;

function parseSea(response: SourceResponse): Sea | null {
  if (response.status === 400 && NO_DATA_REASON.test(response.body.toString())) return null;
  const location = parseLocation(response);
  const { latitude: lat, longitude: lon } = location;
  const fields = readFields(location, SEA_VARIABLES);
  if (!fields || lat === null || lon === null) return null;
  return { ...roundPosition({ lat, lon }), ...fields };
}

/** The value is null inland. The request names no model, because some return zeros on land. */
export function createSeaDataset(client: OpenMeteoClient): Dataset<LatLon, Sea | null> {
  return {
    name: 'sea.v1',
    upstream: client.upstream,
    ttlMs: 3 * HOUR_MS,
    retentionMs: 2 * DAY_MS,
    getKey: (position) => positionKey(snapToGrid(position, GRID_STEP_DEG)),
    fetchValue: (position) =>
      client.fetchHourly({
        positions: [snapToGrid(position, GRID_STEP_DEG)],
        variables: Object.values(SEA_VARIABLES),
        parameters: { past_hours: PAST_HOURS, forecast_hours: FORECAST_HOURS },
        parseResponse: parseSea,
      }),
  };
}
