import type { ModelWeather } from '../../conditions/engine/modelWeather';
import { PREDICTED_HOURS } from '../../conditions/prediction';
import { sumBy } from '../../math/arrays';
import { HOUR_MS } from '../../time/durations';
import { clockMsOf } from '../../time/zoned';
import { averageKnownValues, getHourValue, listTimes } from '../../weather/series';
import type { SurfaceWeather } from '../../weather/surfaceWeather';
import { formatLine, formatMeasurement, formatSection } from './factLines';
import type { FactTexts } from './factTexts';

const STEP_HOURS = 6;

/** The mean over the models at the photographer's height. */
export function getWeatherFields(models: ModelWeather[], timeMs: number, texts: FactTexts) {
  const readings = models.map((model) => model.getWeather(timeMs));
  const averageField = (field: keyof SurfaceWeather) =>
    averageKnownValues(readings.map((reading) => reading[field]));
  return {
    air: formatMeasurement('temperature', averageField('temperatureC'), texts),
    wind: formatMeasurement('speed', averageField('windMps'), texts),
    cloud: formatMeasurement('percent', averageField('totalPct'), texts),
  };
}

/** Over the step that begins at `startMs`. Null if no model covers one of its hours. */
function sumPrecipitationMm(models: ModelWeather[], startMs: number): number | null {
  const hourlyMm = listTimes(startMs + HOUR_MS, startMs + STEP_HOURS * HOUR_MS).map((endMs) =>
    averageKnownValues(
      models.map(({ surface }) => getHourValue(surface.precipitationMm, endMs - HOUR_MS / 2)),
    ),
  );
  return hourlyMm.every((value) => value !== null) ? sumBy(hourlyMm, (value) => value) : null;
}

export function formatWeatherSection(
  models: ModelWeather[],
  { nowMs, untilMs, zone }: { nowMs: number; untilMs: number; zone: string },
  texts: FactTexts,
): string[] {
  const lines = listTimes(nowMs, Math.min(untilMs, nowMs + PREDICTED_HOURS * HOUR_MS))
    .filter((timeMs) => Math.floor(clockMsOf(timeMs, zone) / HOUR_MS) % STEP_HOURS === 0)
    .map((timeMs) =>
      formatLine(`${texts.formatDay(timeMs)} ${texts.formatTime(timeMs)}`, {
        ...getWeatherFields(models, timeMs, texts),
        rain: formatMeasurement('rain', sumPrecipitationMm(models, timeMs), texts),
      }),
    );
  return formatSection(`Weather (rain or melted snow over the next ${STEP_HOURS} h)`, lines);
}
