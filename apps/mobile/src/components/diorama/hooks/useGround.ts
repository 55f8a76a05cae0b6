import type { Endpoint } from '@fellglow/core/alignment/shot';
import { createGround } from '@fellglow/core/diorama/ground';
import type { Cut } from '@fellglow/core/diorama/orbit';
import type { LensSector } from '@fellglow/core/diorama/shadowMasks';
import { getCutFrame } from '@fellglow/core/diorama/surface';
import { hasTiles, sectorBlocks, type TileBlock } from '@fellglow/core/terrain/blocks';
import { getShadowBlocks } from '@fellglow/core/terrain/shadows/view';
import { useMemo, useState } from 'react';
import { useDetailedTerrain } from '@/hooks/useTerrain';

const TELEPHOTO_SECTOR_DEG = 16;

/** The part of the terrain that a view needs in detail. */
export type Region = { cut: Cut } | { cut: null; sector: LensSector };

function listDetailBlocks(photographer: Endpoint, region: Region): TileBlock[] {
  if (!hasTiles(photographer)) return [];
  if (region.cut) return getShadowBlocks(getCutFrame(photographer, region.cut)).slice(0, 1);
  const { azimuthDeg, isTelephoto } = region.sector;
  return isTelephoto
    ? sectorBlocks(photographer, { azimuthDeg, widthDeg: TELEPHOTO_SECTOR_DEG })
    : [];
}

/** `ground` is null while the first tiles load. It keeps the last region's detail until the next's is in. */
export function useGround(photographer: Endpoint, region: Region) {
  const blocks = useMemo(() => listDetailBlocks(photographer, region), [photographer, region]);
  const { terrain: latestTerrain, isLoading, detail } = useDetailedTerrain(photographer, blocks);
  const [terrain, setTerrain] = useState(latestTerrain);
  if (!isLoading && terrain !== latestTerrain && (!terrain || !detail.isLoading)) {
    setTerrain(latestTerrain);
  }
  const ground = useMemo(
    () => (isLoading ? null : createGround(terrain, photographer)),
    [isLoading, terrain, photographer],
  );
  return { ground, isLoading: isLoading || detail.isLoading };
}
