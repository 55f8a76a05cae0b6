import { expect } from 'vitest';
import {
  MODEL_IDS,
  PATH_LENGTH_KM,
  PATH_STEP_KM,
  type Forecast,
  type ModelId,
  type Sea,
  type SunPath,
} from '../src/api/forecast';
import type { DayPart } from '../src/conditions/codes';
import type { CloudLayer } from '../src/conditions/evidence/evidence';
import { explainEvent } from '../src/conditions/explain';
import type { ConditionId } from '../src/conditions/ids';
import { predictEvent } from '../src/conditions/predict';
import { isExclusion, type PredictInputs, type Prediction } from '../src/conditions/prediction';
import type { Place } from '../src/geo/place';
import type { Relief, Waterside } from '../src/terrain/surroundings';
import { DAY_MS, HOUR_MS } from '../src/time/durations';
import { instantOf, type LocalDate, type TimeSpan } from '../src/time/zoned';
import { listTimes } from '../src/weather/series';
import { getStandardPressureHpa } from '../src/weather/thermo';
import {
  createColumn,
  createEmptyForecast,
  createOpenRelief,
  createSeries,
  createSeriesRecord,
  type Field,
  type Fields,
  type LevelFields,
  type SurfaceFields,
} from './syntheticForecast';

/** At the default place the sun rises at 06:02 and sets at 18:14 on this date. */
export const DATE = '2027-03-21';
export const LAKE: Waterside = {
  water: { kind: 'lake', name: 'Mirror Lake', distanceM: 100, azimuthDeg: 200, areaKm2: 1 },
  coast: null,
};

/** What differs from a mild, dry, clear day at sea level on a plain, on which three models agree. */
export interface Scenario {
  date?: LocalDate;
  part?: DayPart;
  place?: Partial<Place>;
  /** The ground in the models, along the paths and at the valley floor. */
  groundM?: number;
  surface?: SurfaceFields;
  levels?: LevelFields[];
  /** Cover at the spot (0 km) and along both paths. */
  cloud?: (distanceKm: number) => Partial<Record<CloudLayer, number>>;
  models?: Partial<Record<ModelId, { surface?: SurfaceFields; levels?: LevelFields[] }>>;
  aerosolDepth?: Field;
  kp?: number;
  sea?: Fields<Exclude<keyof Sea, 'lat' | 'lon'>>;
  forecast?: Partial<Forecast>;
  relief?: Partial<Relief> | null;
  waterside?: Waterside | null;
}

const MILD_DAY: SurfaceFields = {
  temperatureC: 12,
  dewPointC: 4,
  windMps: 4,
  windFromDeg: 270,
  gustMps: 7,
  precipitationMm: 0,
  showersMm: 0,
  directSunWPerM2: 300,
  visibilityKm: 30,
};

/** A time in hours from midnight on the default date, at the default place. */
export function getTimeMs(hours: number): number {
  return Date.parse(DATE) + hours * HOUR_MS;
}

/** `inside` from `fromHours` to `toHours` inclusive, and `outside` at all other times. */
export function createPulse(
  fromHours: number,
  toHours: number,
  inside: number | null,
  outside: number | null,
): Field {
  return (timeMs) =>
    timeMs >= getTimeMs(fromHours) && timeMs <= getTimeMs(toHours) ? inside : outside;
}

export function createLevel(
  heightM: number,
  fields: Omit<LevelFields, 'pressureHpa'> = {},
): LevelFields {
  const air = {
    temperatureC: 15 - 0.0065 * heightM,
    humidityPct: 40,
    cloudPct: 0,
    windMps: 2,
    windFromDeg: 270,
  };
  return { pressureHpa: getStandardPressureHpa(heightM), heightM, ...air, ...fields };
}

function getCloudFields({ cloud }: Scenario, distanceKm: number): SurfaceFields {
  const { low = 0, mid = 0, high = 0 } = cloud?.(distanceKm) ?? {};
  return { cloudLowPct: low, cloudMidPct: mid, cloudHighPct: high };
}

