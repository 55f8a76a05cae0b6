import type { Building } from '@fellglow/core/api/features';
import { buildBuildingMesh } from '@fellglow/core/diorama/buildingMesh';
import { rasterizeWater, selectBuildings } from '@fellglow/core/diorama/features';
import type { Ground } from '@fellglow/core/diorama/ground';
import type { LatLon } from '@fellglow/core/geo/place';
import { featureTilesAround } from '@fellglow/core/terrain/featureTiles';
import { useMemo } from 'react';
import { useBuildings, useFeatureTiles } from '@/hooks/useFeatures';
import { useSlicedResult } from '@/hooks/useSlicedResult';

const NO_BUILDINGS: Building[] = [];

/** The buildings and lakes around `photographer`. Level ground has neither. */
export function useSceneFeatures(photographer: LatLon, ground: Ground | null) {
  const { buildings: mappedBuildings, isLoading } = useBuildings(photographer);
  const landTiles = useFeatureTiles(featureTilesAround(photographer, 'land'))?.tiles;
  const hasTerrain = ground !== null && !ground.isLevel;

  const selection = useSlicedResult(
    useMemo(() => {
      if (!hasTerrain || mappedBuildings.length === 0) return null;
      return () => selectBuildings(photographer, mappedBuildings);
    }, [hasTerrain, photographer, mappedBuildings]),
  );
  const buildings = selection.result;
  const mesh = useSlicedResult(
    useMemo(
      () => (ground && buildings ? () => buildBuildingMesh(ground, buildings) : null),
      [ground, buildings],
    ),
  );
  const water = useSlicedResult(
    useMemo(() => {
      const waters = landTiles?.flatMap((tile) => tile.water) ?? [];
      return hasTerrain && waters.length > 0 ? () => rasterizeWater(photographer, waters) : null;
    }, [hasTerrain, photographer, landTiles]),
  );

  return {
    buildings: buildings ?? NO_BUILDINGS,
    buildingMesh: mesh.result ?? null,
    waterMask: water.result ?? null,
    isPending: isLoading || !landTiles || [selection, mesh, water].some((job) => job.isPending),
  };
}
