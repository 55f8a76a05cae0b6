import type { LatLon } from '../geo/place';

export const BODIES = ['sun', 'moon'] as const;
export type Body = (typeof BODIES)[number];
export type SkyTarget = Body | 'galacticCentre';

export const RADIUS_KM: Record<SkyTarget, number> = {
  sun: 696_000,
  moon: 1737.4,
  galacticCentre: 0,
};

/** A `Place` is one. */
export interface Observer extends LatLon {
  /** Above sea level. Where it is unknown, light bends as in standard sea-level air. */
  elevationM?: number | null;
  /** Against sea level, in place of the standard atmosphere's value for the height. */
  airDensity?: number;
}
