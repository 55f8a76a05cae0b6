import { MODEL_IDS, type SunPath } from '@fellglow/core/api/forecast';
import { positionKey, type LatLon } from '@fellglow/core/geo/place';
import { RAD_PER_DEG } from '@fellglow/core/math/angles';
import { DAY_MS, HOUR_MS } from '@fellglow/core/time/durations';
import type { BatchDataset } from '../../cache/dataset';
import { snapToGrid } from '../grid';
import { FORECAST_HOURS, PAST_HOURS, type OpenMeteoClient } from './client';
import { parseLocations, readFields, type LocationData } from './parse';
import { MODEL_NAMES, RAY_CELL_VARIABLES } from './variables';

/** The IFS grid, about 28 km. */
const GRID_STEP_DEG = 0.25;
const MAX_LON_STEP_DEG = 90;

export type RayCell = Omit<SunPath['samples'][number], 'distanceKm'>;
export type RayCellDataset = BatchDataset<LatLon, RayCell>;

/** The longitude step grows with latitude, so that cells stay roughly square. */
function getGridPoint(position: LatLon): LatLon {
  const { lat } = snapToGrid(position, GRID_STEP_DEG);
  const lonStepDeg = GRID_STEP_DEG * Math.round(1 / Math.cos(lat * RAD_PER_DEG));
  return snapToGrid(position, GRID_STEP_DEG, Math.min(lonStepDeg, MAX_LON_STEP_DEG));
}

function readCell(location: LocationData): RayCell | undefined {
  const cloud: RayCell['cloud'] = {};
  for (const model of MODEL_IDS) {
    const layers = readFields(location, RAY_CELL_VARIABLES, { model });
    if (layers) cloud[model] = layers;
  }
  return Object.keys(cloud).length > 0 ? { terrainM: location.elevation, cloud } : undefined;
}

/** Every model's cloud layers in the grid cells along the dawn and dusk paths. */
export function createRayCellDataset(client: OpenMeteoClient): RayCellDataset {
  return {
    name: 'rayCell.v1',
    upstream: client.upstream,
    ttlMs: HOUR_MS,
    retentionMs: 2 * DAY_MS,
    getKey: (position) => positionKey(getGridPoint(position)),
    fetchValues: (positions) =>
      client.fetchHourly({
        positions: positions.map(getGridPoint),
        models: Object.values(MODEL_NAMES),
        variables: Object.values(RAY_CELL_VARIABLES),
        parameters: {
          // Returns the mean terrain height of the first model's cell.
          elevation: positions.map(() => 'nan').join(),
          cell_selection: 'nearest',
          past_hours: PAST_HOURS,
          forecast_hours: FORECAST_HOURS,
        },
        parseResponse: (response) => parseLocations(response, positions.length).map(readCell),
      }),
  };
}
