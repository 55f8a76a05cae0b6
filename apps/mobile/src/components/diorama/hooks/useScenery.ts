import type { Endpoint } from '@fellglow/core/alignment/shot';
import type { Ground } from '@fellglow/core/diorama/ground';
import {
  buildShadowScenes,
  castShadowMasks,
  listLensShadowFrames,
  listOrbitShadowFrames,
} from '@fellglow/core/diorama/shadowMasks';
import { buildLensSurface, buildOrbitSurface } from '@fellglow/core/diorama/surface';
import type { SkyPosition } from '@fellglow/core/sky/track';
import { useMemo } from 'react';
import type { Scenery } from '@/diorama/scene';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useSlicedResult } from '@/hooks/useSlicedResult';
import { useGround, type Region } from './useGround';
import { useSceneFeatures } from './useSceneFeatures';

/** A gesture passes through many regions, and only the one that it rests on is loaded. */
const REGION_DELAY_MS = 150;

function buildSurface(ground: Ground, { cut }: Region) {
  return cut ? buildOrbitSurface(ground, cut) : buildLensSurface(ground);
}

function listShadowFrames(ground: Ground, region: Region, hasBuildings: boolean) {
  return region.cut
    ? listOrbitShadowFrames(ground, region.cut, hasBuildings)
    : listLensShadowFrames(ground, region.sector, hasBuildings);
}

/** Each part is computed in slices, and the previous result stays on screen until it is replaced. */
export function useScenery(
  photographer: Endpoint,
  latestRegion: Region,
  light: SkyPosition,
  cloudTopM: number | null,
): { scenery: Scenery | null; isPending: boolean } {
  const region = useDebouncedValue(latestRegion, REGION_DELAY_MS);
  const { ground, isLoading } = useGround(photographer, region);
  const features = useSceneFeatures(photographer, ground);
  const { buildings, buildingMesh, waterMask } = features;

  const surfaceJob = useSlicedResult(
    useMemo(() => ground && (() => buildSurface(ground, region)), [ground, region]),
  );
  const shadowSceneJob = useSlicedResult(
    useMemo(() => {
      if (!ground) return null;
      const frames = listShadowFrames(ground, region, buildings.length > 0);
      return () => buildShadowScenes(ground, frames, buildings);
    }, [ground, region, buildings]),
  );
  const shadowScenes = shadowSceneJob.result;
  const shadowMaskJob = useSlicedResult(
    useMemo(
      () => (shadowScenes ? () => castShadowMasks(shadowScenes, light, cloudTopM) : null),
      [shadowScenes, light, cloudTopM],
    ),
  );

  const surface = surfaceJob.result;
  const shadowMasks = shadowMaskJob.result;
  const scenery = useMemo(
    () => (surface && shadowMasks ? { surface, shadowMasks, buildingMesh, waterMask } : null),
    [surface, shadowMasks, buildingMesh, waterMask],
  );
  const jobs = [features, surfaceJob, shadowSceneJob, shadowMaskJob];
  return {
    scenery,
    isPending: isLoading || region !== latestRegion || jobs.some((job) => job.isPending),
  };
}
