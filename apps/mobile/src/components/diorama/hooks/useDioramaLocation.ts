import { getSite, getSubjectSight, type Endpoints } from '@fellglow/core/alignment/shot';
import { createSceneSky, type SceneSky } from '@fellglow/core/diorama/skyMoment';
import type { Course } from '@fellglow/core/geo/geodesy';
import { DEFAULT_EYE_HEIGHT_M } from '@fellglow/core/geo/place';
import type { Direction } from '@fellglow/core/sky/direction';
import { heightAt } from '@fellglow/core/terrain/terrain';
import { useMemo } from 'react';
import { useGroundHeight } from '@/hooks/useGroundHeight';
import { usePanorama, type LivePanorama } from '@/hooks/usePanorama';
import { useTerrain } from '@/hooks/useTerrain';
import { getSubjectCourse } from '../setup';

/** What depends on neither the time nor the view. */
export interface DioramaLocation extends LivePanorama {
  /** With ground heights from the terrain where none were stated. */
  endpoints: Endpoints;
  sky: SceneSky;
  subjectCourse: Course | null;
  /** Level if a ground height is unknown. */
  subjectDirection: Direction;
}

export function useDioramaLocation(statedEndpoints: Endpoints): DioramaLocation {
  const { photographer: statedPhotographer, subject: statedSubject } = statedEndpoints;
  const { terrain } = useTerrain(statedPhotographer);
  const groundM =
    statedPhotographer.elevationM ?? (terrain && heightAt(terrain, statedPhotographer));
  const subjectGroundM = useGroundHeight(statedSubject?.elevationM === null ? statedSubject : null);
  const subjectElevationM =
    statedSubject?.elevationM ??
    subjectGroundM ??
    (terrain && statedSubject && heightAt(terrain, statedSubject));

  const photographer = useMemo(
    () => ({ ...statedPhotographer, elevationM: groundM }),
    [statedPhotographer, groundM],
  );
  const endpoints = useMemo(
    () => ({
      photographer,
      subject: statedSubject && { ...statedSubject, elevationM: subjectElevationM },
    }),
    [photographer, statedSubject, subjectElevationM],
  );
  const sky = useMemo(() => createSceneSky(getSite(photographer)), [photographer]);
  const subjectCourse = useMemo(() => getSubjectCourse(statedEndpoints), [statedEndpoints]);
  const subjectDirection = useMemo(
    () =>
      getSubjectSight(endpoints) ?? { azimuthDeg: subjectCourse?.azimuthDeg ?? 0, elevationDeg: 0 },
    [endpoints, subjectCourse],
  );

  // A panorama is traced from standing height, so a higher lens counts as higher ground.
  const extraHeightM = photographer.heightM - DEFAULT_EYE_HEIGHT_M;
  const livePanorama = usePanorama({
    ...photographer,
    elevationM: groundM === null ? null : groundM + extraHeightM,
  });
  return { ...livePanorama, endpoints, sky, subjectCourse, subjectDirection };
}
