import type { LiveTerrain } from '@/hooks/useTerrain';

/** Identifies one place's terrain in a key. It changes when layers or the last missing tiles arrive. */
export function getTerrainKey({ terrain, isPartial }: LiveTerrain): string {
  return `${terrain?.layers.length ?? 0} layers, ${isPartial ? 'partial' : 'complete'}`;
}
