import type { LatLon } from '@fellglow/core/geo/place';

export type Permission = 'granted' | 'denied' | 'undetermined';

/** The phone's position, in the foreground only. */
export interface PositionSource {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Rejects when no fix can be had. */
  current(): Promise<LatLon>;
}
