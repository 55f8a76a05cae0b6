import type { UnitSystem } from '@fellglow/core/api/ai';
import type { PoiType, SpotType } from '@fellglow/core/api/pois';
import { UNITS } from '@/i18n/units';

/** In kilometres and in miles. */
const RADII = {
  small: { metric: 10, imperial: 5 },
  medium: { metric: 25, imperial: 15 },
  large: { metric: 50, imperial: 30 },
};

export type RadiusId = keyof typeof RADII;
export const RADIUS_IDS = Object.keys(RADII) as RadiusId[];

export interface PoiFilter {
  /** Empty allows every type. */
  types: readonly PoiType[];
  /** Null sets no limit on distance. */
  radiusId: RadiusId | null;
}

export const NO_POI_FILTER: PoiFilter = { types: [], radiusId: null };

export function isFilterActive({ types, radiusId }: PoiFilter): boolean {
  return types.length > 0 || radiusId !== null;
}

export function isTypeAllowed({ types }: PoiFilter, type: SpotType): boolean {
  return types.length === 0 || types.some((allowed) => allowed === type);
}

/** Infinity if `radiusId` is null. */
export function getRadiusM(radiusId: RadiusId | null, system: UnitSystem): number {
  if (radiusId === null) return Infinity;
  return 1000 * UNITS[system].distance.toMetric(RADII[radiusId][system]);
}
