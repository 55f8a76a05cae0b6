import assert from 'node:assert/strict';
import { MODEL_IDS, type ModelId } from '@fellglow/core/api/forecast';
import { PREDICTED_HOURS } from '@fellglow/core/conditions/prediction';
import { createOpenMeteoClient } from '@fellglow/server/sources/openMeteo/client';
import { parseLocations } from '@fellglow/server/sources/openMeteo/parse';
import { MODEL_NAMES } from '@fellglow/server/sources/openMeteo/variables';
import { convertRecording, serializeLocation, type ConvertedLocation } from './openMeteoRecording';
import { compareSeries, pairAerosolAndSeaSeries, pairColumnSeries } from './openMeteoValues';
import { describePredictions } from './predictions';
import type { Recording, RecordingChecker } from './recording';
import { expectSourceError, getExpectedErrorCode, runWithReplay } from './replay';

/** A recording without model suffixes is replayed as this model alone. */
const UNNAMED_MODEL: ModelId = 'icon';
const HISTORY_HOURS = 48;

function getRawReplayOptions({ status, body }: Recording) {
  return { status, getBody: () => body, getEnv: (url: string) => ({ WEATHER_URL: url }) };
}

function checkOutage(recording: Recording): Promise<string> {
  const query = { position: { lat: 0, lon: 0 }, model: UNNAMED_MODEL, levelsHpa: [] };
  return runWithReplay(getRawReplayOptions(recording), ({ sources }) =>
    expectSourceError(
      sources.columns.fetchValue(query),
      getExpectedErrorCode(recording.status) ?? 'empty',
    ),
  );
}

function checkLocationOrder(recording: Recording, expected: ConvertedLocation[]): Promise<string> {
  return runWithReplay(getRawReplayOptions(recording), async ({ api: { dependencies } }) => {
    const client = createOpenMeteoClient(dependencies, 'weather', dependencies.config.WEATHER_URL);
    const locations = await client.fetchHourly({
      positions: expected.map(({ latitude, longitude }) => ({ lat: latitude, lon: longitude })),
      variables: [],
      parameters: {},
      parseResponse: (response) => parseLocations(response, expected.length),
    });
    const elevationsM = locations.map(({ elevation }) => elevation);
    assert.deepEqual(
      elevationsM,
      expected.map(({ elevation }) => elevation ?? null),
    );
    return `${locations.length} locations in request order, at ${elevationsM.join(', ')} m`;
  });
}

function getUrlVariable(keys: string[]) {
  if (keys.includes('aerosol_optical_depth')) return 'AEROSOL_URL';
  return keys.includes('wave_height') ? 'MARINE_URL' : 'WEATHER_URL';
}

/** Replays one location through `POST /forecast`, and compares the response with the recording. */
function checkForecast(location: ConvertedLocation): Promise<string> {
  const { timesS, valuesByKey } = location;
  const keys = Object.keys(valuesByKey);
  const urlVariable = getUrlVariable(keys);
  const namedModels = MODEL_IDS.filter((model) =>
    keys.some((key) => key.endsWith(MODEL_NAMES[model])),
  );
  const recordedModels = namedModels.length > 0 ? namedModels : [UNNAMED_MODEL];
  const nowMs = 1000 * timesS[timesS.length > HISTORY_HOURS + PREDICTED_HOURS ? HISTORY_HOURS : 0];

  function getBody(query: URLSearchParams): string {
    const isRecorded =
      !query.has('models') ||
      recordedModels.some((model) => MODEL_NAMES[model] === query.get('models'));
    return isRecorded ? serializeLocation(location) : '';
  }

  const options = {
    status: 200,
    getBody,
    getEnv: (url: string) => ({ [urlVariable]: url }),
    nowMs,
  };
  return runWithReplay(options, async ({ api }) => {
    const forecast = await api.getForecast({ lat: location.latitude, lon: location.longitude });
    const models = forecast.models.map(({ model }) => model);
    assert.deepEqual(models, urlVariable === 'WEATHER_URL' ? recordedModels : []);
    const columnPairs = forecast.models.flatMap((column) =>
      pairColumnSeries(
        column,
        namedModels.length > 0 ? `_${MODEL_NAMES[column.model]}` : '',
        nowMs,
      ),
    );
    const valueCount = compareSeries(location, [
      ...columnPairs,
      ...pairAerosolAndSeaSeries(forecast),
    ]);

    const [{ id, state }] = forecast.sources.filter((source) => source.state !== 'unavailable');
    const summary = `${[id, ...models].join(' ')} "${state}", ${valueCount} values match`;
    const hasCloudLayers = forecast.models.some(({ surface }) => surface.cloudLowPct);
    return hasCloudLayers ? `${summary}; ${describePredictions(forecast, nowMs)}` : summary;
  });
}

export const openMeteoChecker: RecordingChecker = {
  acceptsRecording: ({ source }) => source === 'open-meteo',
  checkRecording(recording) {
    const locations = convertRecording(recording.body);
    if (locations.length > 1) return checkLocationOrder(recording, locations);
    return locations[0]?.timesS.length ? checkForecast(locations[0]) : checkOutage(recording);
  },
};
