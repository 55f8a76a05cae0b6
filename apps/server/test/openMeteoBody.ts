import { seededRandom } from '@fellglow/core/math/random';
import { clamp, roundTo } from '@fellglow/core/math/scalar';

const HOUR_S = 3600;

/**
 * The first match applies. `hourlyChange` is the mean absolute change per hour. For cloud,
 * temperature, humidity, wind and heights it is that of real Open-Meteo forecasts (Berlin in
 * November 2021, Piancavallo in July 2026), so that the series compress like real ones.
 */
const SERIES_SHAPES = [
  { name: /^cloud_cover_\d/, min: 0, max: 100, hourlyChange: 3 },
  { name: /^cloud_cover/, min: 0, max: 100, hourlyChange: 8 },
  { name: /^relative_humidity/, min: 0, max: 100, hourlyChange: 6 },
  { name: /^geopotential_height/, min: 1000, max: 9000, hourlyChange: 4 },
  { name: /^wind_direction/, min: 0, max: 360, hourlyChange: 12 },
  { name: /^wind_/, min: 0, max: 25, hourlyChange: 1 },
  { name: /temperature|^dew_point/, min: 0, max: 20, hourlyChange: 0.4 },
  { name: /^surface_pressure/, min: 880, max: 920, hourlyChange: 0.4 },
  { name: /^visibility/, min: 0, max: 40_000, hourlyChange: 1000 },
  { name: /^cape|irradiance/, min: 0, max: 800, hourlyChange: 16 },
  { name: /./, min: 0, max: 2, hourlyChange: 0.02 },
];

function createRandomWalk(variable: string, seed: string, length: number): number[] {
  const [{ min, max, hourlyChange }] = SERIES_SHAPES.filter(({ name }) => name.test(variable));
  const random = seededRandom(seed);
  let value = min + (max - min) * random();
  return Array.from({ length }, () => {
    value = clamp(value + 4 * hourlyChange * (random() - 0.5), min, max);
    return roundTo(value, 2);
  });
}

function getRequestedTimesS(query: URLSearchParams, nowMs: number): number[] {
  const getHourCount = (prefix: string) =>
    Number(query.get(`${prefix}_hours`) ?? 24 * Number(query.get(`${prefix}_days`)));
  const firstHour = Math.floor(nowMs / 1000 / HOUR_S) - getHourCount('past');
  const length = getHourCount('past') + getHourCount('forecast');
  return Array.from({ length }, (_, index) => (firstHour + index) * HOUR_S);
}

/** A synthetic response with an independent series for every location, model and variable. */
export function buildOpenMeteoBody(query: URLSearchParams, nowMs: number): string {
  const getList = (name: string) => query.get(name)?.split(',') ?? [];
  const time = getRequestedTimesS(query, nowMs);
  const models = getList('models');
  const suffixes = models.length > 1 ? models.map((model) => `_${model}`) : [''];

  const locations = getList('latitude').map((lat, index) => {
    const lon = getList('longitude')[index];
    const hourly: Record<string, number[]> = { time };
    for (const variable of getList('hourly')) {
      for (const suffix of suffixes) {
        const seed = [lat, lon, models, variable, suffix].join();
        hourly[variable + suffix] = createRandomWalk(variable, seed, time.length);
      }
    }
    return { latitude: Number(lat), longitude: Number(lon), elevation: 900, hourly };
  });
  return JSON.stringify(locations.length === 1 ? locations[0] : locations);
}
