import { MODEL_IDS, type Forecast, type Metar, type SunPath } from '../src/api/forecast';
import type { PredictInputs } from '../src/conditions/prediction';
import type { LatLon } from '../src/geo/place';
import { zoneAt } from '../src/geo/zone';
import { seededRandom } from '../src/math/random';
import { clamp, mix } from '../src/math/scalar';
import type { Relief } from '../src/terrain/surroundings';
import { DAY_MS, HOUR_MS } from '../src/time/durations';
import type { TimeSpan } from '../src/time/zoned';
import { listTimes } from '../src/weather/series';
import { getStandardPressureHpa } from '../src/weather/thermo';
import {
  createColumn,
  createEmptyForecast,
  createSeries,
  createSeriesRecord,
  type Field,
} from './syntheticForecast';

const LEVEL_HEIGHTS_M = [110, 320, 540, 760, 990, 1460, 1950, 3010, 4210, 5570, 7190, 9160, 10_360];

function createGenerator(random: () => number, span: TimeSpan, missingShare: number) {
  const getNumber = (min: number, max: number) => mix(min, max, random());
  const dropSometimes = <Value>(value: Value) => (random() < missingShare ? null : value);
  return {
    span,
    getNumber,
    dropSometimes,
    listNumbers: (length: number, min: number, max: number) =>
      Array.from({ length }, () => getNumber(min, max)),
    /** A slow wave that rests at both ends of its range. */
    createField(min: number, max: number): Field {
      const periodMs = getNumber(12, 60) * HOUR_MS;
      const getShare = (timeMs: number) =>
        clamp(0.4 + 0.8 * Math.sin((2 * Math.PI * timeMs) / periodMs), 0, 1);
      return dropSometimes((timeMs: number) =>
        random() < missingShare / 4 ? null : mix(min, max, getShare(timeMs)),
      );
    },
  };
}
type Generator = ReturnType<typeof createGenerator>;

function createCloud({ createField }: Generator) {
  return {
    cloudLowPct: createField(0, 100),
    cloudMidPct: createField(0, 100),
    cloudHighPct: createField(0, 100),
  };
}

function createColumns(generator: Generator, groundM: number) {
  const { span, createField, dropSometimes } = generator;
  return MODEL_IDS.filter(dropSometimes).map((model) =>
    createColumn(model, span, {
      groundM,
      surface: {
        ...createCloud(generator),
        temperatureC: createField(-8, 12),
        dewPointC: createField(-10, 6),
        cloudTotalPct: createField(0, 100),
        visibilityKm: createField(0, 50),
        windMps: createField(0, 12),
        windFromDeg: createField(0, 360),
        gustMps: createField(0, 20),
        precipitationMm: createField(0, 2),
        showersMm: createField(0, 2),
        capeJPerKg: createField(0, 1000),
        directSunWPerM2: createField(0, 800),
      },
      levels: LEVEL_HEIGHTS_M.map((heightM) => ({
        pressureHpa: getStandardPressureHpa(heightM),
        heightM: createField(heightM - 50, heightM + 50),
        temperatureC: createField(5 - 0.0065 * heightM, 15 - 0.0065 * heightM),
        humidityPct: createField(0, 100),
        cloudPct: createField(0, 100),
        windMps: createField(0, 30),
        windFromDeg: createField(0, 360),
      })),
    }),
  );
}

function createPath(generator: Generator, groundM: number): SunPath {
  const samples = generator.listNumbers(19, 0, 1.5 * groundM).map((terrainM, index) => ({
    distanceKm: 25 * index,
    terrainM: generator.dropSometimes(terrainM),
    cloud: Object.fromEntries(
      MODEL_IDS.map((model) => [model, createSeriesRecord(generator.span, createCloud(generator))]),
    ),
  }));
  return { azimuthDeg: generator.getNumber(0, 360), samples };
}

function createMetar(
  { getNumber, dropSometimes }: Generator,
  position: LatLon,
  elevationM: number,
  observedAtMs: number,
): Metar {
  return {
    ...position,
    stationId: 'TEST',
    name: null,
    elevationM,
    observedAtMs,
    temperatureC: dropSometimes(getNumber(-8, 12)),
    dewPointC: dropSometimes(getNumber(-10, 6)),
    windMps: dropSometimes(getNumber(0, 8)),
    windFromDeg: null,
    visibilityKm: 0.5,
    visibilityIsAtLeast: false,
    weather: ['FG'],
    clouds: dropSometimes([{ coverPct: 75, baseM: 300 }]),
    raw: null,
  };
}

