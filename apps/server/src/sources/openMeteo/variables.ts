import {
  BLOCKING_LOW_COVER_PCT,
  type CloudLayers,
  type Level,
  type ModelId,
  type Sea,
  type Surface,
} from '@fellglow/core/api/forecast';

export interface Variable {
  /** Open-Meteo's name. */
  name: string;
  /** The physically possible values, after scaling. Any other value becomes null. */
  range: [min: number, max: number];
  /** Values are rounded to a multiple of this. Finer digits are noise that does not compress. */
  step: number;
  /** A value below this is never rounded up to it. */
  threshold?: number;
  /** Converts the source unit to the unit of the API. */
  scale?: number;
}

export const MODEL_NAMES: Record<ModelId, string> = {
  ecmwf: 'ecmwf_ifs025',
  gfs: 'gfs_seamless',
  icon: 'icon_seamless',
};

const definePercentage = (name: string, step = 1): Variable => ({ name, range: [0, 100], step });
const defineTemperature = (name: string): Variable => ({ name, range: [-100, 65], step: 0.1 });
const defineDirection = (name: string): Variable => ({ name, range: [0, 360], step: 10 });
const defineSpeed = (name: string, step = 0.1): Variable => ({ name, range: [0, 150], step });
const definePrecipitation = (name: string): Variable => ({ name, range: [0, 400], step: 0.1 });

function getCloudVariables(step: number): Record<keyof CloudLayers, Variable> {
  return {
    cloudLowPct: {
      ...definePercentage('cloud_cover_low', step),
      threshold: BLOCKING_LOW_COVER_PCT,
    },
    cloudMidPct: definePercentage('cloud_cover_mid', step),
    cloudHighPct: definePercentage('cloud_cover_high', step),
  };
}

/** The two paths hold 40 % of a forecast's values. */
export const RAY_CELL_VARIABLES = getCloudVariables(5);

export const SURFACE_VARIABLES: Record<keyof Surface, Variable> = {
  ...getCloudVariables(1),
  temperatureC: defineTemperature('temperature_2m'),
  dewPointC: defineTemperature('dew_point_2m'),
  pressureHpa: { name: 'surface_pressure', range: [250, 1150], step: 1 },
  cloudTotalPct: definePercentage('cloud_cover'),
  visibilityKm: { name: 'visibility', range: [0, 500], step: 0.1, scale: 0.001 },
  windMps: defineSpeed('wind_speed_10m'),
  windFromDeg: defineDirection('wind_direction_10m'),
  snowDepthM: { name: 'snow_depth', range: [0, 50], step: 0.01 },
  capeJPerKg: { name: 'cape', range: [0, 12_000], step: 10 },
  weatherCode: { name: 'weather_code', range: [0, 99], step: 1 },
  gustMps: defineSpeed('wind_gusts_10m'),
  precipitationMm: definePrecipitation('precipitation'),
  showersMm: definePrecipitation('showers'),
  directSunWPerM2: { name: 'direct_normal_irradiance', range: [0, 1420], step: 10 },
};

export function getLevelVariables(
  hPa: number,
): Record<Exclude<keyof Level, 'pressureHpa'>, Variable> {
  return {
    heightM: { name: `geopotential_height_${hPa}hPa`, range: [-1500, 13_000], step: 10 },
    temperatureC: defineTemperature(`temperature_${hPa}hPa`),
    humidityPct: definePercentage(`relative_humidity_${hPa}hPa`),
    cloudPct: definePercentage(`cloud_cover_${hPa}hPa`),
    windMps: defineSpeed(`wind_speed_${hPa}hPa`, 0.5),
    windFromDeg: defineDirection(`wind_direction_${hPa}hPa`),
  };
}

export const AEROSOL_DEPTH: Variable = {
  name: 'aerosol_optical_depth',
  range: [0, 20],
  step: 0.01,
};

export const SEA_VARIABLES: Record<Exclude<keyof Sea, 'lat' | 'lon'>, Variable> = {
  waveHeightM: { name: 'wave_height', range: [0, 30], step: 0.01 },
  wavePeriodS: { name: 'wave_period', range: [0, 35], step: 0.1 },
  waveFromDeg: defineDirection('wave_direction'),
  waterTemperatureC: { name: 'sea_surface_temperature', range: [-3, 42], step: 0.1 },
};
