import { HOUR_MS } from '@fellglow/core/time/durations';
import { averageKnownValues, listTimes } from '@fellglow/core/weather/series';
import { createColumn, createOpenRelief } from '../../../packages/core/test/syntheticForecast';
import { predictCase, type CaseInputs, type ObservedCase } from './observedCase';
import { parseStationWeather, type StationWeather } from './stationWeather';
import { groupRows, parseFlag, readTable, type Row } from './tables';

const ASSUMED_VISIBILITY_KM = 30;
const HISTORY_HOURS = 48;
/** Nearer the event, an obscured sky would reveal the fog. */
const MIN_CLOUD_LEAD_MS = 6 * HOUR_MS;
const SPREAD_ERROR_K = 1;

export interface FogCase extends ObservedCase {
  /** With every dew-point spread `SPREAD_ERROR_K` larger, as in a model that is too dry. */
  hasBadgeWhenDrier: boolean;
}

interface Morning {
  station: Row;
  weather: StationWeather;
  sunriseMs: number;
}

function listHours({ sunriseMs }: Morning, fromHours: number, toHours: number): number[] {
  return listTimes(sunriseMs + fromHours * HOUR_MS, sunriseMs + toHours * HOUR_MS);
}

function createInputs(morning: Morning, hoursAfterSunrise: number, spreadErrorK = 0): CaseInputs {
  const { station, weather, sunriseMs } = morning;
  const groundM = Number(station.elev_m);
  const eveningHours = listHours(morning, -12, 0).filter(
    (timeMs) => sunriseMs - timeMs > MIN_CLOUD_LEAD_MS,
  );
  const eveningCloudPct = averageKnownValues(eveningHours.map(weather.cloudPct));
  const span = {
    startMs: sunriseMs - HISTORY_HOURS * HOUR_MS,
    endMs: sunriseMs + hoursAfterSunrise * HOUR_MS,
  };
  const surface = {
    temperatureC: weather.temperatureC,
    dewPointC(timeMs: number) {
      const dewPointC = weather.dewPointC(timeMs);
      return dewPointC === null ? null : dewPointC - spreadErrorK;
    },
    windMps: weather.windMps,
    precipitationMm: weather.precipitationMm,
    cloudLowPct: 0,
    cloudMidPct: eveningCloudPct,
    cloudHighPct: 0,
    visibilityKm: ASSUMED_VISIBILITY_KM,
  };
  return {
    position: { lat: Number(station.lat), lon: Number(station.lon) },
    relief: createOpenRelief(groundM),
    timeMs: sunriseMs,
    forecast: { models: [createColumn('icon', span, { groundM, surface })] },
  };
}

/** A spread of at most 2 K with a wind of at most 3 m/s, within 2 h of sunrise. */
function isFogRuleMet(morning: Morning): boolean {
  const { temperatureC, dewPointC, windMps } = morning.weather;
  return listHours(morning, -2, 2).some(
    (timeMs) =>
      (temperatureC(timeMs) ?? NaN) - (dewPointC(timeMs) ?? NaN) <= 2 &&
      (windMps(timeMs) ?? NaN) <= 3,
  );
}

/** At least 6 of the last 24 hours with precipitation at 1 °C or less. */
function isSnowRuleMet(morning: Morning): boolean {
  const { temperatureC, precipitationMm } = morning.weather;
  const isSnowHour = (timeMs: number) =>
    (precipitationMm(timeMs) ?? 0) > 0 && (temperatureC(timeMs) ?? NaN) <= 1;
  return listHours(morning, -24, 0).filter(isSnowHour).length >= 6;
}

export function scoreMornings(directory: string): { fog: FogCase[]; snow: ObservedCase[] } {
  const rowsByStation = groupRows(readTable(directory, 'mornings'), 'station');
  const fog: FogCase[] = [];
  const snow: ObservedCase[] = [];
  for (const station of readTable(directory, 'stations')) {
    const hourlyRows = readTable(directory, `${station.set}/${station.station}`);
    if (hourlyRows.length === 0) continue;
    const weather = parseStationWeather(hourlyRows);
    for (const row of rowsByStation.get(station.station) ?? []) {
      if (row.set !== station.set) continue;
      const morning = { station, weather, sunriseMs: Date.parse(row.sunrise_utc) };
      const identity = { id: `${row.station} ${row.sunrise_utc}`, group: row.station };
      fog.push({
        ...identity,
        ...predictCase('groundFog', createInputs(morning, 12)),
        hasBadgeWhenDrier: predictCase('groundFog', createInputs(morning, 12, SPREAD_ERROR_K))
          .hasBadge,
        isEvent: parseFlag(row.fog),
        isRuleMet: isFogRuleMet(morning),
      });
      snow.push({
        ...identity,
        // The depth is measured in the morning, so the forecast ends there.
        ...predictCase('freshSnow', createInputs(morning, 1)),
        isEvent: parseFlag(row.fresh_snow),
        isRuleMet: isSnowRuleMet(morning),
      });
    }
  }
  return { fog, snow };
}
