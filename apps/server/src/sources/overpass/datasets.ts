import { FEATURE_ZOOMS, type FeatureTile } from '@fellglow/core/api/features';
import type { Poi } from '@fellglow/core/api/pois';
import { tileBounds, tileKey, type TileId } from '@fellglow/core/geo/tiles';
import { DAY_MS, MINUTE_MS } from '@fellglow/core/time/durations';
import type { Dataset } from '../../cache/dataset';
import type { Dependencies } from '../../dependencies';
import { createUpstream } from '../upstream';
import { buildingLayer } from './buildings';
import { parseElements } from './elements';
import { landLayer } from './land';
import type { OverpassLayer } from './layer';
import { peakLayer } from './peaks';
import { poiLayer } from './pois';

const QUERY_SETTINGS = '[out:json][timeout:25];';

const EMPTY_TILE: FeatureTile = { peaks: [], water: [], coastlines: [], paths: [], buildings: [] };

const LAYER_BY_ZOOM: Record<number, OverpassLayer<Partial<FeatureTile>>> = {
  [FEATURE_ZOOMS.peaks]: peakLayer,
  [FEATURE_ZOOMS.land]: landLayer,
  [FEATURE_ZOOMS.buildings]: buildingLayer,
};

/** OpenStreetMap features and photo points, fetched and cached per tile. */
export function createOverpassDatasets(dependencies: Dependencies) {
  const upstream = createUpstream(dependencies, {
    name: 'overpass',
    baseUrl: dependencies.config.OVERPASS_URL,
    concurrency: dependencies.config.OVERPASS_CONCURRENCY,
    queueTimeoutMs: 2 * MINUTE_MS,
    // Overpass queues a query for up to 15 s, runs it for up to 25 s, then sends the body.
    requestTimeoutMs: MINUTE_MS,
    maxResponseBytes: 64 * 2 ** 20,
  });

  function fetchLayer<Value>(layer: OverpassLayer<Value>, tile: TileId) {
    const bounds = tileBounds(tile);
    const { south, west, north, east } = bounds;
    const bbox = [south, west, north, east].map((degrees) => degrees.toFixed(7)).join();
    return upstream.sendRequest({
      init: {
        method: 'POST',
        headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        body: new URLSearchParams({
          data: QUERY_SETTINGS + layer.buildStatements(bbox),
        }).toString(),
      },
      parseResponse: (response) => layer.readElements(parseElements(response), bounds),
    });
  }

  const policy = {
    upstream,
    ttlMs: 30 * DAY_MS,
    retentionMs: 180 * DAY_MS,
    staleWhileRevalidate: true,
    getKey: tileKey,
  };
  const features: Dataset<TileId, FeatureTile> = {
    ...policy,
    name: 'features.v1',
    fetchValue: async (tile) => ({
      ...EMPTY_TILE,
      ...(await fetchLayer(LAYER_BY_ZOOM[tile.z], tile)),
    }),
  };
  const pois: Dataset<TileId, Poi[]> = {
    ...policy,
    name: 'pois.v1',
    fetchValue: (tile) => fetchLayer(poiLayer, tile),
  };
  return { features, pois };
}
