import type { Metar } from '@fellglow/core/api/forecast';
import { positionKey, type LatLon } from '@fellglow/core/geo/place';
import type { Bounds } from '@fellglow/core/geo/tiles';
import { HOUR_MS, MINUTE_MS } from '@fellglow/core/time/durations';
import type { Dataset } from '../../cache/dataset';
import type { Dependencies } from '../../dependencies';
import { padBounds } from '../bounds';
import { addQueryParameters, createUpstream } from '../upstream';
import { parseMetars } from './parse';

export const METAR_RADIUS_KM = 60;

/** All positions in one 1° × 1° cell share a request. */
function getCellOrigin({ lat, lon }: LatLon): LatLon {
  return { lat: Math.floor(lat), lon: Math.floor(lon) };
}

/** Splits the padded cell in two where it crosses the date line. */
function getSearchBounds(position: LatLon): Bounds[] {
  const { lat, lon } = getCellOrigin(position);
  const cell = { west: lon, south: lat, east: lon + 1, north: lat + 1 };
  const bounds = padBounds(cell, METAR_RADIUS_KM);
  if (bounds.west <= bounds.east) return [bounds];
  return [
    { ...bounds, east: 180 },
    { ...bounds, west: -180 },
  ];
}

/** The value includes every reporting station within `METAR_RADIUS_KM` of the position. */
export function createMetarDataset(dependencies: Dependencies): Dataset<LatLon, Metar[]> {
  const upstream = createUpstream(dependencies, {
    name: 'metar',
    baseUrl: dependencies.config.METAR_URL,
    concurrency: 4,
    callsPerMinute: dependencies.config.METAR_CALLS_PER_MINUTE,
  });

  function fetchMetars({ south, west, north, east }: Bounds) {
    const bbox = [south, west, north, east].map((degrees) => degrees.toFixed(2)).join();
    return upstream.sendRequest({
      buildUrl: (baseUrl) => addQueryParameters(baseUrl, { format: 'json', bbox }),
      parseResponse: parseMetars,
    });
  }

  return {
    name: 'metar.v1',
    upstream,
    ttlMs: 15 * MINUTE_MS,
    retentionMs: 3 * HOUR_MS,
    getKey: (position) => positionKey(getCellOrigin(position)),
    fetchValue: async (position) =>
      (await Promise.all(getSearchBounds(position).map(fetchMetars))).flat(),
  };
}
