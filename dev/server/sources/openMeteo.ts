import type { LatLon } from '@fellglow/core/geo/place';
import { roundTo } from '@fellglow/core/math/scalar';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@fellglow/core/time/durations';

export type Variable<Hour> = [unit: string, decimals: number, read: (hour: Hour) => number];

interface HourlySeries {
  key: string;
  unit: string;
  values: (number | null)[];
}

interface Cell {
  elevationM: number;
  series: HourlySeries[];
}

export const getListParameter = (query: URLSearchParams, name: string) =>
  query.get(name)?.split(',') ?? [];

/** A variable that a model lacks comes back as nulls. */
export function createSeries<Hour>(
  key: string,
  hours: Hour[],
  variable?: Variable<Hour>,
): HourlySeries {
  if (!variable) return { key, unit: 'undefined', values: hours.map(() => null) };
  const [unit, decimals, read] = variable;
  return { key, unit, values: hours.map((hour) => roundTo(read(hour), decimals)) };
}

function getRequestedTimesMs(query: URLSearchParams, nowMs: number): number[] {
  const [unit, unitMs] = query.has('forecast_hours') ? ['hours', HOUR_MS] : ['days', DAY_MS];
  const [past, ahead] = [Number(query.get(`past_${unit}`)), Number(query.get(`forecast_${unit}`))];
  const startMs = (Math.floor(nowMs / unitMs) - past) * unitMs;
  return Array.from(
    { length: ((past + ahead) * unitMs) / HOUR_MS },
    (_, hour) => startMs + hour * HOUR_MS,
  );
}

/** The envelope that the forecast, air-quality and marine APIs share, in GMT and Unix time. */
export async function createOpenMeteoReply(
  query: URLSearchParams,
  nowMs: number,
  cellAt: (position: LatLon, timesMs: number[]) => Cell | Promise<Cell>,
): Promise<Response> {
  const longitudes = getListParameter(query, 'longitude').map(Number);
  const positions = getListParameter(query, 'latitude').map((lat, index) => ({
    lat: Number(lat),
    lon: longitudes[index],
  }));
  if (!positions.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    return Response.json({ error: true, reason: 'Coordinates are out of range.' }, { status: 400 });
  }

  const timesMs = getRequestedTimesMs(query, nowMs);
  const locations = await Promise.all(
    positions.map(async (position, index) => {
      const { elevationM, series } = await cellAt(position, timesMs);
      return {
        latitude: position.lat,
        longitude: position.lon,
        utc_offset_seconds: 0,
        timezone: 'GMT',
        elevation: elevationM,
        ...(index > 0 && { location_id: index }),
        hourly_units: {
          time: 'unixtime',
          ...Object.fromEntries(series.map(({ key, unit }) => [key, unit])),
        },
        hourly: {
          time: timesMs.map((timeMs) => timeMs / SECOND_MS),
          ...Object.fromEntries(series.map(({ key, values }) => [key, values])),
        },
      };
    }),
  );
  return Response.json(locations.length === 1 ? locations[0] : locations);
}
