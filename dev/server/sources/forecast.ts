import { getMeanGroundM } from '../land/meanGround';
import { computeSituation, type Site } from '../weather/situation';
import { computeSurfaceWeather, type SurfaceWeather } from '../weather/surface';
import { computeLevelWeather, type LevelWeather } from '../weather/upperAir';
import type { SourceContext } from './sourceContext';
import { getListParameter, createOpenMeteoReply, createSeries, type Variable } from './openMeteo';
import { WEATHER_MODELS, type WeatherModel } from './weatherModels';

const WMO_CODES = { fog: 45, rain: 61, snow: 73, showers: 80 };

const SURFACE_VARIABLES: Record<string, Variable<SurfaceWeather>> = {
  temperature_2m: ['°C', 1, (hour) => hour.temperatureC],
  dew_point_2m: ['°C', 1, (hour) => hour.dewPointC],
  surface_pressure: ['hPa', 1, (hour) => hour.pressureHpa],
  cloud_cover: ['%', 0, (hour) => hour.totalPct],
  cloud_cover_low: ['%', 0, (hour) => hour.lowPct],
  cloud_cover_mid: ['%', 0, (hour) => hour.midPct],
  cloud_cover_high: ['%', 0, (hour) => hour.highPct],
  wind_speed_10m: ['m/s', 2, (hour) => hour.windMps],
  wind_direction_10m: ['°', 0, (hour) => hour.windFromDeg],
  wind_gusts_10m: ['m/s', 1, (hour) => hour.gustMps],
  precipitation: ['mm', 1, (hour) => hour.precipitationMm],
  showers: ['mm', 1, (hour) => hour.showersMm],
  snow_depth: ['m', 2, (hour) => hour.snowDepthM],
  cape: ['J/kg', 0, (hour) => hour.capeJPerKg],
  direct_normal_irradiance: ['W/m²', 1, (hour) => hour.directSunWPerM2],
  weather_code: [
    'wmo code',
    0,
    ({ present, totalPct }) => (present ? WMO_CODES[present] : (3 * totalPct) / 100),
  ],
};

const LEVEL_VARIABLES: Record<string, Variable<LevelWeather>> = {
  geopotential_height: ['m', 0, (level) => level.heightM],
  temperature: ['°C', 1, (level) => level.temperatureC],
  relative_humidity: ['%', 0, (level) => level.humidityPct],
  cloud_cover: ['%', 0, (level) => level.cloudPct],
  wind_speed: ['m/s', 2, (level) => level.windMps],
  wind_direction: ['°', 0, (level) => level.windFromDeg],
};

/** Runs one model at one place, and gives a reader of its variables. */
function runModel(model: WeatherModel, site: Site, timesMs: number[]) {
  const situations = timesMs.map((timeMs) => computeSituation(site, timeMs));
  const surfaces = situations.map(computeSurfaceWeather);
  const levels: Record<string, LevelWeather[]> = {};
  const surfaceVariables = { ...SURFACE_VARIABLES };
  const capM = model.visibilityCapM(site);
  if (capM)
    surfaceVariables.visibility = ['m', 0, (hour) => Math.min(capM, hour.visibilityKm * 1000)];

  return (name: string, key: string) => {
    const [, quantity, pressure] = /^(.+)_(\d+)hPa$/.exec(name) ?? [];
    if (!pressure) return createSeries(key, surfaces, surfaceVariables[name]);
    if (!model.hasLevel(Number(pressure))) return createSeries(key, timesMs);
    levels[pressure] ??= situations.map((situation) =>
      computeLevelWeather(situation, Number(pressure)),
    );
    return createSeries(key, levels[pressure], LEVEL_VARIABLES[quantity]);
  };
}

export function createForecastReply(
  { searchParams: query }: URL,
  { scenario, nowMs }: SourceContext,
) {
  const modelNames = query.has('models') ? getListParameter(query, 'models') : ['best_match'];
  return createOpenMeteoReply(query, nowMs, (position, timesMs) => {
    const groundsM = modelNames.map((name) =>
      getMeanGroundM(position, WEATHER_MODELS[name].cellDeg),
    );
    const series = modelNames.flatMap((modelName, index) => {
      const model = WEATHER_MODELS[modelName];
      const site = { ...position, scenario, groundM: groundsM[index], errorSeed: model.errorSeed };
      const read = runModel(model, site, timesMs);
      const suffix = modelNames.length > 1 ? `_${modelName}` : '';
      return getListParameter(query, 'hourly').map((name) => read(name, name + suffix));
    });
    return { elevationM: groundsM[0], series };
  });
}
