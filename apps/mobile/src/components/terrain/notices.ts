import type { LiveBuildings } from '@/hooks/useFeatures';
import type { LiveTerrain } from '@/hooks/useTerrain';

/** A key under `terrain:notice`. `hasGround` is false if the height at the place is unknown. */
export function getTerrainNoticeId({ isLoading, isPartial }: LiveTerrain, hasGround: boolean) {
  if (isLoading) return null;
  if (!hasGround) return 'noTerrain';
  return isPartial ? 'partialTerrain' : null;
}

/** A key under `terrain:notice`. */
export function getBuildingsNoticeId({ buildings, isLoading, isPartial }: LiveBuildings) {
  if (isLoading) return null;
  if (buildings.length === 0) return isPartial ? 'buildingsUnavailable' : 'noBuildings';
  return isPartial ? 'partialBuildings' : null;
}