function createRelief(
  { getNumber, listNumbers, dropSometimes }: Generator,
  position: LatLon,
  floorM: number,
): Relief {
  const groundM = floorM + getNumber(0, 1200);
  const listLandforms = () =>
    listNumbers(24, 0, 360).map((azimuthDeg) => ({
      ...position,
      name: null,
      azimuthDeg,
      distanceKm: getNumber(1, 40),
    }));
  const skylineDeg = getNumber(0, 6);
  return {
    groundM,
    horizonDeg: Array.from(
      { length: 1440 },
      (_, index) => skylineDeg * (1 + Math.sin(index / 20)) - 1,
    ),
    ridgeBandsDeg: [],
    valleyFloorM: floorM,
    aboveNearbyMeanM: getNumber(-100, 100),
    lowestVisibleM: listNumbers(36, floorM, groundM),
    lowestNearbyM: listNumbers(36, floorM, groundM),
    summits: listLandforms().map((landform) => ({
      ...landform,
      elevationM: floorM + getNumber(1000, 3500),
      reliefM: 1000,
      horizonDeg: listNumbers(72, -3, 1),
    })),
    ridges: listLandforms().map((landform) => ({
      ...landform,
      crestM: floorM + getNumber(500, 3000),
      normalDeg: dropSometimes(getNumber(0, 180)),
      dropsM: listNumbers(16, 0, 1500),
    })),
  };
}

/** Repeatable inputs with a valley, summits, ridges, water and a coast, so that every detector runs. */
export function createRandomInputs(
  position: LatLon,
  seed: number,
  options: { nowMs?: number; missingShare?: number } = {},
): PredictInputs {
  const random = seededRandom(String(seed));
  const {
    nowMs = Date.UTC(2027, 0, 1) + Math.round(random() * 730 * DAY_MS),
    missingShare = Math.max(0, random() - 0.3) ** 2,
  } = options;
  const span = { startMs: nowMs - 48 * HOUR_MS, endMs: nowMs + 84 * HOUR_MS };
  const generator = createGenerator(random, span, missingShare);
  const { getNumber, createField, dropSometimes } = generator;
  const floorM = 4500 * random() ** 3 - 100;
  const relief = createRelief(generator, position, floorM);
  const seaFields = {
    waveHeightM: createField(0, 6),
    wavePeriodS: createField(0, 16),
    waveFromDeg: createField(0, 360),
    waterTemperatureC: createField(0, 18),
  };

  const forecast: Forecast = {
    ...createEmptyForecast(position, nowMs),
    models: createColumns(generator, floorM + 200),
    valley: dropSometimes({
      ...position,
      elevationM: floorM,
      models: createColumns(generator, floorM),
    }),
    recentMean: dropSometimes({
      temperatureC: getNumber(-5, 15),
      elevationM: dropSometimes(floorM),
    }),
    aerosolOpticalDepth: createSeries(span, createField(0, 0.6)) ?? null,
    dawnPath: dropSometimes(createPath(generator, floorM)),
    duskPath: dropSometimes(createPath(generator, floorM)),
    metars: [createMetar(generator, position, floorM, nowMs)],
    kp: listTimes(span.startMs, span.endMs, 3 * HOUR_MS)
      .filter(dropSometimes)
      .map((startMs) => ({ startMs, kp: getNumber(0, 9) })),
    sea: dropSometimes({ ...position, ...createSeriesRecord(span, seaFields) }),
    skyBrightness: dropSometimes({ sqm: getNumber(19, 22), isEstimate: random() < 0.5 }),
  };
  const kind = (['lake', 'river', 'sea'] as const)[seed % 3];
  const waterside = {
    water: {
      kind,
      name: null,
      distanceM: 100,
      azimuthDeg: getNumber(0, 360),
      areaKm2: dropSometimes(getNumber(0, 20)),
    },
    coast: {
      distanceM: 500,
      seawardDeg: dropSometimes(getNumber(0, 360)),
      isEnclosedSea: random() < 0.3,
    },
  };
  return {
    place: {
      ...position,
      name: null,
      elevationM: dropSometimes(relief.groundM),
      zone: zoneAt(position),
    },
    forecast,
    surroundings: { relief: dropSometimes(relief), waterside: dropSometimes(waterside) },
    calibration: {
      afterglow: getNumber(-2, 2),
      goldenLight: getNumber(-2, 2),
      rainbow: getNumber(-2, 2),
    },
    nowMs,
  };
}
