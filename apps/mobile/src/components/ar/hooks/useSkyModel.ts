import { createGridLayer } from '@fellglow/core/ar/scene/gridLayer';
import { createMilkyWayLayer, getDarkness } from '@fellglow/core/ar/scene/milkyWayLayer';
import { createPathLayer, type PathLayer } from '@fellglow/core/ar/scene/pathLayer';
import { mergeLayers, type Scene } from '@fellglow/core/ar/scene/scene';
import { createBodyLayer, createSpotLayer } from '@fellglow/core/ar/scene/targetLayers';
import { createTerrainLayer } from '@fellglow/core/ar/scene/terrainLayer';
import type { Place } from '@fellglow/core/geo/place';
import { brightLimbDegAt, moonPhaseAt } from '@fellglow/core/sky/moonPhase';
import { createTrack } from '@fellglow/core/sky/track';
import { useMemo } from 'react';
import type { MoonLook } from '@/components/shared/MoonDisc';
import { useGroundHeight } from '@/hooks/useGroundHeight';
import { useLocalDay } from '@/hooks/useLocalDay';
import { useSurroundings } from '@/hooks/useSurroundings';

export interface SkyModel {
  scene: Scene;
  pathLabels: PathLayer['labels'];
  moonLook: MoonLook;
  sunElevationDeg: number;
  /** From 0 by day to 1 at night. */
  darkness: number;
  isSkylineMissing: boolean;
}

/** Each layer is rebuilt only when its own inputs change: the place, the day or the time. */
export function useSkyModel(place: Place, timeMs: number): SkyModel {
  const { surroundings, isLoading } = useSurroundings(place);
  const { relief } = surroundings;
  const skylineDeg = relief?.horizonDeg ?? null;
  const subjectGroundM = useGroundHeight(place.subject ?? null);
  const day = useLocalDay(timeMs, place.zone);

  const observer = useMemo(
    () => ({ ...place, elevationM: place.elevationM ?? relief?.groundM }),
    [place, relief],
  );
  const landscapeLayer = useMemo(
    () => mergeLayers(createGridLayer(), createTerrainLayer(relief)),
    [relief],
  );
  const spotLayer = useMemo(
    () => createSpotLayer(place, { relief, subjectGroundM }),
    [place, relief, subjectGroundM],
  );
  const pathLayer = useMemo(
    () => createPathLayer(observer, day, skylineDeg),
    [observer, day, skylineDeg],
  );
  const scene = useMemo(
    () =>
      mergeLayers(
        createBodyLayer(observer, timeMs),
        createMilkyWayLayer(observer, timeMs, skylineDeg),
        spotLayer,
        landscapeLayer,
        pathLayer,
      ),
    [observer, timeMs, skylineDeg, spotLayer, landscapeLayer, pathLayer],
  );

  const sunElevationDeg = createTrack('sun', observer).at(timeMs).airlessDeg;
  return {
    scene,
    pathLabels: pathLayer.labels,
    moonLook: { ...moonPhaseAt(timeMs), brightLimbDeg: brightLimbDegAt(timeMs, place) },
    sunElevationDeg,
    darkness: getDarkness(sunElevationDeg),
    isSkylineMissing: !isLoading && relief === null,
  };
}
