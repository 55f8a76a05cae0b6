import { mix } from '@fellglow/core/math/scalar';
import { DAY_MS } from '@fellglow/core/time/durations';
import { getRelativeHumidityPct } from '@fellglow/core/weather/thermo';
import { createColumn, createOpenRelief } from '../../../packages/core/test/syntheticForecast';
import { predictCase, type CaseInputs, type ObservedCase } from './observedCase';
import { groupRows, parseFlag, parseNumber, readTable, type Row } from './tables';

const ICON_LEVELS_HPA = [1000, 975, 950, 925, 900, 850, 800, 700, 600, 500, 400];
const VIEWER_ABOVE_STATION_M = 2000;

export interface SoundingCase extends ObservedCase {
  isWellMixed: boolean;
  hasFogBadge: boolean;
}

/** Linear in the logarithm of pressure. Null outside the rows that have the column. */
function interpolateColumn(rows: Row[], column: string, pressureHpa: number): number | null {
  const known = rows.filter((row) => row[column] && row.pressure_hpa);
  const lower = known.findLast((row) => Number(row.pressure_hpa) >= pressureHpa);
  const upper = known.find((row) => Number(row.pressure_hpa) <= pressureHpa);
  if (!lower || !upper) return null;
  const depth = Math.log(Number(lower.pressure_hpa) / Number(upper.pressure_hpa));
  const share = depth > 0 ? Math.log(Number(lower.pressure_hpa) / pressureHpa) / depth : 0;
  return mix(Number(lower[column]), Number(upper[column]), share);
}

function readLevel(rows: Row[], pressureHpa: number) {
  const [heightM, temperatureC, dewPointC, windMps] = [
    'height_m',
    'temp_c',
    'dewpoint_c',
    'wind_ms',
  ].map((column) => interpolateColumn(rows, column, pressureHpa));
  if (heightM === null || temperatureC === null || dewPointC === null) return null;
  const humidityPct = getRelativeHumidityPct(temperatureC, dewPointC);
  // The inversion detector reads no wind direction, but a profile needs one with each speed.
  return { pressureHpa, heightM, temperatureC, humidityPct, windMps, windFromDeg: 0 };
}

function readLevels(rows: Row[], pressuresHpa: number[]) {
  return pressuresHpa.flatMap((pressureHpa) => readLevel(rows, pressureHpa) ?? []);
}

/** A rise of at least 2 K within 2.5 km of the ground, and 95 % humidity within 1.5 km. */
function isInversionRuleMet(rows: Row[], surfaceHpa: number, groundM: number): boolean {
  const levels = readLevels(rows, [surfaceHpa, ...ICON_LEVELS_HPA.slice(1)]).filter(
    ({ heightM }) => heightM - groundM <= 2500,
  );
  const hasLid = levels.some((lower, index) =>
    levels.slice(index + 1).some((upper) => upper.temperatureC - lower.temperatureC >= 2),
  );
  return (
    hasLid &&
    levels.some(({ heightM, humidityPct }) => heightM - groundM <= 1500 && humidityPct >= 95)
  );
}

function scoreSounding(sounding: Row, rows: Row[]): SoundingCase {
  const groundM = Number(sounding.elev_m);
  const timeMs = Date.parse(sounding.time_utc);
  const surfaceRow = rows.find((row) => row.temp_c) ?? {};
  // The profile is held constant, since a sounding covers one instant.
  const column = createColumn(
    'icon',
    { startMs: timeMs - DAY_MS, endMs: timeMs + DAY_MS },
    {
      groundM,
      levels: readLevels(rows, ICON_LEVELS_HPA),
      surface: {
        temperatureC: parseNumber(surfaceRow.temp_c),
        dewPointC: parseNumber(surfaceRow.dewpoint_c),
        windMps: parseNumber(surfaceRow.wind_ms),
        precipitationMm: 0,
        cloudMidPct: 0,
      },
    },
  );
  const createInputs = (spotM: number): CaseInputs => ({
    position: { lat: Number(sounding.lat), lon: Number(sounding.lon) },
    relief: createOpenRelief(spotM, groundM),
    timeMs,
    forecast: { models: [column] },
  });
  return {
    id: sounding.case,
    group: 'all',
    ...predictCase('cloudInversion', createInputs(groundM + VIEWER_ABOVE_STATION_M)),
    hasFogBadge: predictCase('groundFog', createInputs(groundM)).hasBadge,
    isEvent: parseFlag(sounding.stratus),
    isWellMixed: sounding.group === 'well_mixed',
    isRuleMet: isInversionRuleMet(rows, Number(surfaceRow.pressure_hpa), groundM),
  };
}

export function scoreSoundings(directory: string): SoundingCase[] {
  const rowsByCase = groupRows(readTable(directory, 'soundings/levels'), 'case');
  if (rowsByCase.size === 0) return [];
  return readTable(directory, 'soundings/cases').map((sounding) =>
    scoreSounding(sounding, rowsByCase.get(sounding.case) ?? []),
  );
}