function createPath(scenario: Scenario, span: TimeSpan, azimuthDeg: number): SunPath {
  const samples = Array.from({ length: PATH_LENGTH_KM / PATH_STEP_KM + 1 }, (_, index) => {
    const distanceKm = index * PATH_STEP_KM;
    const layers = createSeriesRecord(span, getCloudFields(scenario, distanceKm));
    return {
      distanceKm,
      terrainM: scenario.groundM ?? 0,
      cloud: { ecmwf: layers, gfs: layers, icon: layers },
    };
  });
  return { azimuthDeg, samples };
}

/** The forecast is fetched, and read, at the local midnight that begins the date. */
export function createInputs(scenario: Scenario = {}): PredictInputs {
  const { date = DATE, groundM = 0, aerosolDepth = 0.1, kp } = scenario;
  const place = {
    lat: 47,
    lon: 0,
    name: null,
    elevationM: groundM,
    zone: 'UTC',
    ...scenario.place,
  };
  const nowMs = instantOf(date, 0, place.zone);
  const span = { startMs: nowMs - 2 * DAY_MS, endMs: nowMs + 84 * HOUR_MS };
  const forecast: Forecast = {
    ...createEmptyForecast(place, nowMs),
    models: MODEL_IDS.map((model) =>
      createColumn(model, span, {
        groundM,
        surface: {
          ...MILD_DAY,
          ...getCloudFields(scenario, 0),
          ...scenario.surface,
          ...scenario.models?.[model]?.surface,
        },
        levels: scenario.models?.[model]?.levels ?? scenario.levels,
      }),
    ),
    recentMean: { temperatureC: 10, elevationM: groundM },
    aerosolOpticalDepth: createSeries(span, aerosolDepth) ?? null,
    dawnPath: createPath(scenario, span, 90),
    duskPath: createPath(scenario, span, 270),
    kp:
      kp === undefined
        ? []
        : listTimes(span.startMs, span.endMs, 3 * HOUR_MS).map((startMs) => ({ startMs, kp })),
    sea: scenario.sea
      ? { lat: place.lat, lon: place.lon, ...createSeriesRecord(span, scenario.sea) }
      : null,
    skyBrightness: { sqm: 21.7, isEstimate: false },
    ...scenario.forecast,
  };
  const openRelief = createOpenRelief(place.elevationM ?? groundM, groundM);
  const { waterside = { water: null, coast: null } } = scenario;
  const relief = scenario.relief === null ? null : { ...openRelief, ...scenario.relief };
  return { place, forecast, surroundings: { relief, waterside }, calibration: {}, nowMs };
}

function getEventRef(condition: ConditionId, { date = DATE, part }: Scenario) {
  return { condition, date, part: part ?? null };
}

/** The event at a lead of 24 h, unless the scenario sets the time of the fetch. */
export function evaluateScenario(condition: ConditionId, scenario: Scenario) {
  const inputs = createInputs(scenario);
  const ref = getEventRef(condition, scenario);
  const result = predictEvent(inputs, ref);
  if (isExclusion(result) || scenario.forecast?.fetchedAtMs) return result;
  const forecast = { ...inputs.forecast, fetchedAtMs: result.suggestedTime - DAY_MS };
  return predictEvent({ ...inputs, forecast }, ref);
}

export function predictScenario(condition: ConditionId, scenario: Scenario): Prediction {
  const result = evaluateScenario(condition, scenario);
  if (isExclusion(result))
    throw new Error(`${condition} has no prediction: ${JSON.stringify(result)}`);
  return result;
}

export function explainScenario(condition: ConditionId, scenario: Scenario) {
  return explainEvent(createInputs(scenario), getEventRef(condition, scenario));
}

const BAND_TOLERANCE = 2;

/** `expected` is the central estimate, then the band's low and high end. */
export function expectBand({ central, confLow, confHigh }: Prediction, expected: number[]): void {
  const actual = [central, confLow, confHigh];
  const errors = actual.map((value, index) => Math.abs(value - expected[index]));
  expect(Math.max(...errors), `band ${actual}, expected ${expected}`).toBeLessThanOrEqual(
    BAND_TOLERANCE,
  );
}

export function formatUtcTime(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(11, 16);
}
