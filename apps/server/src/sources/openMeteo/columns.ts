import type { ModelColumn, ModelId } from '@fellglow/core/api/forecast';
import { positionKey, type LatLon } from '@fellglow/core/geo/place';
import { DAY_MS, HOUR_MS } from '@fellglow/core/time/durations';
import type { Dataset } from '../../cache/dataset';
import { snapToGrid } from '../grid';
import { SourceError } from '../sourceError';
import { FORECAST_HOURS, PAST_HOURS, type OpenMeteoClient } from './client';
import { parseLocation, readFields, type LocationData } from './parse';
import { getLevelVariables, MODEL_NAMES, SURFACE_VARIABLES } from './variables';

/** Frost, snow and wet ground accumulate over the preceding days. */
const SURFACE_PAST_HOURS = 48;
/** The finest grid in each model's blend: IFS 0.25°, HRRR 3 km and ICON-D2 2 km. */
const GRID_STEPS_DEG: Record<ModelId, number> = { ecmwf: 0.25, gfs: 0.02, icon: 0.02 };

export interface ColumnQuery {
  position: LatLon;
  model: ModelId;
  /** Lowest level first. */
  levelsHpa: number[];
}

export type ColumnDataset = Dataset<ColumnQuery, ModelColumn>;

function getGridPoint({ position, model }: ColumnQuery): LatLon {
  return snapToGrid(position, GRID_STEPS_DEG[model]);
}

function readColumn(location: LocationData, query: ColumnQuery, nowMs: number): ModelColumn {
  const { model, levelsHpa } = query;
  const surface = readFields(location, SURFACE_VARIABLES, { model });
  if (!surface) throw new SourceError('empty');
  const fromMs = nowMs - (PAST_HOURS + 1) * HOUR_MS;
  const levels = levelsHpa.flatMap((pressureHpa) => {
    const fields = readFields(location, getLevelVariables(pressureHpa), { model, fromMs });
    return fields ? { pressureHpa, ...fields } : [];
  });
  return { model, groundM: location.elevation, surfaceM: location.elevation, surface, levels };
}

/**
 * One request per model. That is billed the same as a combined request, gives each model's own
 * ground height, and keeps one model's failure from affecting the others.
 */
export function createColumnDataset(
  client: OpenMeteoClient,
  getNowMs: () => number,
): ColumnDataset {
  return {
    name: 'column.v1',
    upstream: client.upstream,
    ttlMs: HOUR_MS,
    retentionMs: 2 * DAY_MS,
    getKey: (query) => `${positionKey(getGridPoint(query))}:${query.model}:${query.levelsHpa}`,
    fetchValue: (query) =>
      client.fetchHourly({
        positions: [getGridPoint(query)],
        models: [MODEL_NAMES[query.model]],
        variables: [SURFACE_VARIABLES, ...query.levelsHpa.map(getLevelVariables)].flatMap(
          Object.values,
        ),
        parameters: {
          // Disables downscaling: only the device knows the user's elevation.
          elevation: 'nan',
          cell_selection: 'nearest',
          wind_speed_unit: 'ms',
          past_hours: SURFACE_PAST_HOURS,
          forecast_hours: FORECAST_HOURS,
        },
        // Every prediction needs a column; the other datasets only refine it.
        priority: 1,
        parseResponse: (response) => readColumn(parseLocation(response), query, getNowMs()),
      }),
  };
}
