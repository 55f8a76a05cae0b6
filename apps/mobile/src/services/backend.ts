import type { AiRequest } from '@fellglow/core/api/ai';
import type { FeatureTile } from '@fellglow/core/api/features';
import type { Forecast } from '@fellglow/core/api/forecast';
import type { Poi } from '@fellglow/core/api/pois';
import type { TerrainTile } from '@fellglow/core/api/terrain';
import type { LatLon } from '@fellglow/core/geo/place';
import type { Bounds, TileId } from '@fellglow/core/geo/tiles';

export type BackendFailure =
  'offline' | 'unreachable' | 'timeout' | 'limited' | 'refused' | 'unavailable' | 'unreadable';

export class BackendError extends Error {
  readonly failure: BackendFailure;
  /** The server's own error code, when it sent one. */
  readonly code?: string;

  constructor(failure: BackendFailure, code?: string) {
    super(`Backend call failed: ${code ?? failure}`);
    this.failure = failure;
    this.code = code;
  }
}

export function failureOf(error: unknown): BackendFailure {
  return error instanceof BackendError ? error.failure : 'unreadable';
}

/** Fellglow's own server. Every call rejects with a `BackendError`. */
export interface Backend {
  /** Without a trailing slash. The map reads terrain images from here by itself. */
  address(): string;
  forecast(roundedPosition: LatLon, signal?: AbortSignal): Promise<Forecast>;
  terrainTile(tile: TileId, signal?: AbortSignal): Promise<TerrainTile>;
  featureTile(tile: TileId, signal?: AbortSignal): Promise<FeatureTile>;
  pois(bounds: Bounds, signal?: AbortSignal): Promise<Poi[]>;
  ask(request: AiRequest, signal?: AbortSignal): Promise<string>;
}
